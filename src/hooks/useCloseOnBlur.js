import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Closes a modal when another screen opens, since it would stay above that screen. */
export function useCloseOnBlur(onClose) {
  // Undefined for a modal that is mounted outside any screen.
  const navigation = useContext(NavigationContext);
  const closeModal = useEffectEvent(onClose);
  useEffect(() => navigation?.addListener('blur', () => closeModal()), [navigation]);
}
