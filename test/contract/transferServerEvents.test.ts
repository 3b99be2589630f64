import { LOOPBACK_IP } from '../support/httpClient';
import { createFixture, type Fixture } from './fixture';
import { IMPLEMENTATION_NAMES } from './implementations';
import { DOCUMENT_ID, DOCUMENT_URL, generateBytes, hashBytes, LARGE_FILE_BYTES } from './site';

const ZIP = generateBytes(LARGE_FILE_BYTES);

describe.each(IMPLEMENTATION_NAMES)('%s events', (name) => {
  let fixture: Fixture;

  beforeEach(async () => {
    fixture = await createFixture(name, ZIP);
    await fixture.startServer();
  });

  afterEach(() => fixture.dispose());

  test('a whole download has one start and one end', async () => {
    await fixture.sendRequest('/all.zip');
    await fixture.server.stop();

    const expectedFields = {
      clientIp: LOOPBACK_IP,
      route: { kind: 'zip' },
      fileBytes: ZIP.length,
      rangeStart: 0,
      contentLength: ZIP.length,
    };
    expect(fixture.getEvents('start')).toMatchObject([{ ...expectedFields, bytesWritten: 0 }]);
    expect(fixture.getEvents('end')).toMatchObject([
      { ...expectedFields, bytesWritten: ZIP.length },
    ]);
  });

  test('an event names the route, whatever the query', async () => {
    await fixture.sendRequest('/?/all.zip');
    await fixture.sendRequest(`${DOCUMENT_URL}?download`);

    expect(await fixture.waitForEvents('end', 2)).toMatchObject([
      { route: { kind: 'page' } },
      { route: { kind: 'document', documentId: DOCUMENT_ID } },
    ]);
  });

  test.each([
    ['bytes=0-0', 0, 1],
    ['bytes=1000-', 1000, ZIP.length - 1000],
    ['bytes=-22', ZIP.length - 22, 22],
  ])('%s is sent and reported as that range', async (range, rangeStart, contentLength) => {
    const { status, body } = await fixture.sendRequest('/all.zip', { headers: { Range: range } });

    expect(status).toBe(206);
    expect(hashBytes(body)).toBe(hashBytes(ZIP.subarray(rangeStart, rangeStart + contentLength)));
    expect(await fixture.waitForEvents('end')).toMatchObject([
      { fileBytes: ZIP.length, rangeStart, contentLength, bytesWritten: contentLength },
    ]);
  });

  // lighttpd answers with a multipart body. The others ignore the header, as RFC 9110 allows.
  test('a multi-range request is reported only if the whole file was sent', async () => {
    const { body } = await fixture.sendRequest('/all.zip', {
      headers: { Range: 'bytes=0-99,200-' },
    });
    await fixture.server.stop();

    const expectedEvents = ZIP.equals(body) ? [{ rangeStart: 0, bytesWritten: ZIP.length }] : [];
    expect(fixture.getEvents('end')).toMatchObject(expectedEvents);
  });

  test.each([
    ['HEAD', '/all.zip', { method: 'HEAD' }, 200],
    ['an unknown path', '/other', {}, 404],
    ['a range past the end', '/all.zip', { headers: { Range: `bytes=${ZIP.length}-` } }, 416],
  ])('%s has no events', async (_description, target, options, expectedStatus) => {
    const { status } = await fixture.sendRequest(target, options);
    await fixture.server.stop();

    expect(status).toBe(expectedStatus);
    expect(fixture.events).toEqual([]);
  });

  test('a 304 response has no events', async () => {
    const { headers } = await fixture.sendRequest('/all.zip', { method: 'HEAD' });

    const { status } = await fixture.sendRequest('/all.zip', {
      headers: { 'If-None-Match': String(headers.etag) },
    });
    await fixture.server.stop();

    expect(status).toBe(304);
    expect(fixture.events).toEqual([]);
  });

  test('a download in flight reports its progress', async () => {
    const download = await fixture.holdDownload('/all.zip');

    const [progress] = await fixture.waitForEvents('progress');
    download.abort();

    expect(progress?.bytesWritten).toBeGreaterThan(0);
    expect(progress?.bytesWritten).toBeLessThan(ZIP.length);
  });

  test('an aborted download ends short', async () => {
    const download = await fixture.holdDownload('/all.zip');

    download.abort();

    const [end] = await fixture.waitForEvents('end');
    expect(end?.bytesWritten).toBeLessThan(ZIP.length);
  });

  test('stop reports a short end for a download in flight before it resolves', async () => {
    const download = await fixture.holdDownload('/all.zip');

    await fixture.server.stop();
    const [end] = fixture.getEvents('end');
    download.abort();

    expect(end?.bytesWritten).toBeLessThan(ZIP.length);
  });

  test('connectionId pairs the start and end of overlapping downloads', async () => {
    const firstDownload = await fixture.holdDownload('/all.zip');
    await fixture.sendRequest('/all.zip');
    firstDownload.abort();

    const endIds = (await fixture.waitForEvents('end', 2)).map((event) => event.connectionId);
    const [firstId, secondId] = fixture.getEvents('start').map((event) => event.connectionId);
    expect(firstId).not.toBe(secondId);
    expect(endIds).toEqual([secondId, firstId]);
  });

  test('a restart does not repeat earlier events', async () => {
    await fixture.sendRequest('/');
    await fixture.server.stop();

    await fixture.startServer();
    await fixture.server.stop();

    expect(fixture.getEvents('end')).toHaveLength(1);
  });

  test('an unsubscribed listener receives nothing', async () => {
    const listener = jest.fn();
    const unsubscribe = fixture.server.onEvent(listener);

    unsubscribe();
    await fixture.sendRequest('/');
    await fixture.server.stop();

    expect(listener).not.toHaveBeenCalled();
  });
});
