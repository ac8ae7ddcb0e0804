// Loading placeholders in the shape of the content to come.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '@/context/ThemeContext';
import { radius, sizes, spacing } from '@/theme';
import { Card } from '../cards/Card';

const PULSE_DURATION_MS = 800;
const FORM_FIELD_COUNT = 4;

/** Pulses its SkeletonBlocks. Reanimated skips the animation under reduced motion. */
export function Skeleton({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 16, borderRadius = radius.chip }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.border }} />;
}

export function ListSkeleton({ rowCount = 4, style }) {
  return (
    <Skeleton style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={68} height={68} borderRadius={radius.button} />
          <View style={styles.lines}>
            <SkeletonBlock width="80%" />
            <SkeletonBlock width="45%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

export function FormSkeleton({ style }) {
  return (
    <Skeleton style={style}>
      {Array.from({ length: FORM_FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="35%" />
          <SkeletonBlock height={sizes.mainButton} borderRadius={radius.button} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  field: { gap: spacing.sm },
  lines: { flex: 1, gap: spacing.md },
});
