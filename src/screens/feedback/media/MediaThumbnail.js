import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { radius } from '@/theme';

const THUMBNAIL_SIZE = 76;

/** A private photo stays out of the disk cache, which outlives signing out. */
export function getCachePolicy(isPrivate) {
  return isPrivate ? 'memory' : 'memory-disk';
}

/** Decorative: the enclosing control carries the label. `children` are drawn over it. */
export function MediaThumbnail({ uri, isVideo, isPrivate, size = THUMBNAIL_SIZE, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.primaryTint }]}
    >
      {isVideo ? (
        <LinearGradient colors={colors.headerGradient} style={styles.icon}>
          <Icon name="play-circle" size={36} color="onGradient" />
        </LinearGradient>
      ) : (
        <View style={styles.icon}>
          <Icon name="image-outline" size={28} color="primary" />
          <Image
            source={uri}
            accessibilityLabel=""
            cachePolicy={getCachePolicy(isPrivate)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.button, overflow: 'hidden' },
  icon: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
