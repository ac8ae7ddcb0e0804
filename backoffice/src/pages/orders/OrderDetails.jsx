// Everything that is stored about one order.
import { Anchor, Divider, Group, Stack, Text, Title } from '@mantine/core';
import {
  formatNumber,
  formatPhone,
  FULFILMENT_STATUSES,
  getCarrierName,
  getTrackingUrl,
  ORDER_STATUSES,
} from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../appModules.js';
import { DetailRow, PriceBreakdown, ProductLabel } from '../../components/index.js';
import { OrderStatus } from './OrderStatus.jsx';

function DetailGroup({ title, children }) {
  return (
    <Stack gap={6}>
      <Divider mb={8} />
      <Title order={3}>{title}</Title>
      {children}
    </Stack>
  );
}

function OrderItem({ item: { product, productCode, option, quantity, unitPrice } }) {
  const { t } = useTranslation('orders');
  const { formatWon, localizeField } = useFormat();
  const details = [
    productCode,
    option && localizeField(option, 'label'),
    t('quantity', { quantity }),
  ];
  return (
    <Group justify="space-between" wrap="nowrap">
      <ProductLabel product={product} detail={details.filter(Boolean).join(' · ')} />
      <Text size="sm" fw={600} flex="none">
        {formatWon(unitPrice * quantity)}
      </Text>
    </Group>
  );
}

function Delivery({ order: { recipient, deliveryNote, shipment } }) {
  const { t, i18n } = useTranslation('orders');
  if (!recipient) return <Text c="dimmed">{t('deletedAccount')}</Text>;
  const { postalCode, line1, line2 } = recipient.address;
  return (
    <>
      <DetailRow
        label={t('recipient')}
      >{`${recipient.name} · ${formatPhone(recipient.phone)}`}</DetailRow>
      <DetailRow label={t('details.address')}>{`${line1} ${line2} (${postalCode})`}</DetailRow>
      {deliveryNote && <DetailRow label={t('details.deliveryNote')}>{deliveryNote}</DetailRow>}
      {recipient.message && (
        <DetailRow label={t('details.giftMessage')}>{recipient.message}</DetailRow>
      )}
      {shipment && (
        <DetailRow label={t('trackingNumber')}>
          <Anchor inherit href={getTrackingUrl(shipment)} target="_blank" rel="noreferrer">
            {`${getCarrierName(shipment.carrier, i18n.language)} ${shipment.trackingNumber}`}
          </Anchor>
        </DetailRow>
      )}
    </>
  );
}

export function OrderDetails({ order }) {
  const { t } = useTranslation('orders');
  const { formatCard, formatDate } = useFormat();
  const { card, instalmentMonths, failure, statusTimes } = order;
  return (
    <>
      <OrderStatus order={order} />
      {order.items.map((item, index) => (
        <OrderItem key={index} item={item} />
      ))}
      <DetailGroup title={order.isGift ? t('details.giftDelivery') : t('details.delivery')}>
        <Delivery order={order} />
      </DetailGroup>
      <DetailGroup title={t('details.payment')}>
        <PriceBreakdown price={order} />
        {card && <DetailRow label={t('details.card')}>{formatCard(card)}</DetailRow>}
        {instalmentMonths > 0 && (
          <DetailRow label={t('details.instalments')}>
            {t('promotions:months', { months: instalmentMonths })}
          </DetailRow>
        )}
        {FULFILMENT_STATUSES.includes(order.status) && (
          <DetailRow label={t('details.pointsEarned')}>
            {t('details.points', { points: formatNumber(order.pointsEarned) })}
          </DetailRow>
        )}
        {failure && (
          <DetailRow label={t('details.failure')} c="error">
            {t(`failures.${failure.code}`)}
          </DetailRow>
        )}
      </DetailGroup>
      <DetailGroup title={t('details.history')}>
        {ORDER_STATUSES.filter((status) => statusTimes[status]).map((status) => (
          <DetailRow
            key={status}
            label={status === 'pending' ? t('details.placed') : t(`common:orderStatus.${status}`)}
          >
            {formatDate(statusTimes[status], 'dateTime')}
          </DetailRow>
        ))}
      </DetailGroup>
    </>
  );
}
