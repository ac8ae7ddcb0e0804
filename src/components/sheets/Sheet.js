import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/context/ThemeContext';
import { useCloseOnBlur } from '@/hooks/useCloseOnBlur';
import { radius, sizes, spacing } from '@/theme';
import { IconButton } from '../buttons/IconButton';
import { TapGuard } from '../layout/TapGuard';
import { AppText } from '../text/AppText';

/**
 * A bottom sheet, open while mounted. Unless `isBusy`, the backdrop and Android's Back close it.
 * It covers toasts, so show an error inside it with ErrorNotice.
 */
export function Sheet({ title, isTitleHidden, isBusy, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useCloseOnBlur(onClose);

  function requestClose() {
    if (!isBusy) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={requestClose}
    >
      <TapGuard style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.backdrop,
            { backgroundColor: colors.backdrop, paddingTop: top + spacing.sm },
          ]}
        >
          <View style={[styles.sheet, { backgroundColor: colors.card }]}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
            >
              {!isTitleHidden && (
                <AppText role="heading" variant="section" style={styles.title}>
                  {title}
                </AppText>
              )}
              {children}
              <IconButton
                icon="close"
                label={t('close')}
                background="background"
                style={styles.close}
                onPress={requestClose}
              />
            </ScrollView>
          </View>
          <Pressable aria-hidden tabIndex={-1} style={styles.dismissArea} onPress={requestClose} />
        </KeyboardAvoidingView>
      </TapGuard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Reversed, so that the sheet comes first in focus order and still sits at the bottom.
  backdrop: { flex: 1, flexDirection: 'column-reverse' },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, padding: spacing.gutter },
  title: { marginRight: sizes.touchTarget, paddingVertical: 6 },
  close: { position: 'absolute', top: spacing.md, right: spacing.md },
});
