import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createStore } from 'zustand/vanilla';

import { findFreePort } from '../../dev/node/findFreePort';
import { createNodeFileSystem } from '../../dev/node/nodeFileSystem';
import { createI18n } from '../../src/i18n/createI18n';
import type { ScanDocument } from '../../src/model/document';
import { createShareStore } from '../../src/store/shareStore';
import { IMPLEMENTATIONS } from '../contract/implementations';
import { waitUntil } from '../contract/waitUntil';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { LOOPBACK_IP } from '../support/httpClient';
import type { HttpRequestOptions } from '../support/httpTypes';
import { listZipNames } from './shareTestApp';

/** More than the kernel buffers, so that a client that does not read holds its response open. */
const LARGE_PDF_BYTES = 30_000_000;

/** The share store on the patched lighttpd, serving one large file in place of a scanned PDF. */
async function startSession() {
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'pageferry-share-'));
  const fileSystem = createNodeFileSystem(dataDirectory);
  const lighttpd = IMPLEMENTATIONS.lighttpd(fileSystem);
  const adapters = { ...createFakeAdapters(), fileSystem, transferServer: lighttpd.server };
  adapters.network.setWifiAddress(LOOPBACK_IP);
  const settings = { port: await findFreePort(), autoClearAfterTransfer: false };
  const batchStore = createStore(() => ({
    documents: [] as ScanDocument[],
    recordTransfer: async () => {},
    async deleteRevisions() {
      batchStore.setState({ documents: [] });
      await fileSystem.deletePath('documents');
    },
  }));
  const getShare = createShareStore({
    adapters,
    batchStore,
    settingsStore: createStore(() => ({ settings })),
    i18n: createI18n('en'),
  }).getState;

  async function addDocument(title: string, pdfBytes: number) {
    const id = randomUUID();
    const pdfPath = `documents/${id}.pdf`;
    await fileSystem.writeFile(pdfPath, Buffer.alloc(pdfBytes, id));
    const createdAt = new Date().toISOString();
    const record = { id, revisionId: id, title, createdAt, pages: [{}], pdfPath, pdfBytes };
    batchStore.setState(({ documents }) => ({ documents: [...documents, record as ScanDocument] }));
    return id;
  }

  const documentId = await addDocument('Large', LARGE_PDF_BYTES);
  getShare().startSharing();
  await waitUntil(() => getShare().state === 'serving');

  return {
    adapters,
    documentId,
    getShare,
    addDocument,
    /** Resolves once the store has logged the download. */
    async holdDownload(target: string, options?: HttpRequestOptions) {
      const { downloads, port } = getShare();
      const download = await lighttpd.holdDownload(port, target, options);
      await waitUntil(() => getShare().downloads !== downloads);
      return download;
    },
    async dispose() {
      await getShare().stopSharing();
      await fs.rm(dataDirectory, { recursive: true });
    },
  };
}

let session: Awaited<ReturnType<typeof startSession>>;

beforeEach(async () => {
  session = await startSession();
});

afterEach(() => session.dispose());

test('completes a download that resumes after a pause in the background', async () => {
  const { adapters, getShare, holdDownload } = session;
  const interruptedDownload = await holdDownload('/all.zip');
  adapters.appLifecycle.setForeground(false);
  adapters.appLifecycle.setForeground(true);
  await waitUntil(() => getShare().state === 'serving');
  interruptedDownload.abort();

  const headers = { range: 'bytes=1000-', 'if-range': interruptedDownload.headers.etag! };
  const { status } = await (await holdDownload('/all.zip', { headers })).finish();
  await waitUntil(() => getShare().clearPrompt !== null);

  expect(status).toBe(206);
});

test('switches to a rebuilt zip only after the download in flight', async () => {
  const { addDocument, getShare, holdDownload } = session;
  const { zipPath } = getShare();
  const download = await holdDownload('/all.zip');

  await addDocument('Small', 1000);
  const { body } = await download.finish();
  await waitUntil(() => getShare().zipPath !== zipPath);

  expect(listZipNames(body)).toEqual(['Large.pdf']);
});

test('finishes the download of a PDF that Clear deletes meanwhile', async () => {
  const { documentId, getShare, holdDownload } = session;
  await (await holdDownload('/all.zip')).finish();
  await waitUntil(() => getShare().clearPrompt !== null);
  const pdfDownload = await holdDownload(`/doc/${documentId}.pdf`);

  await getShare().clearTransferred();

  expect((await pdfDownload.finish()).body.length).toBe(LARGE_PDF_BYTES);
});
