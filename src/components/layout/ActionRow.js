import { StyleSheet, View } from 'react-native';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { spacing } from '@/theme';

/** `children` with `action` beside them, or below them under large text. */
export function ActionRow({ action, children }) {
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      <View style={!isStacked && styles.flexible}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
});
