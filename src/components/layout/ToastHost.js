// Draws the messages of services/toast.js.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { radius, shadows, sizes, spacing } from '@/theme';
import { Button } from '../buttons/Button';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 92;

function ToastMessage({ message, tone, action }) {
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  useAnnouncement(message);

  function handleActionPress() {
    Toast.hide();
    action.onPress();
  }

  return (
    <View style={[styles.toast, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <Icon name={tone === 'error' ? 'alert-circle' : 'checkmark-circle'} size={22} color={tone} />
      <AppText role="alert" aria-live="polite" variant="bodyStrong" isFlexible>
        {message}
      </AppText>
      {action && (
        <Button
          variant="tinted"
          isCompact
          label={action.label}
          style={isStacked && styles.fullWidth}
          onPress={handleActionPress}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  message: ({ isVisible, text1, props }) =>
    isVisible && <ToastMessage message={text1} {...props} />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    minHeight: sizes.mainButton,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: shadows.raised,
  },
  fullWidth: { width: '100%' },
});
