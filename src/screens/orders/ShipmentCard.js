import { getCarrierName, getTrackingUrl } from '@showcart/domain';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, Row } from '@/components';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { showToast } from '@/services/toast';

export function ShipmentCard({ shipment }) {
  const { t } = useTranslation('orders');
  const { language } = useFormat();
  const trackAction = useAction(() => openBrowserAsync(getTrackingUrl(shipment)));

  async function copyTrackingNumber() {
    const isCopied = await setStringAsync(shipment.trackingNumber);
    if (isCopied) showToast(t('shipment.copied'));
    else showToast(t('errors:INTERNAL'), { tone: 'error' });
  }

  return (
    <Card>
      <View>
        <AppText variant="caption" color="textSecondary">
          {t('shipment.trackingNumber', { carrier: getCarrierName(shipment.carrier, language) })}
        </AppText>
        <AppText variant="section" selectable>
          {shipment.trackingNumber}
        </AppText>
      </View>
      <Row isWrapping>
        <Button
          variant="tinted"
          isCompact
          isFlexible
          icon="copy-outline"
          label={t('shipment.copy')}
          onPress={copyTrackingNumber}
        />
        <Button
          variant="tinted"
          isCompact
          isFlexible
          icon="navigate-outline"
          label={t('shipment.track')}
          onPress={trackAction.run}
        />
      </Row>
    </Card>
  );
}
