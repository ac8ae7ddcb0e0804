import { StyleSheet } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { radius, sizes, spacing } from '@/theme';
import { AppText } from '../text/AppText';
import { Touchable } from './Touchable';

/** One choice of several. Pass `role="checkbox"` where more than one can be selected. */
export function Pill({ label, isSelected, maxScale, role = 'radio', ...props }) {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.pillBorder };
  return (
    <Touchable role={role} aria-checked={isSelected} style={[styles.pill, colorStyle]} {...props}>
      <AppText variant="bodyStrong" maxScale={maxScale} color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
