// What the browser's stand-ins simulate. The dev panel and the browser tests change it.

const STORAGE_KEY = 'showcart-dev:deviceSettings';

const DEFAULT_DEVICE_SETTINGS = {
  isContactsRefused: false,
  isPhotosRefused: false,
  isCameraRefused: false,
  isNotificationsRefused: false,
  isBiometricsRefused: false,
  isBiometricCheckFailing: false,
  isUploadFailing: false,
  biometricEnrollmentId: 1,
};

export function getDeviceSettings() {
  return { ...DEFAULT_DEVICE_SETTINGS, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };
}

export function updateDeviceSettings(changes) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getDeviceSettings(), ...changes }));
}
