import { type AppStores, createAppStores } from '../../src/store/appStores';
import type { NodeAdapters } from './createNodeAdapters';
import type { Photo } from './readPhoto';

export interface HeadlessApp extends AppStores {
  /** Sends `photos` through the capture queue as one document. Rejects if any of them fails. */
  scanDocument(photos: Photo[], title?: string): Promise<void>;
}

/** Starts the app's own stores and services without a UI. */
export async function startHeadlessApp(adapters: NodeAdapters): Promise<HeadlessApp> {
  const stores = createAppStores(adapters);
  const { startupStore, captureStore, batchStore } = stores;
  await startupStore.getState().start();

  return {
    ...stores,
    async scanDocument(photos, title) {
      const documentId = adapters.createId();
      // The queue deletes temporary files whenever it becomes idle.
      await captureStore.getState().waitUntilIdle();
      const uris = await Promise.all(photos.map(adapters.writeTemporaryPhoto));
      await captureStore.getState().enqueuePhotos(uris, { kind: 'appendPage', documentId });
      await captureStore.getState().waitUntilIdle();

      const [failure] = Object.values(captureStore.getState().failures);
      if (failure) {
        await captureStore.getState().discardFailedJobs();
        throw new Error(`the capture job failed with '${failure}'`);
      }
      if (title) await batchStore.getState().renameDocument(documentId, title);
    },
  };
}
