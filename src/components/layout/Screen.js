import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import { spacing } from '@/theme';
import { OfflineBar } from './OfflineBar';
import { ScreenHeader } from './ScreenHeader';
import { TapGuard } from './TapGuard';

/**
 * The frame of a screen: header, Offline bar, content and a fixed footer above the keyboard.
 * `header` replaces the standard one. A screen with its own list passes `isScrollable={false}`.
 */
export function Screen({ title, actions, header, footer, isScrollable = true, children }) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const footerStyle = {
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    paddingBottom: spacing.md + bottomInset,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {header === undefined ? <ScreenHeader title={title} actions={actions} /> : header}
      {header !== null && <OfflineBar style={styles.offlineBar} />}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {header === null && <OfflineBar />}
      {footer && <TapGuard style={[styles.footer, footerStyle]}>{footer}</TapGuard>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  offlineBar: { marginBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: 2 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
