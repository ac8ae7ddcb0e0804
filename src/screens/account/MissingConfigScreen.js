// Shown in place of the app by a build that lacks settings. It renders outside every provider.
import { ScrollView, StyleSheet, Text } from 'react-native';
import { i18n } from '@/locales';
import { lightColors, spacing, typography } from '@/theme';

export function MissingConfigScreen({ missingVariables }) {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.title}>
        {i18n.t('account:missingConfig.title')}
      </Text>
      <Text style={styles.message}>{i18n.t('account:missingConfig.message')}</Text>
      {missingVariables.map((name) => (
        <Text key={name} selectable style={styles.variable}>
          {name}
        </Text>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: lightColors.background },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: 96 },
  title: { color: lightColors.text, fontSize: typography.title.fontSize, fontWeight: 'bold' },
  message: { color: lightColors.textSecondary, fontSize: typography.body.fontSize },
  variable: { color: lightColors.primary, fontSize: typography.caption.fontSize },
});
