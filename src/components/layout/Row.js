import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';

export function Row({ gap = spacing.sm, isSpread, isWrapping, isFlexible, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { gap },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
});
