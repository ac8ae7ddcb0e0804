// The two steps of signing in by code: sending it and verifying it.
import { ErrorCode, extractSignInCode, SIGN_IN_CODE_LENGTH } from '@showcart/domain';
import { useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { useClock } from '@/context/ClockContext';
import { useAction } from './useAction';
import { useFormat } from './useFormat';

const REFUSED_CODE_ERRORS = [ErrorCode.CODE_WRONG, ErrorCode.CODE_EXPIRED];

/** `sentCode` is `{ destination, sentAt }`, or null before sending. `code` is the typed digits. */
export function useCodeSignIn({ onSignedIn } = {}) {
  const { authService } = useAdapters();
  const { language } = useFormat();
  const clock = useClock();
  const [sentCode, setSentCode] = useState(null);
  const [code, setCode] = useState('');

  async function verifyCode(completeCode) {
    try {
      await authService.signInWithCode({ destination: sentCode.destination, code: completeCode });
    } catch (error) {
      // After a network failure the digits stay, ready for another try.
      if (REFUSED_CODE_ERRORS.includes(error.code)) setCode('');
      throw error;
    }
    await onSignedIn?.();
  }
  const verifyAction = useAction(verifyCode, { isErrorInline: true });

  async function sendCode(destination) {
    const sentAt = clock.getTickTime();
    await authService.requestSignInCode({ destination, language });
    verifyAction.clearError();
    setCode('');
    setSentCode({ destination, sentAt });
  }
  const sendAction = useAction(sendCode, { isErrorInline: true });

  function changeCode(text) {
    const nextCode = extractSignInCode(text);
    if (nextCode === code) return;
    sendAction.clearError();
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyAction.run(nextCode);
  }

  function discardCode() {
    sendAction.clearError();
    setSentCode(null);
  }

  return { sentCode, code, changeCode, discardCode, sendAction, verifyAction };
}
