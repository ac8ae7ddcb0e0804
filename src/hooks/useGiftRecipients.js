// Sources of a gift's recipient: recent gifts and the phone's contacts.
import { formatPhone } from '@showcart/domain';
import { useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { useClock } from '@/context/ClockContext';
import { useSession } from '@/context/SessionContext';
import { saveRecentRecipient } from '@/services/addresses';
import { useAction } from './useAction';
import { useOwnCollection } from './useOwnCollection';

const RECENT_RECIPIENT_COUNT = 6;

export function useRecentRecipients() {
  const { backend } = useAdapters();
  const { userId } = useSession();
  const clock = useClock();
  const { data = [] } = useOwnCollection('recipients', {
    orderBy: [['usedAt', 'desc']],
    limit: RECENT_RECIPIENT_COUNT,
  });
  const save = useAction((recipient) =>
    saveRecentRecipient(backend, userId, { ...recipient, usedAt: clock.getNow() }),
  );
  return { recipients: data, saveRecipient: save.run };
}

/** `onPicked` receives the contact's name and its distinct numbers, formatted for display. */
export function useContactPicker(onPicked) {
  const { contacts } = useAdapters();
  const [isRefused, setIsRefused] = useState(false);
  const pick = useAction(
    async () => {
      const { status, name, phoneNumbers } = await contacts.pickContact();
      setIsRefused(status === 'refused');
      if (status === 'picked')
        onPicked({ name, phoneNumbers: [...new Set(phoneNumbers.map(formatPhone))] });
    },
    { requiresNetwork: false },
  );
  return { pickContact: pick.run, isRefused };
}
