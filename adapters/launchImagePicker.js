import { MAX_VIDEO_SECONDS } from '@showcart/domain';
import { launchCameraAsync, launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';

const MEDIA_TYPES_BY_KIND = { photo: 'images', video: 'videos' };

/** Opens the system's camera or library. Resolves to its assets: none if the shopper cancels. */
export async function launchImagePicker({ source, kinds, maxCount }) {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({
    mediaTypes: kinds.map((kind) => MEDIA_TYPES_BY_KIND[kind]),
    allowsMultipleSelection: source === 'library' && maxCount > 1,
    selectionLimit: maxCount,
    videoMaxDuration: MAX_VIDEO_SECONDS,
    // An iPhone's own format is HEVC, which many phones cannot play, at up to 400 MB a minute.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  return assets ?? [];
}
