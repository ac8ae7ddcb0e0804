import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { radius, spacing } from '@/theme';
import { AppText } from '../text/AppText';

/** A bar of labelled steps, filled up to `currentIndex`. Large text labels only the current one. */
export function StepProgress({ labels, currentIndex }) {
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.column}>
      <View style={styles.steps}>
        {labels.map((label, index) => {
          const isReached = index <= currentIndex;
          return (
            <View key={label} style={[styles.step, styles.column]}>
              <View
                style={[
                  styles.bar,
                  { backgroundColor: isReached ? colors.primary : colors.border },
                ]}
              />
              {!isStacked && (
                <AppText variant="badge" color={isReached ? 'primary' : 'textSecondary'}>
                  {label}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
      {isStacked && (
        <AppText variant="badge" color="primary">
          {labels[currentIndex]}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 6 },
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1 },
  bar: { height: 5, borderRadius: radius.round },
});
