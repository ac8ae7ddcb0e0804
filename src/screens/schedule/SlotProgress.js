import { StyleSheet, View } from 'react-native';
import { useClockValue } from '@/context/ClockContext';
import { useTheme } from '@/context/ThemeContext';

/** Rounded to a quarter of a percent, about one point of the bar, so most ticks render nothing. */
function calculateElapsedPercent({ startAt, endAt }, now) {
  const fraction = Math.min(1, Math.max(0, (now - startAt) / (endAt - startAt)));
  return Math.round(fraction * 400) / 4;
}

/** Decorative: the countdown beside it says the same. */
export function SlotProgress({ slot, style }) {
  const { colors } = useTheme();
  const elapsedPercent = useClockValue((now) => calculateElapsedPercent(slot, now));
  return (
    <View style={[styles.track, { backgroundColor: colors.onAirTint }, style]}>
      <View style={[styles.fill, { width: `${elapsedPercent}%`, backgroundColor: colors.onAir }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, overflow: 'hidden' },
  fill: { height: '100%' },
});
