import type { CaptureTarget } from '../../src/model/captureJob';
import { createAppStores } from '../../src/store/appStores';
import { createFakeAdapters, type FakeAdapters } from '../fakes/fakeAdapters';
import type { PhotoContent } from '../fakes/fakePhotoSources';

/** Starts the real stores and services on fake adapters, without a UI. */
export async function startTestApp(adapters: FakeAdapters = createFakeAdapters()) {
  const stores = createAppStores(adapters);
  await stores.startupStore.getState().start();

  const getDocuments = () => stores.batchStore.getState().documents;
  const waitUntilIdle = () => stores.captureStore.getState().waitUntilIdle();

  /** Scans one document with a page for each of `photos`, and returns it. */
  async function scanDocument(...photos: PhotoContent[]) {
    const uris = photos.map(adapters.photoSources.createTemporaryFile);
    const target = { kind: 'appendPage', documentId: adapters.createId() } as const;
    await stores.captureStore.getState().enqueuePhotos(uris, target);
    await waitUntilIdle();
    return getDocuments()[getDocuments().length - 1];
  }

  return {
    ...stores,
    adapters,
    getDocuments,
    waitUntilIdle,
    /** The text of each page of each document. */
    getPageTexts: () => getDocuments().map(({ pages }) => pages.map((page) => page.text)),

    /** Takes a photo with the camera. Resolves when it is queued, before it is processed. */
    capturePhoto(photo: PhotoContent, target?: CaptureTarget) {
      adapters.photoSources.supplyPhotos(photo);
      return stores.captureStore.getState().capturePhotos('camera', target);
    },

    scanDocument,

    /** Adds a document whose one page is repeated in memory only, to reach a limit quickly. */
    async simulateLongDocument(pageCount: number) {
      const document = await scanDocument('Repeated page');
      const longDocument = { ...document, pages: Array(pageCount).fill(document.pages[0]) };
      stores.batchStore.setState({ documents: [...getDocuments().slice(0, -1), longDocument] });
      return longDocument;
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/** Returns new adapters with a copy of what `adapters` has stored, as a new process would find it. */
export function cloneStorage(adapters: FakeAdapters): FakeAdapters {
  const clone = createFakeAdapters();
  clone.fileSystem.disk.files = new Map(adapters.fileSystem.disk.files);
  clone.fileSystem.disk.temporaryFiles = new Map(adapters.fileSystem.disk.temporaryFiles);
  adapters.keyValueStorage.values.forEach((value, key) =>
    clone.keyValueStorage.values.set(key, value),
  );
  return clone;
}

/** Starts another app on a copy of the storage, and waits for its queue. */
export async function restartTestApp({ adapters }: { adapters: FakeAdapters }): Promise<TestApp> {
  const app = await startTestApp(cloneStorage(adapters));
  await app.waitUntilIdle();
  return app;
}
