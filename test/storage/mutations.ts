import { startTestApp, type TestApp } from '../support/testApp';

/** Three documents: one of three pages, one whose OCR failed, and one of a single page. */
export async function startSeededApp(): Promise<TestApp> {
  const app = await startTestApp();
  await app.scanDocument('Lease first page', 'Lease second page', 'Lease third page');
  const recognizeText = jest.spyOn(app.adapters.textRecognizer, 'recognizeText');
  recognizeText.mockRejectedValue(new Error('Text recognition failed'));
  await app.scanDocument('Receipt from the bakery');
  recognizeText.mockRestore();
  await app.scanDocument('Invoice for paper');
  return app;
}

async function capturePhotos(app: TestApp, source, photos: string[], target?) {
  app.adapters.photoSources.supplyPhotos(...photos);
  await app.captureStore.getState().capturePhotos(source, target);
}

async function captureGroup(app: TestApp, source, grouping) {
  await capturePhotos(app, source, ['Stack first page', 'Stack second page']);
  await app.captureStore.getState().chooseGrouping(grouping);
}

interface Mutation {
  name: string;
  run: (app: TestApp, batch: ReturnType<TestApp['batchStore']['getState']>) => Promise<unknown>;
  /** The mutation whose result is also correct, if the photo was recovered without its job. */
  recoveredAs?: string;
  /** The answer to give if the question is asked again after a restart. */
  grouping?: 'onePdf' | 'pdfPerPage';
}

/** Every operation that changes what is stored, applied to the documents of `startSeededApp`. */
export const MUTATIONS: Mutation[] = [
  { name: 'capture', run: (app) => capturePhotos(app, 'camera', ['Letter from the bank']) },
  {
    name: 'add page',
    run: (app, { documents: [lease] }) =>
      capturePhotos(app, 'camera', ['Lease new page'], {
        kind: 'appendPage',
        documentId: lease.id,
      }),
  },
  {
    name: 'retake page',
    recoveredAs: 'add page',
    run: (app, { documents: [lease] }) =>
      capturePhotos(app, 'camera', ['Lease new page'], {
        kind: 'replacePage',
        documentId: lease.id,
        pageId: lease.pages[1].id,
      }),
  },
  {
    name: 'stack as one PDF',
    grouping: 'onePdf',
    run: (app) => captureGroup(app, 'scanner', 'onePdf'),
  },
  {
    name: 'import as a PDF per page',
    grouping: 'pdfPerPage',
    run: (app) => captureGroup(app, 'photoPicker', 'pdfPerPage'),
  },
  { name: 'retry OCR', run: (_, { documents, retryOcr }) => retryOcr(documents[1].id) },
  {
    name: 'recognise in a script',
    run: (_, { documents, recognizeInScript }) => recognizeInScript(documents[0].id, 'korean'),
  },
  {
    name: 'rename',
    run: (_, { documents, renameDocument }) => renameDocument(documents[0].id, 'Lease'),
  },
  {
    name: 'apply a suggested title',
    run: (_, { documents, applySuggestedTitle }) => applySuggestedTitle(documents[0].id, 'Lease'),
  },
  {
    name: 'rotate page',
    run: (_, { documents: [lease], rotatePage }) => rotatePage(lease.id, lease.pages[0].id),
  },
  {
    name: 'reorder pages',
    run: (_, { documents: [lease], reorderPages }) => reorderPages(lease.id, [lease.pages[2].id]),
  },
  {
    name: 'delete page',
    run: (_, { documents: [lease], deletePage }) => deletePage(lease.id, lease.pages[1].id),
  },
  {
    name: 'split',
    run: (_, { documents: [lease], splitDocument }) => splitDocument(lease.id, lease.pages[1].id),
  },
  { name: 'merge', run: (_, { batch, mergeDocuments }) => mergeDocuments(batch.documentIds) },
  {
    name: 'delete',
    run: (_, { documents, deleteDocuments }) => deleteDocuments([documents[0].id]),
  },
  {
    name: 'clear batch',
    run: (_, { batch, deleteDocuments }) => deleteDocuments(batch.documentIds),
  },
  {
    name: 'record a transfer',
    run: (_, { documents, recordTransfer }) => recordTransfer(documents),
  },
  {
    name: 'clear after a transfer',
    run: (_, { documents, deleteRevisions }) => deleteRevisions(documents.slice(1)),
  },
  {
    name: 'change a setting',
    run: (app) => app.settingsStore.getState().updateSettings({ port: 9000 }),
  },
];
