const JPEG_SIGNATURE = '\xff\xd8';
const JPEG_START_OF_SCAN = '\xff\xda';
const JPEG_END_OF_IMAGE = '\xff\xd9';
const JPEG_FILL_BYTES = '\xff\xff';
const PNG_SIGNATURE = '\x89PNG';
/** The type and CRC of the last chunk. */
const PNG_END_CHUNK = 'IEND\xae\x42\x60\x82';
const RIFF_HEADER_BYTES = 8;
/** The size, type and 64-bit size of a HEIF box. No image file is shorter than this. */
const LARGE_BOX_HEADER_BYTES = 16;

function hasMarkerAt(bytes: Uint8Array, offset: number, marker: string): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + marker.length)) === marker;
}

/** Searches backwards, because an end marker is usually in the last few bytes. */
function hasMarkerAfter(bytes: Uint8Array, startOffset: number, marker: string): boolean {
  let offset = bytes.length;
  while (offset > startOffset) {
    offset = bytes.lastIndexOf(marker.charCodeAt(0), offset - 1);
    if (offset > startOffset && hasMarkerAt(bytes, offset, marker)) return true;
  }
  return false;
}

/** The EXIF thumbnail has an end marker of its own, and a motion photo has a video after the end. */
function isCompleteJpeg(bytes: Uint8Array, view: DataView): boolean {
  let offset = JPEG_SIGNATURE.length;
  while (offset !== -1 && offset + 4 <= bytes.length) {
    if (hasMarkerAt(bytes, offset, JPEG_START_OF_SCAN)) {
      return hasMarkerAfter(bytes, offset, JPEG_END_OF_IMAGE);
    }
    const isFillByte = hasMarkerAt(bytes, offset, JPEG_FILL_BYTES);
    const segmentBytes = isFillByte ? 1 : 2 + view.getUint16(offset + 2);
    // Like a decoder, skip any padding between segments.
    offset = bytes.indexOf(0xff, offset + segmentBytes);
  }
  return false;
}

/** The pixels are in the top-level 'mdat' box. */
function isCompleteHeif(bytes: Uint8Array, view: DataView): boolean {
  let offset = 0;
  while (offset + LARGE_BOX_HEADER_BYTES <= bytes.length) {
    // Size 0 means "to the end of the file", and size 1 that a 64-bit size follows the type.
    const size = view.getUint32(offset);
    const boxBytes = size === 1 ? Number(view.getBigUint64(offset + 8)) : size;
    if (boxBytes === 0 || hasMarkerAt(bytes, offset + 4, 'mdat')) {
      return offset + boxBytes <= bytes.length;
    }
    offset += boxBytes;
  }
  return false;
}

/**
 * Whether a JPEG, PNG, WebP or HEIF file ends before its pixels do. The system decoders can accept
 * such a file and leave the missing rows blank. Other formats are left to the decoder.
 */
export function isTruncatedImage(bytes: Uint8Array): boolean {
  if (bytes.length < LARGE_BOX_HEADER_BYTES) return true;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (hasMarkerAt(bytes, 0, JPEG_SIGNATURE)) return !isCompleteJpeg(bytes, view);
  if (hasMarkerAt(bytes, 0, PNG_SIGNATURE)) return !hasMarkerAfter(bytes, 0, PNG_END_CHUNK);
  if (hasMarkerAt(bytes, 4, 'ftyp')) return !isCompleteHeif(bytes, view);
  if (hasMarkerAt(bytes, 8, 'WEBP')) {
    return bytes.length < RIFF_HEADER_BYTES + view.getUint32(4, true);
  }
  return false;
}
