import { randomUUID } from 'node:crypto';

import type { PhotoResult } from '../../src/platform/photoSources';
import type { FakeDisk } from './fakeFileSystem';
import { encodeFakePhoto } from './fakePhoto';

/** The text on a photographed page, or the bytes of any file. */
export type PhotoContent = string | Uint8Array;

/** A launch is cancelled unless `supplyPhotos` prepared a result for it. */
export function createFakePhotoSources(disk: FakeDisk) {
  const preparedResults: PhotoContent[][] = [];

  function createTemporaryFile(content: PhotoContent): string {
    const uri = `file:///private/cache/${randomUUID()}.jpg`;
    disk.temporaryFiles.set(
      uri,
      typeof content === 'string' ? encodeFakePhoto({ text: content }) : content,
    );
    return uri;
  }

  async function launchSource(): Promise<PhotoResult> {
    const photos = preparedResults.shift();
    return photos
      ? { status: 'captured', uris: photos.map(createTemporaryFile) }
      : { status: 'cancelled' };
  }

  return {
    createTemporaryFile,
    supplyPhotos: (...photos: PhotoContent[]) => void preparedResults.push(photos),
    hasCameraPermission: jest.fn(async () => true),
    requestCameraPermission: jest.fn(async () => true),
    launchCamera: jest.fn(launchSource),
    launchScanner: jest.fn(launchSource),
    launchPhotoPicker: jest.fn(launchSource),
    takePendingPhotoUris: jest.fn(async () => [...disk.temporaryFiles.keys()]),
  };
}
