import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { radius, spacing } from '@/theme';
import { Button } from '../buttons/Button';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

const ICONS = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'alert-circle',
};

/** An inline message. `action` is `{ label, onPress }`. */
export function Notice({ message, tone = 'primary', action }) {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View role="alert" aria-live="polite" accessible style={styles.message}>
        <Icon name={ICONS[tone]} color={tone} />
        <AppText variant="captionStrong" color={tone} isFlexible>
          {message}
        </AppText>
      </View>
      {action && <Button variant="outline" isCompact {...action} />}
    </View>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorNotice({ error, action }) {
  const { formatError } = useFormat();
  return error ? <Notice tone="error" message={formatError(error)} action={action} /> : null;
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.button },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
