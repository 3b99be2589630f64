import { createZipFixture } from '../../../test/share/zipFixtures';
import { estimateZipBytes } from './zipEntry';

const LARGE_PDF_BYTES = 2_000_000;

describe('writeZip', () => {
  test('writes as many bytes as estimateZipBytes predicts', async () => {
    const { entries, buildZip } = createZipFixture({ 'a.pdf': 65_535, '請求書.pdf': 300_000 });

    expect((await buildZip()).length).toBe(estimateZipBytes(entries));
  });

  test('writes a large PDF in small steps and reports each', async () => {
    const onProgress = jest.fn();

    const zip = await createZipFixture({ 'a.pdf': LARGE_PDF_BYTES }).buildZip({ onProgress });

    const offsets: number[] = onProgress.mock.calls.flat();
    const stepSizes = offsets.map((offset, index) => offset - (offsets[index - 1] ?? 0));
    expect(Math.max(...stepSizes)).toBeLessThan(300_000);
    expect(offsets.at(-1)).toBe(zip.length);
  });

  test('stops within a PDF when the signal aborts', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    const { buildZip } = createZipFixture({ 'a.pdf': LARGE_PDF_BYTES });

    await expect(buildZip({ signal: controller.signal, onProgress })).rejects.toThrow('aborted');
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  test.each([99, 101])(
    'rejects a PDF of %i bytes that was recorded with 100',
    async (byteCount) => {
      const { fileSystem, entries, buildZip } = createZipFixture({ 'a.pdf': 100 });
      await fileSystem.writeFile(entries[0].sourcePath, new Uint8Array(byteCount));

      await expect(buildZip()).rejects.toThrow(`must have 100 bytes, read ${byteCount}`);
    },
  );

  test('closes both files when a write fails', async () => {
    const { fileSystem, buildZip } = createZipFixture({ 'a.pdf': 100 });
    const close = jest.fn();
    const write = () => Promise.reject(new Error('ENOSPC'));
    const read = async () => new Uint8Array(100);
    jest.spyOn(fileSystem, 'openWriter').mockResolvedValue({ write, close });
    jest.spyOn(fileSystem, 'openReader').mockResolvedValue({ read, close });

    await expect(buildZip()).rejects.toThrow('ENOSPC');
    expect(close).toHaveBeenCalledTimes(2);
  });
});
