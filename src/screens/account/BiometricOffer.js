import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Row } from '@/components';
import { useBiometricSetting } from '@/hooks/useBiometricSignIn';

/** Shown after a shopper's first sign-in on a device with biometrics, until they answer it. */
export function BiometricOffer() {
  const { t } = useTranslation('auth', { keyPrefix: 'biometric' });
  const { isOfferDue, setEnabledAction, dismissOffer } = useBiometricSetting();
  if (!isOfferDue) return null;
  return (
    <Card>
      <ListRow icon="finger-print" title={t('title')} subtitle={t('description')} />
      <Row isWrapping>
        <Button variant="neutral" isCompact isFlexible label={t('notNow')} onPress={dismissOffer} />
        <Button
          isCompact
          isFlexible
          label={t('turnOn')}
          isLoading={setEnabledAction.isPending}
          onPress={() => setEnabledAction.run(true)}
        />
      </Row>
    </Card>
  );
}
