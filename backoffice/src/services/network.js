// The browser's counterpart of the phone app's network adapter.

export const network = {
  /** Returns an unsubscribe function. */
  watchConnection(onChange) {
    const subscription = new AbortController();
    for (const type of ['online', 'offline']) {
      window.addEventListener(type, () => onChange(navigator.onLine), {
        signal: subscription.signal,
      });
    }
    return () => subscription.abort();
  },
};
