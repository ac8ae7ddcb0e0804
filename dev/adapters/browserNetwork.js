// The browser's online state. NetInfo's web build ignores these events in Chromium.

export const browserNetwork = {
  watchConnection(onChange) {
    const controller = new AbortController();
    const reportState = () => onChange(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
