// The MediaPicker in a browser: the file dialog, with permissions from the device settings.
import { SECOND_MS } from '@showcart/domain';
import { launchImagePicker } from '../../adapters/launchImagePicker';
import { reencodePhoto } from '../../adapters/reencodePhoto';
import { getDeviceSettings, updateDeviceSettings } from './deviceSettings';

async function prepareAsset({ type, uri, mimeType, file, duration }) {
  if (type === 'video') {
    // In a browser, expo-image-picker reports the duration in seconds.
    return { uri, contentType: mimeType, size: file.size, durationMs: duration * SECOND_MS };
  }
  const response = await fetch(await reencodePhoto(uri));
  const blob = await response.blob();
  return {
    uri: URL.createObjectURL(blob),
    contentType: blob.type,
    size: blob.size,
    durationMs: null,
  };
}

export const browserMediaPicker = {
  async requestPermission(source) {
    const { isCameraRefused, isPhotosRefused } = getDeviceSettings();
    return source === 'camera' ? !isCameraRefused : !isPhotosRefused;
  },

  // Simulates a shopper who allows access in the phone's settings.
  async openSettings() {
    updateDeviceSettings({ isCameraRefused: false, isPhotosRefused: false });
  },

  async pickFiles(options) {
    const assets = await launchImagePicker(options);
    return Promise.all(assets.map((asset) => prepareAsset(asset).catch(() => null)));
  },

  // A browser holds the files in memory until the page closes, so there is nothing to delete.
  deleteFile() {},
  deleteAllFiles() {},
};
