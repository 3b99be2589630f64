import { screen } from 'expo-router/testing-library';
import { unzipSync } from 'fflate';

import packageJson from '../../package.json';
import { extractPdfText } from '../support/pdfTools';
import {
  enterText,
  expectBadgeCount,
  openApp,
  pressButtons,
  runAndSettle,
  sendRequest,
} from '../support/renderApp';
import { listContentFiles } from '../support/storageAssertions';

const THREE_DOCUMENTS = ['Invoice for paper', 'Letter from the bank', 'Receipt from the bakery'];

async function downloadZip(app) {
  return unzipSync((await sendRequest(app, '/all.zip')).body);
}

test('check 1: a fresh install shows 0 and "No scans yet"', async () => {
  await openApp();
  expectBadgeCount(0);

  await pressButtons('Batch');

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});

test('check 2: a denied camera permission is explained, with a button to the system settings', async () => {
  const { adapters } = await openApp();
  adapters.photoSources.requestCameraPermission.mockResolvedValue(false);

  await pressButtons('Take a photo', 'Open settings');

  expect(screen.getByText(/needs the camera to photograph your documents/)).toBeOnTheScreen();
  expect(adapters.systemUi.openAppSettings).toHaveBeenCalledTimes(1);
});

test('check 3: a photographed page becomes the searchable PDF "Scan 1"', async () => {
  const app = await openApp();
  app.adapters.photoSources.supplyPhotos('Invoice for paper');

  await pressButtons('Take a photo');

  expectBadgeCount(1);
  const [document] = app.getDocuments();
  expect(document).toMatchObject({ title: 'Scan 1', ocrStatus: 'done' });
  expect(await app.adapters.fileSystem.readText(document.pdfPath)).toMatch(/^%PDF-/);
});

test('check 4: searching "invoice" lists the document with the word highlighted', async () => {
  await openApp('/batch', ['Invoice for paper']);

  await enterText('Search titles and text', 'invoice');

  expect(screen.getByText('Scan 1')).toBeOnTheScreen();
  expect(screen.getByText('Invoice')).toHaveStyle({ backgroundColor: '#FDE68A' });
});

test('check 5: an independent PDF engine finds a word in the transferred PDF', async () => {
  const app = await openApp('/share', ['Invoice for paper']);

  const files = await downloadZip(app);

  expect(extractPdfText(files['Scan 1.pdf'])).toContain('Invoice');
});

test('check 6: the address behind the badge lists 3 PDFs, and its zip holds them', async () => {
  const app = await openApp('/', THREE_DOCUMENTS);

  await pressButtons('Share 3 documents');

  expect(screen.getByText('http://192.168.1.23:8080')).toBeOnTheScreen();
  expect(app.adapters.transferServer.getAddress()).toEqual({ ip: '192.168.1.23', port: 8080 });
  const html = Buffer.from((await sendRequest(app, '/')).body).toString();
  expect(html.match(/href="\/doc\/[\w-]+\.pdf"/g)).toHaveLength(3);
  expect(html).toMatch(/href="\/all\.zip"[^]*Download all \(zip\)/);
  expect(Object.keys(await downloadZip(app))).toEqual(['Scan 1.pdf', 'Scan 2.pdf', 'Scan 3.pdf']);
});

test('check 7: on cellular data, Share asks for Wi-Fi and no server runs', async () => {
  const { adapters } = await openApp('/', THREE_DOCUMENTS);
  adapters.network.setWifiAddress(null);

  await pressButtons('Share 3 documents');

  expect(screen.getByText('Connect to a Wi-Fi network to share')).toBeOnTheScreen();
  expect(adapters.transferServer.getAddress()).toBeNull();
});

test('check 8: a cancelled download is logged as aborted, and the documents remain', async () => {
  const app = await openApp('/share', THREE_DOCUMENTS);

  await runAndSettle(async () => {
    const download = await app.adapters.transferServer.startDownload('/all.zip');
    download.advance(1000);
    download.abort();
  });

  expect(screen.getByText('Download aborted')).toBeOnTheScreen();
  expect(app.getDocuments()).toHaveLength(3);
});

test('check 9: Clear after a complete download shows 0 and removes the files', async () => {
  const app = await openApp('/', THREE_DOCUMENTS);
  await pressButtons('Share 3 documents');
  await downloadZip(app);

  await pressButtons('Clear');

  expectBadgeCount(0);
  expect(listContentFiles(app)).toEqual([]);
});

test('check 10: a capture keeps the photo in private storage only, with no media access', async () => {
  const app = await openApp('/', THREE_DOCUMENTS.slice(0, 2));
  app.adapters.photoSources.supplyPhotos('Receipt from the bakery');

  await pressButtons('Take a photo');

  // The fake file system rejects any write outside the private directory.
  expectBadgeCount(3);
  expect(app.adapters.fileSystem.disk.temporaryFiles.size).toBe(0);
  expect(packageJson.dependencies).not.toHaveProperty('expo-media-library');
});

test('check 11: /other returns 404', async () => {
  const app = await openApp('/share', THREE_DOCUMENTS);

  expect((await sendRequest(app, '/other')).status).toBe(404);
});

test('check 12: two documents titled "Receipt" get distinct names in the zip', async () => {
  const app = await openApp('/', THREE_DOCUMENTS.slice(0, 2));
  for (const title of ['Scan 1', 'Scan 2']) {
    await pressButtons(`Actions for ${title}`, 'Rename');
    await enterText('Title', 'Receipt');
    await pressButtons('Save');
  }

  await pressButtons('Share 2 documents');

  expect(Object.keys(await downloadZip(app))).toEqual(['Receipt.pdf', 'Receipt (2).pdf']);
});
