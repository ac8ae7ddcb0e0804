// Account work that belongs to no screen. Mounted once, beside the navigator.
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '@/context/SessionContext';
import { useBiometricSignIn } from '@/hooks/useBiometricSignIn';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStoredValue } from '@/hooks/useStoredValue';
import { navigationRef } from '@/navigation/navigationRef';
import { recordScreenView } from '@/services/diagnostics';
import { PermissionsNotice } from './PermissionsNotice';

function recordCurrentScreen() {
  const route = navigationRef.getCurrentRoute();
  if (route) recordScreenView(route.name);
}

function useScreenViewRecording() {
  useEffect(() => {
    recordCurrentScreen();
    return navigationRef.addListener('state', recordCurrentScreen);
  }, []);
}

/** New routes remount every screen, so none keeps the last shopper's state. */
function useNavigationResetAtSignOut() {
  const { signOutReason } = useSession();
  useEffect(() => {
    if (!signOutReason) return;
    const tabsRoute = { name: 'Tabs', state: { routes: [{ name: 'MyPage' }] } };
    const signInRoute = { name: 'SignIn', params: { notice: signOutReason } };
    navigationRef.resetRoot({
      routes: signOutReason === 'requested' ? [tabsRoute] : [tabsRoute, signInRoute],
    });
  }, [signOutReason]);
}

function useBiometricPromptAtLaunch() {
  const { isLocked } = useSession();
  const isOnline = useIsOnline();
  const signInAction = useBiometricSignIn((notice) => navigationRef.navigate('SignIn', { notice }));
  const promptIfLocked = useEffectEvent(() => {
    if (isLocked && isOnline) signInAction.run();
  });
  useEffect(() => promptIfLocked(), []);
}

export function AccountHost() {
  const { value: hasSeenNotice, setValue, isLoaded } = useStoredValue('hasSeenPermissionsNotice');
  useScreenViewRecording();
  useNavigationResetAtSignOut();
  useBiometricPromptAtLaunch();
  return isLoaded && !hasSeenNotice ? <PermissionsNotice onClose={() => setValue(true)} /> : null;
}
