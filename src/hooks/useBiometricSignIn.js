// Biometric sign-in on this device: the setting, and the sign-in itself.
import { ErrorCode, toShopError } from '@showcart/domain';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import { useSession } from '@/context/SessionContext';
import { DEVICE_SESSION_KEY } from '@/services/deviceSession';
import { showToast } from '@/services/toast';
import { updateUser } from '@/services/users';
import { useAction } from './useAction';
import { useStoredValue } from './useStoredValue';

const MAX_FAILURE_COUNT = 3;

const NOTICES_BY_ERROR_CODE = {
  [ErrorCode.ACCOUNT_DELETED]: 'deleted',
  [ErrorCode.UNAUTHENTICATED]: 'expired',
};

function useDeviceSession() {
  const { value: deviceSession, setValue } = useStoredValue(DEVICE_SESSION_KEY);
  const updateDeviceSession = (changes) => setValue({ ...deviceSession, ...changes });
  return { deviceSession, updateDeviceSession };
}

function usePromptTexts() {
  const { t } = useTranslation();
  return { promptMessage: t('auth:biometric.prompt'), cancelLabel: t('cancel') };
}

export function useBiometricSetting() {
  const { t } = useTranslation('auth');
  const { authService, backend, biometricStore } = useAdapters();
  const { userId } = useSession();
  const { deviceSession, updateDeviceSession } = useDeviceSession();
  const promptTexts = usePromptTexts();
  const { data: isAvailable = false } = useQuery({
    queryKey: ['public', 'isBiometricAvailable'],
    queryFn: () => biometricStore.isAvailable(),
    networkMode: 'always',
    staleTime: 0,
  });

  const setEnabledAction = useAction(async (isEnabled) => {
    if (!isEnabled) {
      await biometricStore.removeToken();
    } else if (!(await biometricStore.saveToken(authService.getRefreshToken(), promptTexts))) {
      showToast(t('biometric.notEnabled'), { tone: 'error' });
      return;
    }
    await updateDeviceSession({ isBiometricEnabled: isEnabled, isBiometricOfferDue: false });
    await updateUser(backend, userId, { biometricEnabled: isEnabled });
    showToast(t(isEnabled ? 'biometric.enabled' : 'biometric.disabled'));
  });

  return {
    isAvailable,
    isEnabled: deviceSession?.isBiometricEnabled ?? false,
    isOfferDue: Boolean(userId && isAvailable && deviceSession?.isBiometricOfferDue),
    setEnabledAction,
    dismissOffer: () => updateDeviceSession({ isBiometricOfferDue: false }),
  };
}

/** Returns the action. `onFailure` receives a key of the `auth:notice` translations. */
export function useBiometricSignIn(onFailure) {
  const { authService, biometricStore } = useAdapters();
  const { deviceSession, updateDeviceSession } = useDeviceSession();
  const promptTexts = usePromptTexts();

  async function fallBackToCode(notice) {
    await updateDeviceSession({ isBiometricEnabled: false, isBiometricOfferDue: true });
    onFailure(notice);
    await biometricStore.removeToken();
  }

  async function handleFailure(failure) {
    const biometricFailureCount = deviceSession.biometricFailureCount + 1;
    if (failure === 'invalidated') {
      await fallBackToCode('biometricsChanged');
    } else if (failure === 'lockedOut' || biometricFailureCount >= MAX_FAILURE_COUNT) {
      await fallBackToCode('biometricsLockedOut');
    } else {
      await updateDeviceSession({ biometricFailureCount });
      onFailure('biometricsFailed');
    }
  }

  async function signInWithRefreshToken(refreshToken) {
    try {
      await authService.signInWithRefreshToken(refreshToken);
    } catch (error) {
      const notice = NOTICES_BY_ERROR_CODE[toShopError(error).code];
      if (!notice) throw error;
      await fallBackToCode(notice);
    }
  }

  return useAction(async () => {
    const { refreshToken, failure } = await biometricStore.readToken(promptTexts);
    if (refreshToken) await signInWithRefreshToken(refreshToken);
    else if (failure !== 'cancelled') await handleFailure(failure);
  });
}
