import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { get } from 'node:http';
import path from 'node:path';

import sharp from 'sharp';

import { findFreePort } from '../../dev/node/findFreePort';
import { SAMPLES_DIRECTORY } from '../../dev/samples/readSample';
import { extractPdfText } from '../support/pdfTools';
import { type DevShareSession, type InputFiles, startDevShare } from './devShareSession';

const RECEIPT_JPEG = fs.readFileSync(path.join(SAMPLES_DIRECTORY, 'receipt.jpg'));
const BYTE_ORDER_MARK = '\ufeff';

function createRecording(text: string, frame = { left: 80, top: 80, width: 700, height: 60 }) {
  const element = { text, frame };
  const blocks = [{ ...element, lines: [{ ...element, elements: [element] }] }];
  return JSON.stringify({ text, blocks });
}

/** An image and a recording in which it reads `text`. */
function createInput(
  fileName: string,
  text = 'Text',
  image: Uint8Array = RECEIPT_JPEG,
): InputFiles {
  return { [fileName]: image, [`${path.parse(fileName).name}.ocr.json`]: createRecording(text) };
}

let session: DevShareSession;

describe('with three documents', () => {
  let port: number;
  beforeAll(async () => {
    port = await findFreePort();
    const titles = JSON.stringify({ 'a.jpg': 'Receipt', 'b.jpg': 'Receipt' });
    const files = { ...createInput('c.jpg'), ...createInput('b.jpg'), ...createInput('a.jpg') };
    session = await startDevShare({ ...files, 'titles.json': titles }, ['--port', String(port)]);
    await session.waitForUrl();
  });
  afterAll(() => session.dispose());

  test('the first line of output is the address', () => {
    expect(session.stdoutLines[0]).toBe(`{"type":"serving","url":"http://127.0.0.1:${port}"}`);
  });

  test('check 6: the page lists 3 PDFs and a zip link, and the zip holds 3 PDFs', async () => {
    const html = await (await fetch(await session.waitForUrl())).text();

    expect(html.match(/href="\/doc\/[^"]+\.pdf"/g)).toHaveLength(3);
    expect(html).toContain('href="/all.zip"');
    expect(Object.values(await session.downloadZip()).map(extractPdfText)).toEqual(
      Array(3).fill(expect.stringContaining('Text')),
    );
  });

  test('check 11: /other is not found', async () => {
    const response = await fetch(`${await session.waitForUrl()}/other`);

    expect(response.status).toBe(404);
  });

  test('check 12: equal titles become "Receipt.pdf" and "Receipt (2).pdf"', async () => {
    const fileNames = Object.keys(await session.downloadZip());

    expect(fileNames).toEqual(['Receipt.pdf', 'Receipt (2).pdf', 'c.pdf']);
  });

  test('a complete download is printed with the fields of a DownloadEvent', async () => {
    const response = await fetch(`${await session.waitForUrl()}/all.zip`);
    const { byteLength } = await response.arrayBuffer();

    expect(JSON.parse(await session.waitForLine(/"complete"/))).toEqual({
      type: 'download',
      clientIp: '127.0.0.1',
      file: 'zip',
      bytesSent: byteLength,
      totalBytes: byteLength,
      status: 'complete',
      at: expect.stringMatching(/^\d{4}-\d\d-\d\dT.*Z$/),
    });
  });

  test('every later line of output is a download event', async () => {
    await session.downloadZip();
    await session.waitForLine(/"complete"/);

    const types = session.stdoutLines.slice(1).map((line) => JSON.parse(line).type);
    expect(new Set(types)).toEqual(new Set(['download']));
  });
});

describe('with mixed input', () => {
  const TEXTS_BY_LANGUAGE = {
    Polish: 'Zażółć gęślą jaźń',
    Japanese: '請求書と領収書',
    Hindi: 'किराया समझौता',
  };
  let files: InputFiles;
  let zip: Record<string, Uint8Array>;

  beforeAll(async () => {
    const sidewaysImage = sharp(RECEIPT_JPEG).resize(5940, 4200).withMetadata({ orientation: 6 });
    const titles = { 'long.jpg': 'x'.repeat(81), 'untitled.jpg': ' ' };
    files = {
      ...createInput('Polish.jpg', TEXTS_BY_LANGUAGE.Polish),
      ...createInput('Japanese.jpg', TEXTS_BY_LANGUAGE.Japanese),
      ...createInput('Hindi.jpg', TEXTS_BY_LANGUAGE.Hindi),
      ...createInput('uppercase.JPEG'),
      ...createInput('png.png', 'Text', await sharp(RECEIPT_JPEG).png().toBuffer()),
      ...createInput('webp.webp', 'Text', await sharp(RECEIPT_JPEG).webp().toBuffer()),
      ...createInput('long.jpg'),
      ...createInput('untitled.jpg'),
      'sideways.jpg': await sidewaysImage.toBuffer(),
      'sideways.ocr.json':
        BYTE_ORDER_MARK +
        createRecording('Middle', { left: 2100, top: 2900, width: 1050, height: 200 }),
      'unrecorded.jpg': RECEIPT_JPEG,
      'broken.jpg': 'not an image',
      'notes.txt': 'not an image',
      'titles.json': BYTE_ORDER_MARK + JSON.stringify(titles),
    };
    session = await startDevShare(files);
    zip = await session.downloadZip();
  });
  afterAll(() => session.dispose());

  test.each(Object.entries(TEXTS_BY_LANGUAGE))(
    '%s text survives into the PDF',
    (language, text) => {
      expect(extractPdfText(zip[`${language}.pdf`]!)).toContain(text);
    },
  );

  test('an image without NAME.ocr.json is recognised by tesseract.js', () => {
    expect(extractPdfText(zip['unrecorded.pdf']!)).toContain('Marmalade');
  });

  test('recorded frames are scaled to the upright, resized image', () => {
    const layout = execFileSync('pdftotext', ['-bbox', '-', '-'], { input: zip['sideways.pdf'] });
    const readAttribute = (name: string) => Number(layout.toString().match(`${name}="(.*?)"`)?.[1]);

    expect(readAttribute('xMin') / readAttribute('page width')).toBeCloseTo(0.5);
    expect(readAttribute('xMax') / readAttribute('page width')).toBeCloseTo(0.75);
  });

  test.each([
    ['an upper-case extension is accepted', 'uppercase.pdf'],
    ['a PNG is accepted', 'png.pdf'],
    ['a WebP is accepted', 'webp.pdf'],
    ['a blank title falls back to the file name', 'untitled.pdf'],
    ['a long title is truncated to 80 characters', `${'x'.repeat(80)}.pdf`],
  ])('%s', (_rule, expectedFileName) => {
    expect(Object.keys(zip)).toContain(expectedFileName);
  });

  test('an unreadable image is reported on stderr and skipped', () => {
    expect(session.getStderr()).toContain('Skipped broken.jpg');
    expect(Object.keys(zip)).not.toContain('broken.pdf');
  });

  test('a file that is not an image is ignored', () => {
    expect(session.getStderr()).not.toContain('notes.txt');
    expect(Object.keys(zip)).not.toContain('notes.pdf');
  });

  test('the input files are untouched', () => {
    expect(fs.readdirSync(session.inputDirectory).sort()).toEqual(Object.keys(files).sort());
    for (const [name, content] of Object.entries(files)) {
      const bytes = fs.readFileSync(path.join(session.inputDirectory, name));
      expect(bytes.equals(Buffer.from(content))).toBe(true);
    }
  });
});

describe('with a session for each test', () => {
  afterEach(() => session.dispose());

  test('check 8: a cancelled download is logged as aborted, and all documents remain', async () => {
    // Noise does not compress, so the zip is larger than the kernel's socket buffers.
    const raw = { width: 1600, height: 2200, channels: 3 } as const;
    const noise = await sharp(randomBytes(1600 * 2200 * 3), { raw })
      .jpeg()
      .toBuffer();
    const inputs = Array.from({ length: 12 }, (_, index) =>
      createInput(`${index}.jpg`, 'Text', noise),
    );
    session = await startDevShare(Object.assign({}, ...inputs));

    get(`${await session.waitForUrl()}/all.zip`, (response) =>
      response.once('data', () => response.destroy()),
    );

    const download = JSON.parse(await session.waitForLine(/"aborted"|"complete"/));
    expect(download.status).toBe('aborted');
    expect(Object.keys(await session.downloadZip())).toHaveLength(12);
  });

  test.each(['processGroup', 'npm'] as const)(
    'SIGTERM to %s stops the server and deletes the data directory',
    async (target) => {
      session = await startDevShare(createInput('a.jpg'));
      const url = await session.waitForUrl();
      expect(session.listDataDirectories()).toHaveLength(1);

      await session.stop(target);

      await expect(fetch(url)).rejects.toThrow('fetch failed');
      expect(session.listDataDirectories()).toEqual([]);
    },
  );

  test.each<[string, InputFiles, string[], string]>([
    ['an empty directory', {}, [], 'Nothing to share'],
    ['a missing directory', {}, ['--input', 'missing'], '--input must be a directory'],
    ['a port below 1024', {}, ['--port', '80'], '--port must be between 1024 and 65535'],
    ['an unknown option', {}, ['--host'], "Unknown option '--host'"],
    ['a malformed titles.json', { 'titles.json': '{' }, [], 'titles.json is invalid'],
  ])('%s is refused', async (_case, files, options, expectedMessage) => {
    session = await startDevShare(files, options);

    expect(await session.waitForExit()).toBe(1);
    expect(session.getStderr()).toContain(expectedMessage);
    expect(session.stdoutLines).toEqual([]);
  });
});
