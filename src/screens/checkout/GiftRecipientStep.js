import {
  countCharacters,
  formatPhone,
  MAX_GIFT_MESSAGE_LENGTH,
  normalizePhone,
  recipientSchema,
} from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Button, DiscardGuard, FormField, GroupLabel, Pill, Row, Screen } from '@/components';
import { useForm } from '@/hooks/useForm';
import { useRecentRecipients } from '@/hooks/useGiftRecipients';
import { EMPTY_POSTAL_ADDRESS, RecipientFields } from '../addresses/RecipientFields';
import { ContactPickerButton } from './ContactPickerButton';

const EMPTY_RECIPIENT = { name: '', phone: '', address: EMPTY_POSTAL_ADDRESS, message: '' };

export function GiftRecipientStep({ recipient, onChange, onClose }) {
  const { t } = useTranslation('checkout');
  const { recipients, saveRecipient } = useRecentRecipients();
  const form = useForm({
    schema: recipientSchema,
    initialValues: recipient
      ? { ...recipient, phone: formatPhone(recipient.phone) }
      : EMPTY_RECIPIENT,
    onSubmit(values) {
      saveRecipient(values);
      onChange(values);
      onClose();
    },
  });
  const fillFields = (fields) => form.setValues({ ...form.values, ...fields });

  return (
    <Screen
      title={t('gift.title')}
      footer={<Button label={t('common:continue')} onPress={form.submitForm} />}
    >
      <ContactPickerButton onPicked={fillFields} />
      {recipients.length > 0 && (
        <>
          <GroupLabel title={t('gift.recent')} />
          <Row isWrapping role="radiogroup" aria-label={t('gift.recent')}>
            {recipients.map(({ id, name, phone, address }) => (
              <Pill
                key={id}
                label={name}
                isSelected={normalizePhone(form.values.phone) === phone}
                onPress={() => fillFields({ name, phone: formatPhone(phone), address })}
              />
            ))}
          </Row>
        </>
      )}
      <RecipientFields form={form} />
      <FormField
        form={form}
        name="message"
        label={t('gift.message')}
        hint={`${countCharacters(form.values.message.trim())} / ${MAX_GIFT_MESSAGE_LENGTH}`}
        multiline
      />
      {/* While a recipient is being changed, Back returns to the order and not to the product. */}
      <DiscardGuard form={form} onBack={recipient ? onClose : undefined} />
    </Screen>
  );
}
