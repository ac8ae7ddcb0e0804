// The MediaPicker of a phone. Picked files lose their location data and wait in one directory.
import { Directory, File, Paths } from 'expo-file-system';
import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { eraseVideoMetadata } from './eraseVideoMetadata';
import { launchImagePicker } from './launchImagePicker';
import { reencodePhoto } from './reencodePhoto';

const getAttachmentDirectory = () => new Directory(Paths.cache, 'attachments');

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

// The size is read from the disk: the picker's may be missing, and the signature needs it exact.
async function moveToAttachmentDirectory(file) {
  const directory = getAttachmentDirectory();
  directory.create({ idempotent: true });
  await file.move(directory);
  return { uri: file.uri, size: file.size };
}

// `asset.uri` is the picker's own copy in the cache, never the shopper's original.
async function prepareVideo(asset) {
  const file = new File(asset.uri);
  eraseVideoMetadata(file);
  const contentType = asset.mimeType ?? file.type;
  return { ...(await moveToAttachmentDirectory(file)), contentType, durationMs: asset.duration };
}

async function preparePhoto(asset) {
  const file = new File(await reencodePhoto(asset.uri));
  return {
    ...(await moveToAttachmentDirectory(file)),
    contentType: 'image/jpeg',
    durationMs: null,
  };
}

async function prepareAsset(asset) {
  // Android gives an asset of unknown type no copy, and its URI is that of the original.
  if (!asset.type) return null;
  try {
    return await (asset.type === 'video' ? prepareVideo(asset) : preparePhoto(asset));
  } catch {
    return null;
  } finally {
    deleteIfExists(new File(asset.uri));
  }
}

export const mediaPicker = {
  async requestPermission(source) {
    const { granted } = await (source === 'camera'
      ? requestCameraPermissionsAsync()
      : requestMediaLibraryPermissionsAsync());
    return granted;
  },

  openSettings,

  async pickFiles(options) {
    const files = [];
    // One at a time, because a decoded photo takes tens of megabytes.
    for (const asset of await launchImagePicker(options)) files.push(await prepareAsset(asset));
    return files;
  },

  deleteFile: ({ uri }) => deleteIfExists(new File(uri)),
  deleteAllFiles: () => deleteIfExists(getAttachmentDirectory()),
};
