import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Notice, Sheet } from '@/components';
import { useContactPicker } from '@/hooks/useGiftRecipients';

/** Calls `onPicked({ name, phone })`, after asking which number where a contact has several. */
export function ContactPickerButton({ onPicked }) {
  const { t } = useTranslation('checkout');
  const [ambiguousContact, setAmbiguousContact] = useState(null);
  const { pickContact, isRefused } = useContactPicker((contact) => {
    if (contact.phoneNumbers.length > 1) setAmbiguousContact(contact);
    else onPicked({ name: contact.name, phone: contact.phoneNumbers[0] ?? '' });
  });

  function selectPhone(phone) {
    onPicked({ name: ambiguousContact.name, phone });
    setAmbiguousContact(null);
  }

  return (
    <>
      <Button
        variant="tinted"
        icon="people-outline"
        label={t('gift.pickContact')}
        onPress={pickContact}
      />
      {isRefused && <Notice tone="warning" message={t('gift.contactsRefused')} />}
      {ambiguousContact && (
        <Sheet
          title={t('gift.chooseNumber', { name: ambiguousContact.name })}
          onClose={() => setAmbiguousContact(null)}
        >
          {ambiguousContact.phoneNumbers.map((phone) => (
            <ListRow
              key={phone}
              icon="call-outline"
              title={phone}
              onPress={() => selectPhone(phone)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
