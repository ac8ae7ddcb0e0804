import { StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '@/components';
import { spacing } from '@/theme';

/** The icon, title and explanation above a short form. */
export function FormIntro({ icon, tone, title, message }) {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText role="heading" aria-level={2} variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', paddingTop: spacing.lg },
  title: { marginTop: spacing.lg },
  message: { marginTop: spacing.sm, marginBottom: spacing.md },
});
