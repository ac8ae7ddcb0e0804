import { addressEntrySchema, formatPhone } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DiscardGuard, ErrorNotice, FormField, Pill, Row } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useSaveAddress } from '@/hooks/useAddresses';
import { useForm } from '@/hooks/useForm';
import { EMPTY_POSTAL_ADDRESS, RecipientFields } from './RecipientFields';

const SUGGESTED_NOTE_KEYS = ['address.noteDoor', 'address.noteGuard', 'address.noteCall'];

/** Edits `entry`, or adds an address if there is none. */
export function AddressForm({ entry, submitLabel, onSaved }) {
  const { t } = useTranslation('checkout');
  const { user } = useSession();
  const save = useSaveAddress(onSaved);
  const [initialValues] = useState({
    label: user.defaultAddressId ? '' : t('address.firstLabel'),
    name: user.name,
    address: EMPTY_POSTAL_ADDRESS,
    deliveryNote: '',
    ...entry,
    phone: formatPhone((entry ?? user).phone),
  });
  const form = useForm({
    schema: addressEntrySchema,
    initialValues,
    onSubmit: (values) => save.run({ ...entry, ...values }),
  });

  return (
    <>
      <RecipientFields form={form} />
      <FormField form={form} name="label" label={t('address.label')} />
      <FormField form={form} name="deliveryNote" label={t('address.note')} />
      <Row isWrapping role="radiogroup" aria-label={t('address.suggestedNotes')}>
        {SUGGESTED_NOTE_KEYS.map((key) => (
          <Pill
            key={key}
            label={t(key)}
            isSelected={form.values.deliveryNote === t(key)}
            onPress={() => form.setFieldValue('deliveryNote', t(key))}
          />
        ))}
      </Row>
      <ErrorNotice error={save.error} />
      <Button label={submitLabel} isLoading={save.isPending} onPress={form.submitForm} />
      <DiscardGuard form={form} />
    </>
  );
}
