import { Text } from '@mantine/core';
import { couponEditSchema } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import {
  FieldRow,
  FormPanel,
  NumberField,
  PercentField,
  SelectField,
  TextField,
  WonField,
} from '../../components/index.js';
import { useActionForm } from '../../hooks/useActionForm.js';
import { useNow } from '../../hooks/useServerStatus.js';
import { LastDayField } from './LastDayField.jsx';
import { createPromotionValues } from './promotionValues.js';
import { pickValidTerms, SamplePrice } from './SamplePrice.jsx';

const DEFAULT_TERMS = { type: 'amount', value: null, minSpend: 0, maxDiscount: null };
const DEFAULTS = {
  ...DEFAULT_TERMS,
  title: '',
  translations: { ko: { title: '' } },
  totalQuantity: 1000,
};

export function CouponPanel({ coupon, onClose }) {
  const { t } = useTranslation('promotions');
  const now = useNow();
  const panel = useActionForm({
    actionName: 'saveCoupon',
    schema: couponEditSchema,
    createValues: () => createPromotionValues(DEFAULTS, coupon, now),
    onClose,
  });
  const { form } = panel;
  const typeOptions = ['amount', 'rate'].map((value) => ({ value, label: t(`types.${value}`) }));
  // 50 won must not become 50 percent.
  const changeType = (type) =>
    form.setValues({ ...form.values, type, value: null, maxDiscount: null });
  return (
    <FormPanel {...panel} title={coupon.id ? t('coupons.edit') : t('coupons.new')}>
      <FieldRow>
        <TextField form={form} name="title" label={t('fields.title')} data-autofocus />
        <TextField form={form} name="translations.ko.title" label={t('fields.koreanTitle')} />
        <LastDayField form={form} now={now} />
        <NumberField form={form} name="totalQuantity" label={t('common:quantity')} />
        <SelectField
          form={form}
          name="type"
          label={t('fields.type')}
          data={typeOptions}
          onChange={changeType}
        />
        <WonField form={form} name="minSpend" label={t('fields.minSpend')} />
        {form.values.type === 'rate' ? (
          <>
            <PercentField form={form} name="value" label={t('fields.rate')} />
            <WonField
              form={form}
              name="maxDiscount"
              label={t('fields.maxDiscount')}
              placeholder={t('noLimit')}
            />
          </>
        ) : (
          <WonField form={form} name="value" label={t('fields.amount')} />
        )}
      </FieldRow>
      {coupon.issuedCount > 0 && (
        <Text size="xs" c="dimmed">
          {t('coupons.keptTerms')}
        </Text>
      )}
      <SamplePrice
        coupon={pickValidTerms(couponEditSchema, Object.keys(DEFAULT_TERMS), form.values)}
      />
    </FormPanel>
  );
}
