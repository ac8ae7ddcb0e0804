import { Image } from 'expo-image';
import { useState } from 'react';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { radius } from '@/theme';

/** Decorative, since the name is always beside it. `size` gives a rounded square. */
export function ProductImage({ uri, size, style, ...imageProps }) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const squareStyle = size && { width: size, height: size, borderRadius: radius.button };
  return (
    <Image
      // expo-image never retries, so a failed photo is mounted again when the connection returns.
      key={hasFailed && isOnline}
      source={uri}
      recyclingKey={uri}
      accessibilityLabel=""
      contentFit="cover"
      cachePolicy="memory-disk"
      style={[{ backgroundColor: colors.primaryTint }, squareStyle, style]}
      onError={() => setHasFailed(true)}
      {...imageProps}
    />
  );
}
