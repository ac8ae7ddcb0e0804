// The editors of a card discount and of an instalment offer.
import { Text } from '@mantine/core';
import {
  cardDiscountEditSchema,
  instalmentOfferEditSchema,
  ISSUERS,
  MAX_OFFER_MONTHS,
  MIN_INSTALMENT_AMOUNT,
  MIN_OFFER_MONTHS,
} from '@showcart/domain';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../appModules.js';
import {
  DayField,
  DetailRow,
  FieldRow,
  FormPanel,
  MultiSelectField,
  PercentField,
  ProductListField,
  SelectField,
  WonField,
} from '../../components/index.js';
import { useActionForm } from '../../hooks/useActionForm.js';
import { useNow } from '../../hooks/useServerStatus.js';
import { LastDayField } from './LastDayField.jsx';
import { createPromotionValues } from './promotionValues.js';
import { pickValidTerms, SamplePrice } from './SamplePrice.jsx';

const DEFAULT_DISCOUNT_TERMS = { rate: null, maxAmount: null, minSpend: 0 };
const DISCOUNT_DEFAULTS = { ...DEFAULT_DISCOUNT_TERMS, issuer: null, productIds: [] };
const OFFER_DEFAULTS = { issuer: null, months: [] };

function IssuerAndPeriodFields({ form, now }) {
  const { t } = useTranslation('promotions');
  const { formatIssuer } = useFormat();
  const issuerOptions = ISSUERS.map((value) => ({ value, label: formatIssuer(value) }));
  return (
    <>
      <DayField form={form} name="validFrom" label={t('fields.firstDay')} />
      <LastDayField form={form} now={now} />
      <SelectField form={form} name="issuer" label={t('fields.issuer')} data={issuerOptions} />
    </>
  );
}

export function CardDiscountPanel({ cardDiscount, onClose }) {
  const { t } = useTranslation('promotions');
  const now = useNow();
  const panel = useActionForm({
    actionName: 'saveCardDiscount',
    schema: cardDiscountEditSchema,
    createValues: () => createPromotionValues(DISCOUNT_DEFAULTS, cardDiscount, now),
    onClose,
  });
  const { form } = panel;
  const termNames = Object.keys(DEFAULT_DISCOUNT_TERMS);
  return (
    <FormPanel
      {...panel}
      title={cardDiscount.id ? t('cardDiscounts.edit') : t('cardDiscounts.new')}
    >
      <FieldRow>
        <IssuerAndPeriodFields form={form} now={now} />
        <WonField form={form} name="minSpend" label={t('fields.minSpend')} />
        <PercentField form={form} name="rate" label={t('fields.rate')} />
        <WonField form={form} name="maxAmount" label={t('fields.maxDiscount')} />
      </FieldRow>
      <ProductListField
        form={form}
        name="productIds"
        label={t('fields.products')}
        description={t('fields.productsHint')}
      />
      <SamplePrice cardDiscount={pickValidTerms(cardDiscountEditSchema, termNames, form.values)} />
    </FormPanel>
  );
}

function MonthlyPayments({ total, months }) {
  const { t } = useTranslation('promotions');
  const { formatWon } = useFormat();
  if (total < MIN_INSTALMENT_AMOUNT) {
    return (
      <Text size="sm" c="warning">
        {t('sample.belowInstalmentMinimum', { amount: formatWon(MIN_INSTALMENT_AMOUNT) })}
      </Text>
    );
  }
  return months.map((monthCount) => (
    <DetailRow key={monthCount} label={t('months', { months: monthCount })}>
      {t('sample.perMonth', { amount: formatWon(Math.floor(total / monthCount)) })}
    </DetailRow>
  ));
}

export function InstalmentOfferPanel({ offer, onClose }) {
  const { t } = useTranslation('promotions');
  const now = useNow();
  const panel = useActionForm({
    actionName: 'saveInstalmentOffer',
    schema: instalmentOfferEditSchema,
    createValues: () => createPromotionValues(OFFER_DEFAULTS, offer, now),
    onClose,
  });
  const { form } = panel;
  const monthOptions = range(MIN_OFFER_MONTHS, MAX_OFFER_MONTHS + 1).map((value) => ({
    value,
    label: t('months', { months: value }),
  }));
  return (
    <FormPanel {...panel} title={offer.id ? t('instalmentOffers.edit') : t('instalmentOffers.new')}>
      <FieldRow>
        <IssuerAndPeriodFields form={form} now={now} />
      </FieldRow>
      <MultiSelectField form={form} name="months" label={t('fields.months')} data={monthOptions} />
      <SamplePrice>
        {({ total }) => <MonthlyPayments total={total} months={form.values.months} />}
      </SamplePrice>
    </FormPanel>
  );
}
