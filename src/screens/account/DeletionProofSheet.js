// The last step of a deletion: the PIN, or a re-sign-in.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Sheet } from '@/components';
import { useDeleteAccount } from '@/hooks/useDeleteAccount';
import { usePinState } from '@/hooks/usePin';
import { ReSignInForm } from '../auth/ReSignInForm';
import { PinEntry } from '../payment/PinEntry';

export function DeletionProofSheet({ onClose }) {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const [usesPin, setUsesPin] = useState(usePinState().isSet);
  const deleteAction = useDeleteAccount();

  function switchToReSignIn() {
    deleteAction.clearError();
    setUsesPin(false);
  }

  return (
    <Sheet title={t('proofTitle')} isTitleHidden onClose={onClose}>
      {usesPin ? (
        <>
          <PinEntry
            title={t('pinTitle')}
            subtitle={t('pinSubtitle')}
            error={deleteAction.error}
            isPending={deleteAction.isPending}
            onComplete={(pin) => deleteAction.run({ pin })}
          />
          <Button variant="plain" isCompact label={t('useReSignIn')} onPress={switchToReSignIn} />
        </>
      ) : (
        <>
          <ReSignInForm title={t('proofTitle')} onVerified={() => deleteAction.run({})} />
          <ErrorNotice error={deleteAction.error} />
        </>
      )}
    </Sheet>
  );
}
