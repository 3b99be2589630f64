import type { HttpResponse } from '../support/httpTypes';
import { createFixture, type Fixture } from './fixture';
import { IMPLEMENTATION_NAMES } from './implementations';
import {
  DOCUMENT_ID,
  DOCUMENT_URL,
  INDEX_PAGE,
  NOT_FOUND_PAGE,
  PAGE_IMAGE_PATH,
  PDF_CONTENT,
  PDF_PATH,
} from './site';

const ZIP_CONTENT = 'PK zip';
const HTML_TYPE = 'text/html; charset=utf-8';
const DELETED_PDF = { id: 'deleted', path: 'documents/deleted.pdf', downloadName: 'Deleted.pdf' };

/** Download name, expected `filename`, expected `filename*`. */
const DOWNLOAD_NAMES = [
  ['<script>.pdf', '<script>.pdf', '%3Cscript%3E.pdf'],
  ['"; x=".pdf', '__ x=_.pdf', '%22%3B%20x%3D%22.pdf'],
  ['a\\', 'a_', 'a%5C'],
  ['a\r\nX: y.pdf', 'a__X: y.pdf', 'a%0D%0AX%3A%20y.pdf'],
  ['\\") } #.pdf', '__) } #.pdf', '%5C%22%29%20%7D%20%23.pdf'],
  ['" + var.PID + "', '_ + var.PID + _', '%22%20%2B%20var.PID%20%2B%20%22'],
  ['Café 日😀.pdf', 'Cafe __.pdf', 'Caf%C3%A9%20%E6%97%A5%F0%9F%98%80.pdf'],
] as const;

const NAMED_PDFS = DOWNLOAD_NAMES.map(([downloadName, asciiName, encodedName], index) => ({
  id: `named-${index}`,
  path: PDF_PATH,
  downloadName,
  expectedHeader: `attachment; filename="${asciiName}"; filename*=UTF-8''${encodedName}`,
}));

function decodeBody({ body }: HttpResponse): string {
  return Buffer.from(body).toString();
}

function expectNotFoundPage(response: HttpResponse): void {
  expect(response).toMatchObject({ status: 404, headers: { 'content-type': HTML_TYPE } });
  expect(response.headers['content-disposition']).toBeUndefined();
  expect(decodeBody(response)).toBe(NOT_FOUND_PAGE);
}

describe.each(IMPLEMENTATION_NAMES)('%s routes', (name) => {
  let fixture: Fixture;

  beforeAll(async () => {
    fixture = await createFixture(name, Buffer.from(ZIP_CONTENT));
    const documents = [...fixture.site.documents, ...NAMED_PDFS, DELETED_PDF];
    await fixture.fileSystem.writeFile(DELETED_PDF.path, PDF_CONTENT);
    await fixture.startServer({ site: { ...fixture.site, documents } });
  });

  afterAll(() => fixture.dispose());

  describe.each([
    ['/', HTML_TYPE, INDEX_PAGE],
    ['/all.zip', 'application/zip', ZIP_CONTENT],
    [DOCUMENT_URL, 'application/pdf', PDF_CONTENT],
  ])('%s', (urlPath, expectedType, expectedBody) => {
    test.each(['', '?', '?from=qr&next=/../%00'])(
      'serves its file with query %j',
      async (query) => {
        const response = await fixture.sendRequest(urlPath + query);

        expect(response.status).toBe(200);
        expect(decodeBody(response)).toBe(expectedBody);
      },
    );

    test.each(['GET', 'HEAD'])('declares its type and length to %s', async (method) => {
      const { headers } = await fixture.sendRequest(urlPath, { method });

      expect(headers).toMatchObject({
        'content-type': expectedType,
        'content-length': String(Buffer.byteLength(expectedBody)),
      });
    });

    test.each(['example.test:PORT', 'localhost:PORT', '127.0.0.1', '127.0.0.1.example.test:PORT'])(
      'gives 404 for Host %s',
      async (hostTemplate) => {
        const headers = { Host: hostTemplate.replace('PORT', String(fixture.port)) };

        expectNotFoundPage(await fixture.sendRequest(urlPath, { headers }));
      },
    );

    test.each(['POST', 'PUT', 'DELETE', 'OPTIONS'])('gives 404 for %s', async (method) => {
      expectNotFoundPage(await fixture.sendRequest(urlPath, { method }));
    });
  });

  test.each([
    '/other',
    '/other?/all.zip',
    '/index.html',
    '/not-found',
    '/not-found.html',
    '/404.html',
    '/favicon.ico',
    '/batch.zip',
    '/ALL.ZIP',
    '/all.zip/',
    '/all.zip/x',
    '/all.zipx',
    '/all.zip%00',
    '//all.zip',
    '/doc',
    '/doc/',
    '/doc/unknown.pdf',
    `/doc/${DOCUMENT_ID}`,
    `${DOCUMENT_URL}/x`,
    '/doc/../all.zip',
    '/doc/%2e%2e/all.zip',
    '/%2e%2e/',
    '/%2e%2e/transfer.log',
    '/..%2f..%2findex.html',
    '/%252e%252e/transfer.log',
    '/..%5ctransfer.log',
    `${DOCUMENT_URL}/../page-1.jpg`,
    `/${PAGE_IMAGE_PATH}`,
    `/${PDF_PATH}`,
    '/transfer.log',
    '/lighttpd/transfer.log',
  ])('gives 404 for %s', async (target) => {
    expectNotFoundPage(await fixture.sendRequest(target));
  });

  test('gives 404 for a PDF that was deleted after it was served', async () => {
    const urlPath = `/doc/${DELETED_PDF.id}.pdf`;
    expect(await fixture.sendRequest(urlPath)).toMatchObject({ status: 200 });

    await fixture.fileSystem.deletePath(DELETED_PDF.path);

    expectNotFoundPage(await fixture.sendRequest(urlPath));
  });

  test.each(['/', '/all.zip', DOCUMENT_URL, '/other'])(
    'forbids caching and sniffing of %s',
    async (target) => {
      const { headers } = await fixture.sendRequest(target);

      expect(headers).toMatchObject({
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
      });
    },
  );

  test.each(['/', '/other'])('lets %s load only inline styles and data: images', async (target) => {
    const { headers } = await fixture.sendRequest(target);

    expect(headers['content-security-policy']).toBe(
      "default-src 'none'; style-src 'unsafe-inline'; img-src data:; " +
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
    );
  });

  test('does not send the page as an attachment', async () => {
    const { headers } = await fixture.sendRequest('/');

    expect(headers['content-disposition']).toBeUndefined();
  });

  test.each([
    ['/all.zip', 'documents-2026-03-14.zip'],
    [DOCUMENT_URL, 'Receipt.pdf'],
  ])('sends %s as an attachment named %s', async (target, fileName) => {
    const { headers } = await fixture.sendRequest(target);

    expect(headers['content-disposition']).toBe(
      `attachment; filename="${fileName}"; filename*=UTF-8''${fileName}`,
    );
  });

  test.each(NAMED_PDFS)('keeps the name $downloadName as text', async ({ id, expectedHeader }) => {
    const { headers } = await fixture.sendRequest(`/doc/${id}.pdf`);

    expect(headers['content-disposition']).toBe(expectedHeader);
  });
});
