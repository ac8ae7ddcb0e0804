import { useTranslation } from 'react-i18next';
import { FormField } from '@/components';

export const EMPTY_POSTAL_ADDRESS = { postalCode: '', line1: '', line2: '' };

/** The `name`, `phone` and `address` fields of an address or gift form. */
export function RecipientFields({ form }) {
  const { t } = useTranslation('checkout');
  return (
    <>
      <FormField form={form} name="name" label={t('address.name')} autoComplete="name" />
      <FormField
        form={form}
        name="phone"
        label={t('address.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormField
        form={form}
        name="address.postalCode"
        label={t('address.postalCode')}
        inputMode="numeric"
        autoComplete="postal-code"
      />
      <FormField
        form={form}
        name="address.line1"
        label={t('address.line1')}
        autoComplete="address-line1"
      />
      <FormField
        form={form}
        name="address.line2"
        label={t('address.line2')}
        autoComplete="address-line2"
      />
    </>
  );
}
