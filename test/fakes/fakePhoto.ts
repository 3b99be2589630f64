/** A white JPEG of 6 by 8 pixels. */
const BLANK_JPEG = Buffer.from(
  '/9j/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////2wBDAVVaWnhpeOuCguv/////////////////////////////////////////////////////////////////////////wAARCAAIAAYDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/ALQAf//Z',
  'base64',
);

/** The start-of-image marker, followed by the marker of a comment segment. */
const HEADER = Buffer.from([0xff, 0xd8, 0xff, 0xfe]);
const LENGTH_FIELD_BYTES = 2;

export interface FakePhoto {
  /** What the fake recogniser reads from the photo. */
  text: string;
  width: number;
  height: number;
  /** How many lossy encodings the pixels have been through. */
  encodingCount: number;
}

/** Returns a valid JPEG that carries the photo's description in a comment segment. */
export function encodeFakePhoto(photo: Partial<FakePhoto>): Uint8Array {
  const comment = Buffer.from(
    JSON.stringify({ text: '', width: 3000, height: 4000, encodingCount: 0, ...photo }),
  );
  const lengthField = Buffer.alloc(LENGTH_FIELD_BYTES);
  lengthField.writeUInt16BE(comment.length + LENGTH_FIELD_BYTES);
  return new Uint8Array(Buffer.concat([HEADER, lengthField, comment, BLANK_JPEG.subarray(2)]));
}

/** Returns null unless `bytes` is a complete result of `encodeFakePhoto`. */
export function decodeFakePhoto(bytes: Uint8Array): FakePhoto | null {
  const buffer = Buffer.from(bytes);
  const isComplete =
    buffer.subarray(0, HEADER.length).equals(HEADER) &&
    buffer.subarray(-2).equals(BLANK_JPEG.subarray(-2));
  if (!isComplete) return null;
  const commentEnd = HEADER.length + buffer.readUInt16BE(HEADER.length);
  return JSON.parse(buffer.toString('utf8', HEADER.length + LENGTH_FIELD_BYTES, commentEnd));
}
