import { Group, Stack, Text } from '@mantine/core';
import { APP_DISCOUNT_PERCENT } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../appModules.js';

const DEDUCTION_FIELDS = ['appDiscount', 'couponDiscount', 'cardDiscount', 'pointsUsed'];

export function DetailRow({ label, children, ...valueProps }) {
  return (
    <Group justify="space-between" align="baseline" wrap="nowrap">
      <Text size="sm" c="dimmed" flex="none">
        {label}
      </Text>
      <Text size="sm" ta="right" miw={0} {...valueProps}>
        {children}
      </Text>
    </Group>
  );
}

/** `price` is an order, or a result of priceOrder. */
export function PriceBreakdown({ price }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  return (
    <Stack gap={6}>
      <DetailRow label={t('price.subtotal')}>{formatWon(price.subtotal)}</DetailRow>
      {DEDUCTION_FIELDS.filter((field) => price[field] > 0).map((field) => (
        <DetailRow key={field} label={t(`price.${field}`, { percent: APP_DISCOUNT_PERCENT })}>
          {formatWon(-price[field])}
        </DetailRow>
      ))}
      <DetailRow label={t('price.total')} fz={20} fw={800}>
        {formatWon(price.total)}
      </DetailRow>
    </Stack>
  );
}
