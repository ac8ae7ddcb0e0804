// The device fields of a DiagnosticEvent. None of them identifies a device or a shopper.
import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

const UNKNOWN = 'unknown';

export function readDeviceInfo() {
  return {
    deviceModel: Device.modelName || UNKNOWN,
    // On some Android phones Device.osName is a build fingerprint.
    osVersion: `${Platform.OS} ${Device.osVersion ?? UNKNOWN}`,
    appVersion: Constants.expoConfig?.version ?? UNKNOWN,
  };
}
