import { findFreePort } from '../../dev/node/findFreePort';
import { MAX_PAGES_PER_BATCH } from '../../src/model/limits';
import { LOOPBACK_IP } from '../support/httpClient';
import { createFixture, type Fixture } from './fixture';
import { IMPLEMENTATION_NAMES } from './implementations';
import { generateBytes, hashBytes, LARGE_FILE_BYTES, PDF_PATH, writeSite } from './site';
import { waitUntil } from './waitUntil';

const ZIP = generateBytes(LARGE_FILE_BYTES);
const RESUME_OFFSET = 1000;

let fixture: Fixture;

afterEach(() => fixture.dispose());

/** Resolves with the headers with which a browser would resume the download. */
async function interruptDownload(): Promise<Record<string, string>> {
  await fixture.startServer();
  const download = await fixture.holdDownload('/all.zip');
  download.abort();
  await fixture.server.stop();
  return { Range: `bytes=${RESUME_OFFSET}-`, 'If-Range': String(download.headers.etag) };
}

describe.each(IMPLEMENTATION_NAMES)('%s lifecycle', (name) => {
  beforeEach(async () => {
    fixture = await createFixture(name, ZIP);
  });

  test('binds only the given address', async () => {
    await fixture.startServer();

    expect(await fixture.isPortInUse(fixture.port, LOOPBACK_IP)).toBe(true);
    expect(await fixture.isPortInUse(fixture.port, '127.0.0.2')).toBe(false);
  });

  test('stop releases the port and can be repeated', async () => {
    await fixture.startServer();

    await fixture.server.stop();
    await fixture.server.stop();

    expect(await fixture.isPortInUse(fixture.port, LOOPBACK_IP)).toBe(false);
  });

  test('a second start rejects and leaves the server running', async () => {
    await fixture.startServer();

    await expect(fixture.startServer()).rejects.toThrow('already running');

    expect(await fixture.sendRequest('/')).toMatchObject({ status: 200 });
  });

  test('a busy port rejects without a crash event, and another port then opens', async () => {
    const busyPort = await findFreePort();
    const occupant = await fixture.occupyPort(busyPort);

    await expect(fixture.startServer({ port: busyPort })).rejects.toThrow(/in ?use/i);
    occupant?.close();
    await fixture.startServer();

    expect(await fixture.sendRequest('/')).toMatchObject({ status: 200 });
    expect(fixture.events).not.toContainEqual({ type: 'crash' });
  });

  test('consecutive downloads have identical bytes', async () => {
    await fixture.startServer();

    const first = await fixture.sendRequest('/all.zip');
    const second = await fixture.sendRequest('/all.zip');

    expect([first.body, second.body].map(hashBytes)).toEqual([ZIP, ZIP].map(hashBytes));
  });

  test('offers ranges with a strong ETag, which a browser needs to resume', async () => {
    await fixture.startServer();

    const { headers } = await fixture.sendRequest('/all.zip', { method: 'HEAD' });

    expect(headers).toMatchObject({ 'accept-ranges': 'bytes', etag: expect.stringMatching(/^"/) });
  });

  test('a download resumes after a restart with the same site', async () => {
    const headers = await interruptDownload();
    await fixture.startServer();

    const { status, body } = await fixture.sendRequest('/all.zip', { headers });

    expect(status).toBe(206);
    expect(hashBytes(body)).toBe(hashBytes(ZIP.subarray(RESUME_OFFSET)));
  });

  test('a stale If-Range gets the whole zip of the new snapshot', async () => {
    const headers = await interruptDownload();
    const newZip = generateBytes(ZIP.length, 'another batch of the same size');
    await fixture.startServer({
      site: await writeSite(fixture.fileSystem, newZip, 'share/second'),
    });

    const { status, body } = await fixture.sendRequest('/all.zip', { headers });

    expect(status).toBe(200);
    expect(hashBytes(body)).toBe(hashBytes(newZip));
  });

  test('a download in flight completes after its directory is deleted', async () => {
    await fixture.startServer();
    const download = await fixture.holdDownload('/all.zip');

    await fixture.fileSystem.deletePath(fixture.site.directoryPath);
    const { body } = await download.finish();

    expect(hashBytes(body)).toBe(hashBytes(ZIP));
    expect(await fixture.waitForEvents('end')).toMatchObject([{ bytesWritten: ZIP.length }]);
  });

  test(`serves the last of ${MAX_PAGES_PER_BATCH} documents`, async () => {
    const documents = Array.from({ length: MAX_PAGES_PER_BATCH }, (_, index) => ({
      id: `id-${index + 1}`,
      path: PDF_PATH,
      downloadName: `Scan ${index + 1}.pdf`,
    }));
    await fixture.startServer({ site: { ...fixture.site, documents } });

    const { status, headers } = await fixture.sendRequest(`/doc/id-${MAX_PAGES_PER_BATCH}.pdf`);

    expect(status).toBe(200);
    expect(headers['content-disposition']).toContain(`"Scan ${MAX_PAGES_PER_BATCH}.pdf"`);
  });
});

describe.each(['lighttpd', 'fake'] as const)('%s after a crash during a download', (name) => {
  beforeEach(async () => {
    fixture = await createFixture(name, ZIP);
    await fixture.startServer();
    const download = await fixture.holdDownload('/all.zip');
    fixture.crash?.();
    await waitUntil(() => fixture.events.some((event) => event.type === 'crash'));
    download.abort();
  });

  test('the download has a start and no end', () => {
    expect(fixture.getEvents('start')).toHaveLength(1);
    expect(fixture.getEvents('end')).toEqual([]);
  });

  test('stop resolves without a further event', async () => {
    const eventCount = fixture.events.length;

    await fixture.server.stop();

    expect(fixture.events).toHaveLength(eventCount);
  });

  test('start serves again on the same port', async () => {
    await fixture.startServer();

    expect(await fixture.sendRequest('/')).toMatchObject({ status: 200 });
  });
});
