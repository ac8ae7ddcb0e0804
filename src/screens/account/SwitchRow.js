import { Pressable, StyleSheet, Switch } from 'react-native';
import { ListRow, Row } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { spacing } from '@/theme';

/** A ListRow with the platform's switch. A press on the text toggles it too. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <Row gap={spacing.md}>
      <Pressable aria-hidden tabIndex={-1} style={styles.label} onPress={() => onChange(!value)}>
        <ListRow {...rowProps} />
      </Pressable>
      <Switch
        aria-label={rowProps.title}
        accessibilityHint={rowProps.subtitle}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.controlBorder, true: colors.primary }}
        thumbColor={colors.onGradient}
        activeThumbColor={colors.onGradient}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  switch: { height: 28 },
});
