import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { MAX_BAR_TEXT_SCALE, sizes, spacing } from '@/theme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../text/AppText';

function Tab({ label, isSelected, onPress }) {
  const { colors } = useTheme();
  const underlineStyle = { borderBottomColor: isSelected ? colors.primary : colors.border };
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      style={[styles.tab, underlineStyle]}
      onPress={onPress}
    >
      <AppText
        maxScale={MAX_BAR_TEXT_SCALE}
        variant="bodyStrong"
        align="center"
        color={isSelected ? 'primary' : 'textSecondary'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Underlined tabs within a screen. `options` is `[{ value, label }]`. */
export function TabBar({ options, value, onChange, style }) {
  return (
    <View role="tablist" style={[styles.bar, style]}>
      {options.map((option) => (
        <Tab
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderBottomWidth: 2,
  },
});
