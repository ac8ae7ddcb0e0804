import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Row } from '@/components';
import { useAdapters } from '@/context/AdaptersContext';
import { openExternalUrl } from '@/services/externalLinks';
import { spacing } from '@/theme';

export function LegalLinks() {
  const { t } = useTranslation('auth');
  const { termsUrl, privacyUrl } = useAdapters().config.seller;
  const linkProps = { role: 'link', variant: 'plain', isCompact: true };
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('consent')}
      </AppText>
      <Row gap={0} isWrapping style={styles.links}>
        <Button {...linkProps} label={t('terms')} onPress={() => openExternalUrl(termsUrl)} />
        <Button {...linkProps} label={t('privacy')} onPress={() => openExternalUrl(privacyUrl)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', paddingTop: spacing.lg },
  links: { justifyContent: 'center' },
});
