// The online signal that react-query follows, in the app and in the back office.
import { focusManager } from '@tanstack/react-query';

/** A client is online while the device has a network and Firestore's listeners are connected. */
export function watchOnlineState({ backend, network }, setOnline) {
  let hasNetwork = true;
  let isListenerConnected = true;
  setOnline(true);
  const unwatchNetwork = network.watchConnection((isConnected) => {
    if (isConnected && !hasNetwork) backend.restartConnection();
    hasNetwork = isConnected;
    setOnline(hasNetwork && isListenerConnected);
  });
  const unwatchBackend = backend.watchConnection((isConnected) => {
    isListenerConnected = isConnected;
    setOnline(hasNetwork && isListenerConnected);
  });
  const unwatchFocus = focusManager.subscribe((isFocused) => {
    if (isFocused && hasNetwork && !isListenerConnected) backend.restartConnection();
  });
  return () => {
    unwatchFocus();
    unwatchNetwork();
    unwatchBackend();
  };
}
