import { formatPhone, formatPostalAddress } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components';

export function OrderRecipient({ order }) {
  const { t } = useTranslation('orders');
  const { name, phone, address, message } = order.recipient;
  return (
    <Card isList>
      <ListRow
        icon="location-outline"
        title={name}
        subtitle={`${formatPostalAddress(address)}\n${formatPhone(phone)}`}
      />
      {Boolean(order.deliveryNote) && (
        <ListRow
          icon="chatbox-outline"
          title={t('detail.deliveryNote')}
          subtitle={order.deliveryNote}
        />
      )}
      {Boolean(message) && (
        <ListRow icon="gift-outline" title={t('detail.giftMessage')} subtitle={message} />
      )}
    </Card>
  );
}
