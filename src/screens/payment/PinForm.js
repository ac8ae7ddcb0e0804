// Sets the first PIN, or replaces one after the current PIN or a re-sign-in.
import { ErrorCode } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorNotice } from '@/components';
import { useCurrentPinVerification, usePinState, useSetPin } from '@/hooks/usePin';
import { showToast } from '@/services/toast';
import { ReSignInForm } from '../auth/ReSignInForm';
import { NewPinEntry } from './NewPinEntry';
import { PinEntry } from './PinEntry';

const PROOF_ERROR_CODES = [
  ErrorCode.PIN_WRONG,
  ErrorCode.PIN_LOCKED,
  ErrorCode.RE_SIGN_IN_REQUIRED,
];

export function PinForm({ startsWithReset = false, onSaved }) {
  const { t } = useTranslation('payment');
  const { isSet } = usePinState();
  const [isReset, setIsReset] = useState(startsWithReset);
  // Null until the shopper has proved who they are. A first PIN needs no proof.
  const [proof, setProof] = useState(isSet ? null : {});
  const save = useSetPin(() => {
    showToast(t('pin.saved'));
    onSaved?.();
  });
  const verification = useCurrentPinVerification(acceptProof);

  function acceptProof(nextProof) {
    save.clearError();
    setProof(nextProof);
  }

  if (proof && !PROOF_ERROR_CODES.includes(save.error?.code)) {
    return (
      <Card>
        <NewPinEntry
          error={save.error}
          isPending={save.isPending}
          onComplete={(pin) => save.run({ ...proof, pin })}
        />
      </Card>
    );
  }
  if (isReset) {
    return (
      <>
        {save.error?.code === ErrorCode.RE_SIGN_IN_REQUIRED && <ErrorNotice error={save.error} />}
        <ReSignInForm onVerified={() => acceptProof({})} />
      </>
    );
  }
  return (
    <Card>
      <PinEntry
        title={t('pin.currentTitle')}
        error={verification.error ?? save.error}
        isPending={verification.isPending}
        onComplete={verification.run}
      />
      <Button variant="plain" isCompact label={t('pin.forgot')} onPress={() => setIsReset(true)} />
    </Card>
  );
}
