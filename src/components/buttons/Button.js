import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { radius, sizes, spacing } from '@/theme';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  tinted: { background: 'primaryTint', border: 'primaryTint', content: 'primary' },
  outline: { background: 'transparent', border: 'primary', content: 'primary' },
  plain: { background: 'transparent', border: 'transparent', content: 'primary' },
  neutral: { background: 'background', border: 'background', content: 'text' },
  danger: { background: 'error', border: 'error', content: 'onPrimary' },
  onGradient: { background: 'onGradient', border: 'onGradient', content: 'brand' },
  inactive: { background: 'border', border: 'border', content: 'textSecondary' },
};
const FILLED_VARIANTS = ['primary', 'danger'];

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isFlexible,
  isLoading,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  // Large text needs the whole width for the label.
  const hasIcon = !useIsStackedLayout() && Boolean(icon);
  // A faded fill would make a label such as "Sold out" or the total hard to read.
  const isInactive = disabled && !isLoading && FILLED_VARIANTS.includes(variant);
  const { background, border, content } = VARIANTS[isInactive ? 'inactive' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isInactive && styles.opaque,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {hasIcon && !isLoading && <Icon name={icon} size={18} color={content} />}
      <AppText variant={isCompact ? 'bodyStrong' : 'button'} color={content} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.mainButton,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  opaque: { opacity: 1 },
  compact: { minHeight: sizes.touchTarget, minWidth: 60 },
  flexible: { flexGrow: 1 },
});
