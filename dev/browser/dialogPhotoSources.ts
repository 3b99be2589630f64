import { create } from 'zustand';

import type { PhotoResult, PhotoSources } from '../../src/platform/photoSources';
import { INERT_ADAPTERS } from '../inertAdapters';
import { bindMethods } from './companionClient';

export interface PhotoRequest {
  title: string;
  maxCount: number;
  /** Takes the chosen photos in order, or none to cancel. */
  resolve(photoUrls: string[]): void;
}

export const usePhotoRequest = create<{ request: PhotoRequest | null }>(() => ({ request: null }));

const { writeTemporaryPhoto } = bindMethods('writeTemporaryPhoto');

async function uploadPhoto(url: string): Promise<string> {
  const response = await fetch(url);
  return writeTemporaryPhoto({ bytes: new Uint8Array(await response.arrayBuffer()) });
}

async function launchDialog(title: string, maxCount: number): Promise<PhotoResult> {
  const photoUrls = await new Promise<string[]>((resolve) =>
    usePhotoRequest.setState({ request: { title, maxCount, resolve } }),
  );
  usePhotoRequest.setState({ request: null });
  if (photoUrls.length === 0) return { status: 'cancelled' };
  try {
    return { status: 'captured', uris: await Promise.all(photoUrls.map(uploadPhoto)) };
  } catch {
    return { status: 'unavailable' };
  }
}

export const DIALOG_PHOTO_SOURCES: PhotoSources = {
  ...INERT_ADAPTERS.photoSources,
  launchCamera: () => launchDialog('Camera', 1),
  launchScanner: (maxCount) => launchDialog('Scanner', maxCount),
  launchPhotoPicker: (maxCount) => launchDialog('Photo picker', maxCount),
};
