import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Button } from '../buttons/Button';
import { IconTile } from '../cards/IconTile';
import { AppText } from '../text/AppText';

/** `action` is `{ label, onPress }`: the next step. It scrolls where large text overflows a screen. */
export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      <IconTile icon={icon} tone={tone} size={80} isRound />
      <AppText variant="section" align="center" style={styles.spaced}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      {action && <Button variant="tinted" style={[styles.spaced, styles.button]} {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.gutter,
  },
  button: { minWidth: 160 },
  spaced: { marginTop: spacing.sm },
});
