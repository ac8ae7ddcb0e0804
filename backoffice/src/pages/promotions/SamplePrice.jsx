// What the promotion being edited would do to a price, by the formula that Pay uses.
import { NumberInput, Stack, Text, Title } from '@mantine/core';
import { MAX_ORDER_SUBTOTAL, priceOrder } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceBreakdown } from '../../components/index.js';

const DEFAULT_SAMPLE_PRICE = 100_000;

// The sample ignores the promotion's period, issuer and product list.
const SAMPLE_SCOPE = { id: 'sample', issuer: 'sample', productIds: [], validFrom: 0, validTo: 1 };

function priceSample(unitPrice, { coupon, cardDiscount }) {
  return priceOrder({
    lines: [{ productId: 'sample', unitPrice, quantity: 1 }],
    coupon: coupon && unitPrice >= coupon.minSpend ? { ...coupon, ...SAMPLE_SCOPE } : null,
    cardDiscounts: cardDiscount ? [{ ...cardDiscount, ...SAMPLE_SCOPE }] : [],
    issuer: SAMPLE_SCOPE.issuer,
    now: SAMPLE_SCOPE.validFrom,
  });
}

/** Returns the cast `fieldNames` of `values`, or null while one of them is invalid. */
export function pickValidTerms(schema, fieldNames, values) {
  const termsSchema = schema.pick(fieldNames);
  return termsSchema.isValidSync(values) ? termsSchema.cast(values, { stripUnknown: true }) : null;
}

/** `children(price)` renders further lines below the breakdown. */
export function SamplePrice({ coupon, cardDiscount, children }) {
  const { t } = useTranslation('promotions');
  const [typedPrice, setTypedPrice] = useState(DEFAULT_SAMPLE_PRICE);
  const price = priceSample(Number(typedPrice), { coupon, cardDiscount });
  const isBelowMinSpend = price.subtotal < (coupon ?? cardDiscount)?.minSpend;
  return (
    <Stack
      gap={12}
      p={16}
      bg="var(--sc-primary-tint)"
      bdrs="lg"
      role="group"
      aria-label={t('sample.title')}
    >
      <Title order={3}>{t('sample.title')}</Title>
      <NumberInput
        label={t('sample.price')}
        leftSection="₩"
        thousandSeparator=","
        max={MAX_ORDER_SUBTOTAL}
        clampBehavior="strict"
        allowNegative={false}
        allowDecimal={false}
        hideControls
        value={typedPrice}
        onChange={setTypedPrice}
      />
      <PriceBreakdown price={price} />
      {isBelowMinSpend && (
        <Text size="sm" c="warning">
          {t('sample.belowMinSpend')}
        </Text>
      )}
      {children?.(price)}
    </Stack>
  );
}
