import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { radius, spacing } from '@/theme';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

const TONES = {
  neutral: { background: 'border', content: 'textSecondary' },
  primary: { background: 'primaryTint', content: 'primary' },
  success: { background: 'successTint', content: 'success' },
  warning: { background: 'warningTint', content: 'warning' },
  error: { background: 'errorTint', content: 'error' },
  onAir: { background: 'onAirTint', content: 'onAir' },
  onAirSolid: { background: 'onAirBadge', content: 'onImage' },
  onImage: { background: 'imageScrim', content: 'onImage' },
};

/** A status chip. `children`, such as a Countdown, replace the text of `label`. */
export function Badge({ label, icon, tone = 'neutral', style, children }) {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={12} color={content} />}
      {children ?? (
        <AppText variant="badge" color={content}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
});
