// The payment PIN's state and its replacement.
import { getPinState } from '@showcart/domain';
import { useAdapters } from '@/context/AdaptersContext';
import { useSession } from '@/context/SessionContext';
import { setPin, verifyCurrentPin } from '@/services/paymentMethods';
import { useAction } from './useAction';
import { useBoundaryTime } from './useTime';

/** Unlocks by itself when the lock ends. */
export function usePinState() {
  const pinStatus = useSession().user?.pinStatus;
  const now = useBoundaryTime(pinStatus?.lockedUntil ? [pinStatus.lockedUntil] : []);
  return getPinState(pinStatus, now);
}

export function useCurrentPinVerification(onVerified) {
  const { backend } = useAdapters();
  return useAction(
    async (currentPin) => {
      await verifyCurrentPin(backend, currentPin);
      onVerified({ currentPin });
    },
    { isErrorInline: true },
  );
}

export function useSetPin(onSaved) {
  const { backend } = useAdapters();
  return useAction(
    async (pins) => {
      await setPin(backend, pins);
      onSaved();
    },
    { isErrorInline: true },
  );
}
