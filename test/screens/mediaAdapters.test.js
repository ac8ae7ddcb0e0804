// The phone's media adapters over the Expo packages' own JavaScript. Only native modules are mocked:
// the `src/` imports are the objects that jest-expo puts in their place.
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import nativePicker from 'expo-image-picker/src/ExponentImagePicker';
import { mediaPicker } from '../../adapters/mediaPicker';
import { createMediaStore } from '../../adapters/mediaStore';
import { uploadFile } from '../../adapters/uploadFile';
import nativeFileSystem from '../../node_modules/expo-file-system/src/ExpoFileSystem';

const LOCATION = '+37.5665+126.9780/';
const LIBRARY_OPTIONS = { source: 'library', kinds: ['photo', 'video'], maxCount: 6 };
const SIGNED_UPLOAD = {
  uploadUrl: 'https://example.com/private/photo.jpg?signature',
  headers: { 'Content-Type': 'image/jpeg' },
  url: 'https://example.com/private/photo.jpg',
};

beforeEach(() => nativeFileSystem.__resetMockFileSystem());

function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.from(Buffer.from(content)));
  return file.uri;
}

const readFileBytes = ({ uri }) => Buffer.from(new File(uri).bytesSync());

function pickAssets(...assets) {
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  return mediaPicker.pickFiles(LIBRARY_OPTIONS);
}

function mockDecodedPhoto(dimensions = { width: 800, height: 600 }) {
  const saveAsync = async () => ({ uri: writeCacheFile('reencoded.jpg', 'pixels') });
  const context = {
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => ({ ...dimensions, saveAsync, release() {} })),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

function createPhotoAsset(name = 'picked.heic') {
  return { type: 'image', uri: writeCacheFile(name, `pixels ${LOCATION}`), mimeType: 'image/heic' };
}

function createVideoAsset(content) {
  return {
    type: 'video',
    uri: writeCacheFile('picked.mp4', content),
    mimeType: 'video/mp4',
    duration: 61_000,
  };
}

function buildBox(type, ...contents) {
  const box = Buffer.concat([
    Buffer.alloc(4),
    ...[type, ...contents].map((part) => Buffer.from(part)),
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

function buildVideo(buildMetadataBox) {
  return Buffer.concat([
    buildBox('ftyp', 'isom'),
    Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x17samples', 'latin1'),
    buildBox(
      'moov',
      buildBox('trak', buildBox('mdia', 'track'), buildMetadataBox('meta')),
      buildMetadataBox('udta'),
    ),
    Buffer.from('trailing data that is not a box'),
  ]);
}

test('a refused library permission resolves to false', async () => {
  nativePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await mediaPicker.requestPermission('library')).toBe(false);
});

test('the camera records for at most 60 seconds', async () => {
  nativePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  await mediaPicker.pickFiles({ source: 'camera', kinds: ['video'], maxCount: 1 });

  expect(nativePicker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['videos'], videoMaxDuration: 60 }),
  );
});

test('a cancelled picker gives no files', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await mediaPicker.pickFiles(LIBRARY_OPTIONS)).toEqual([]);
});

test('a photo is replaced by its re-encoded JPEG', async () => {
  mockDecodedPhoto();
  const asset = createPhotoAsset();

  const [file] = await pickAssets(asset);

  expect(file).toMatchObject({ contentType: 'image/jpeg', size: 'pixels'.length });
  expect(readFileBytes(file).toString()).toBe('pixels');
  expect(new File(asset.uri).exists).toBe(false);
});

test('a large portrait photo is scaled by its height', async () => {
  const context = mockDecodedPhoto({ width: 3000, height: 4000 });

  await pickAssets(createPhotoAsset());

  expect(context.resize).toHaveBeenCalledWith({ height: 2048 });
});

test('an undecodable photo does not lose the others', async () => {
  mockDecodedPhoto().renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));

  const files = await pickAssets(createPhotoAsset('corrupt.jpg'), createPhotoAsset());

  expect(files).toEqual([null, expect.objectContaining({ contentType: 'image/jpeg' })]);
});

test("an asset of unknown type is left in place, since it is the shopper's original", async () => {
  const asset = { type: null, uri: writeCacheFile('original', 'content') };

  expect(await pickAssets(asset)).toEqual([null]);
  expect(new File(asset.uri).exists).toBe(true);
});

test('a video without a fileSize gets its size from the disk', async () => {
  const [file] = await pickAssets(createVideoAsset('12345'));

  expect(file).toMatchObject({ contentType: 'video/mp4', size: 5, durationMs: 61_000 });
});

test('a video loses its location and keeps every other byte', async () => {
  const [file] = await pickAssets(createVideoAsset(buildVideo((type) => buildBox(type, LOCATION))));

  expect(readFileBytes(file)).toEqual(
    buildVideo(() => buildBox('free', Buffer.alloc(LOCATION.length))),
  );
});

test('deleteAllFiles leaves no picked file in the cache', async () => {
  mockDecodedPhoto();
  await pickAssets(createPhotoAsset(), createVideoAsset('12345'));

  mediaPicker.deleteAllFiles();

  expect(new Directory(Paths.cache).list()).toEqual([]);
});

function uploadPhoto(startNativeUpload, options) {
  const start = jest
    .spyOn(nativeFileSystem.FileSystemUploadTask.prototype, 'start')
    .mockImplementation(startNativeUpload);
  const mediaStore = createMediaStore({
    backend: { callFunction: async () => SIGNED_UPLOAD },
    uploadFile,
  });
  const file = { uri: writeCacheFile('photo.jpg', 'pixels'), contentType: 'image/jpeg', size: 6 };
  return { start, result: mediaStore.upload(file, options) };
}

test('an upload is a PUT of the raw file with the signed headers', async () => {
  const { start, result } = uploadPhoto(async () => ({ status: 200 }));

  expect(await result).toBe(SIGNED_UPLOAD.url);
  expect(start).toHaveBeenLastCalledWith(
    SIGNED_UPLOAD.uploadUrl,
    expect.any(File),
    expect.objectContaining({ httpMethod: 'PUT', uploadType: 0, headers: SIGNED_UPLOAD.headers }),
  );
});

test('an upload reports its progress as a fraction', async () => {
  const onProgress = jest.fn();
  async function emitHalfway() {
    this.emit('progress', { bytesSent: 3, totalBytes: 6 });
    return { status: 200 };
  }

  await uploadPhoto(emitHalfway, { onProgress }).result;

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('an upload that the bucket refuses is an error', async () => {
  await expect(uploadPhoto(async () => ({ status: 403 })).result).rejects.toThrow('HTTP 403');
});
