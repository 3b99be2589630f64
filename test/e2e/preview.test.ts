import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { unzipSync, type Unzipped } from 'fflate';
import type { Browser, Page } from 'playwright-core';

import { findFreePort } from '../../dev/node/findFreePort';
import { launchChromium } from '../../dev/node/launchChromium';
import { extractPdfText } from '../support/pdfTools';
import { type NpmScript, startNpmScript } from './npmScript';

// On a cold cache, the first request bundles the app while other Jest workers use the same cores.
const BUNDLE_TIMEOUT_MS = 900_000;
const STEP_TIMEOUT_MS = 180_000;
jest.setTimeout(BUNDLE_TIMEOUT_MS + 2 * STEP_TIMEOUT_MS);

let dataDirectory: string;
let preview: NpmScript;
let browser: Browser;

beforeAll(async () => {
  dataDirectory = fs.mkdtempSync(path.join(tmpdir(), 'preview-'));
  preview = startNpmScript('dev', [
    '--data',
    dataDirectory,
    '--port',
    String(await findFreePort()),
  ]);
  browser = await launchChromium();
});

afterAll(async () => {
  await preview.stop('processGroup', 'SIGINT');
  fs.rmSync(dataDirectory, { recursive: true });
  await browser.close();
});

async function openApp(): Promise<Page> {
  const addressLine = await preview.waitForLine(/^PageFerry preview: /);
  const page = await browser.newPage({
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await page.goto(addressLine.slice(addressLine.indexOf('http')), { timeout: BUNDLE_TIMEOUT_MS });
  return page;
}

async function downloadZip(address: string): Promise<Unzipped> {
  const page = await browser.newPage();
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await page.goto(address);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download all (zip)' }).click(),
  ]);
  return unzipSync(fs.readFileSync(await download.path()));
}

test('three photos become searchable PDFs that a second page downloads, and Clear removes them', async () => {
  const app = await openApp();
  const getButton = (name: string) => app.getByRole('button', { name, exact: true });

  for (const [index, sampleLabel] of ['Invoice', 'Receipt', 'Letter'].entries()) {
    await getButton('Take a photo').click();
    await getButton(sampleLabel).click();
    await app.getByRole('button', { name: `Share ${index + 1} document` }).waitFor();
  }

  await getButton('Batch').click();
  await app.getByPlaceholder('Search titles and text').fill('marmalade');
  await app.getByText('1 of 3 documents').waitFor();
  await getButton('Back').click();

  await getButton('Share 3 documents').click();
  const zip = await downloadZip(await app.getByText(/^http:\/\/127\.0\.0\.1:\d+$/).innerText());
  expect(Object.keys(zip)).toEqual(['Scan 1.pdf', 'Scan 2.pdf', 'Scan 3.pdf']);
  expect(extractPdfText(zip['Scan 2.pdf']!)).toContain('Marmalade');

  await getButton('Clear').click();
  await getButton('Share 0 documents').waitFor();
});
