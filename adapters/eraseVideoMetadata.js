// Cameras store a video's location in the `udta` and `meta` boxes of its MP4 or QuickTime file.
import { FileMode } from 'expo-file-system';

const CONTAINER_TYPES = ['moov', 'trak'];
const METADATA_TYPES = ['udta', 'meta'];
const FREE_TYPE_BYTES = Uint8Array.from('free', (character) => character.charCodeAt(0));

const FIELD_LENGTH = 4;
const HEADER_LENGTH = 2 * FIELD_LENGTH;
const SIZE_EXTENDS_TO_END = 0;
const SIZE_IS_64_BIT = 1;

function readUnsignedInteger(handle, byteCount) {
  return handle.readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0);
}

function readBoxHeader(handle, start, parentEnd) {
  handle.offset = start;
  let size = readUnsignedInteger(handle, FIELD_LENGTH);
  const type = String.fromCharCode(...handle.readBytes(FIELD_LENGTH));
  if (size === SIZE_IS_64_BIT) size = readUnsignedInteger(handle, 2 * FIELD_LENGTH);
  else if (size === SIZE_EXTENDS_TO_END) size = parentEnd - start;
  return { type, payloadStart: handle.offset, end: start + size };
}

function eraseMetadataBoxes(handle, parentStart, parentEnd) {
  let start = parentStart;
  while (start + HEADER_LENGTH <= parentEnd) {
    const { type, payloadStart, end } = readBoxHeader(handle, start, parentEnd);
    // Some cameras append data that is not a box.
    if (end < payloadStart || end > parentEnd) return;
    if (CONTAINER_TYPES.includes(type)) eraseMetadataBoxes(handle, payloadStart, end);
    if (METADATA_TYPES.includes(type)) {
      handle.writeBytes(new Uint8Array(end - payloadStart));
      handle.offset = start + FIELD_LENGTH;
      handle.writeBytes(FREE_TYPE_BYTES);
    }
    start = end;
  }
}

/** Turns each such box of `file` into zeroed free space, so every sample keeps its offset. */
export function eraseVideoMetadata(file) {
  const handle = file.open(FileMode.ReadWrite);
  try {
    eraseMetadataBoxes(handle, 0, handle.size);
  } finally {
    handle.close();
  }
}
