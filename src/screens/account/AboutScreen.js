// The app's version, its terms, and the seller's details that Korean e-commerce law requires.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, GroupLabel, ListRow, Screen } from '@/components';
import { useAdapters } from '@/context/AdaptersContext';
import { openExternalUrl } from '@/services/externalLinks';
import { ScreenIntro } from '../auth/ScreenIntro';

const SELLER_FIELDS = [
  'name',
  'representative',
  'registrationNumber',
  'mailOrderNumber',
  'address',
  'supportPhone',
];

export function AboutScreen() {
  const { t } = useTranslation('account');
  const { config, deviceInfo } = useAdapters();
  const { seller } = config;
  return (
    <Screen title={t('about.title')}>
      <ScreenIntro
        title={t('common:appName')}
        message={t('about.version', { version: deviceInfo.appVersion })}
      />
      <Card isList>
        <ListRow
          role="link"
          icon="document-text-outline"
          title={t('auth:terms')}
          onPress={() => openExternalUrl(seller.termsUrl)}
        />
        <ListRow
          role="link"
          icon="lock-closed-outline"
          title={t('auth:privacy')}
          onPress={() => openExternalUrl(seller.privacyUrl)}
        />
      </Card>
      <GroupLabel title={t('about.seller')} />
      <Card>
        {SELLER_FIELDS.map((field) => (
          <View key={field}>
            <AppText variant="caption" color="textSecondary">
              {t(`about.${field}`)}
            </AppText>
            <AppText selectable>{seller[field]}</AppText>
          </View>
        ))}
      </Card>
    </Screen>
  );
}
