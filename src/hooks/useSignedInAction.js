import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSession } from '@/context/SessionContext';

/** Wraps `performAction` so that a guest signs in first, and the action then continues. */
export function useSignedInAction(performAction) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { userId, user } = useSession();
  const pendingArgsRef = useRef(null);
  const isUserLoaded = user !== null;
  const performLatestAction = useEffectEvent((args) => performAction(...args));

  useEffect(() => {
    const pendingArgs = pendingArgsRef.current;
    const isUserLoading = userId !== null && !isUserLoaded;
    if (!isFocused || !pendingArgs || isUserLoading) return;
    pendingArgsRef.current = null;
    if (isUserLoaded) performLatestAction(pendingArgs);
  }, [isFocused, userId, isUserLoaded]);

  return (...args) => {
    if (isUserLoaded) {
      performAction(...args);
      return;
    }
    pendingArgsRef.current = args;
    if (!userId) navigation.navigate('SignIn');
  };
}
