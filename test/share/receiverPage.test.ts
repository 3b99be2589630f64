import type { Browser, Page } from 'playwright-core';

import { launchChromium } from '../../dev/node/launchChromium';
import { createI18n } from '../../src/i18n/createI18n';
import { renderIndexPage } from '../../src/services/share/receiver/indexPage';
import { renderNotFoundPage } from '../../src/services/share/receiver/notFoundPage';

const i18n = createI18n('en-GB');
const LONG_NAMES = [`${'W'.repeat(80)}.pdf`, `${'請求書'.repeat(26)}.pdf`, 'बिजली का बिल.pdf'];

let browser: Browser;
let page: Page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage({ viewport: { width: 320, height: 568 } });
});

afterAll(() => browser.close());

function renderFiles(fileNames: string[]): Promise<string> {
  const createdAt = new Date(2027, 0, 8, 9, 41);
  const documents = fileNames.map((fileName, index) => ({
    id: `id-${index}`,
    fileName,
    createdAt: createdAt.toISOString(),
    pages: new Array(index + 1),
    pdfBytes: 600_000,
  }));
  return renderIndexPage(i18n, { documents, createdAt, zipName: 'documents-2027-01-08.zip' });
}

const getLinkTarget = (name: string) =>
  page.getByRole('link', { name, exact: true }).getAttribute('href');

describe('the receiver page', () => {
  beforeEach(async () => page.setContent(await renderFiles(['Scan 1.pdf', 'Lease.pdf'])));

  test('shows the batch title, the file count and the total size', async () => {
    expect(await page.getByRole('banner').innerText()).toMatch(
      /Scans, 8 January 2027\s+2 PDFs · 1.2 MB/,
    );
  });

  test('links to the zip', async () => {
    expect(await getLinkTarget('Download all (zip)')).toBe('/all.zip');
  });

  test('links to a PDF by its name, page count and size', async () => {
    expect(await getLinkTarget('Lease.pdf 2 pages · 600 KB')).toBe('/doc/id-1.pdf');
  });

  test('lists the newest PDF first', async () => {
    expect(await page.locator('li .name').allTextContents()).toEqual(['Lease.pdf', 'Scan 1.pdf']);
  });
});

test.each(['<script>alert(1)</script>', '"; x="', "a\\b\n&amp; '", '$t(common.appName) {{count}}'])(
  'shows the name %j as text',
  async (fileName) => {
    await page.setContent(await renderFiles([fileName]));

    expect(await page.locator('li .name').textContent()).toBe(fileName);
  },
);

test('links from the 404 page to the receiver page', async () => {
  await page.setContent(renderNotFoundPage(i18n));

  expect(await getLinkTarget('See shared documents')).toBe('/');
});

describe.each([
  ['the receiver page', () => renderFiles(LONG_NAMES)],
  ['the 404 page', async () => renderNotFoundPage(i18n)],
])('%s', (_name, renderPage) => {
  beforeEach(async () => page.setContent(await renderPage()));

  test('declares its language', async () => {
    expect(await page.locator('html').getAttribute('lang')).toBe('en-GB');
  });

  test('has no script and loads no resource', async () => {
    expect(await page.content()).not.toMatch(/<script|\bsrc=|url\(|@import|href="(https?:|\/\/)/);
  });

  test.each(['100%', '200%'])('fits 320 px at a text size of %s', async (fontSize) => {
    await page.addStyleTag({ content: `html { font-size: ${fontSize}; }` });

    expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
  });

  test.each([
    ['light', 'rgb(248, 250, 252)'],
    ['dark', 'rgb(15, 23, 42)'],
  ] as const)('follows a %s system theme', async (colorScheme, expectedColor) => {
    await page.emulateMedia({ colorScheme });

    expect(await page.evaluate('getComputedStyle(document.body).backgroundColor')).toBe(
      expectedColor,
    );
  });
});
