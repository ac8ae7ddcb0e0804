import { Image } from 'expo-image';
import { useTheme } from '@/context/ThemeContext';
import { radius } from '@/theme';

/** Decorative, since the name is always beside it. `size` gives a rounded square. */
export function ProductImage({ uri, size, style, ...imageProps }) {
  const { colors } = useTheme();
  const squareStyle = size && { width: size, height: size, borderRadius: radius.button };
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      accessibilityLabel=""
      contentFit="cover"
      cachePolicy="memory-disk"
      style={[{ backgroundColor: colors.primaryTint }, squareStyle, style]}
      {...imageProps}
    />
  );
}
