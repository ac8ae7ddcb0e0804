import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { radius, shadows, spacing } from '@/theme';

/** `isList` tightens the padding for a card of ListRows. */
export function Card({ isList, style, ...props }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, isList && styles.list, { backgroundColor: colors.card }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 14, borderRadius: radius.card, boxShadow: shadows.card },
  list: { gap: 0, paddingVertical: 7 },
});
