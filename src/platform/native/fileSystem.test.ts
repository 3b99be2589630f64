import { File, Paths, type FileHandle } from 'expo-file-system';
import { Image } from 'expo-image';

import { clearMockDisk, createMockFile } from '../../../test/support/nativeMocks';
import { fileSystem } from './fileSystem';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

const TEMPORARY_URIS = [
  'file:///mock/cache/ImagePicker/photo.jpeg',
  'file:///mock/cache/9B1DEB4D-3B7D-4BAD-9BDD-2B0D7B3DCB6D.heic',
  'file:///mock/cache/ImageManipulator/page.jpg',
  'file:///mock/cache/mlkit_docscan_ui_client/1234.jpg',
  'file:///mock/document/DOCUMENT_SCAN_0_20270105_093000.jpg',
];

afterEach(() => {
  jest.restoreAllMocks();
  clearMockDisk();
});

describe('paths', () => {
  test('resolves a percent-encoded URI inside the scan directory', () => {
    expect(fileSystem.resolveUri('a b/50%#.pdf')).toBe(
      'file:///mock/document/scans/a%20b/50%25%23.pdf',
    );
  });

  test('resolves an absolute path without a scheme or percent-encoding', () => {
    expect(fileSystem.resolveAbsolutePath('a b/50%#é.pdf')).toBe(
      '/mock/document/scans/a b/50%#é.pdf',
    );
  });
});

describe('writeFile', () => {
  test('creates the parent directories', async () => {
    await fileSystem.writeFile('a/b/text.json', 'Łódź');

    expect(await fileSystem.readText('a/b/text.json')).toBe('Łódź');
  });

  test('replaces a longer file', async () => {
    await fileSystem.writeFile('file', Uint8Array.of(1, 2, 3));
    await fileSystem.writeFile('file', Uint8Array.of(9));

    expect(await fileSystem.readBytes('file')).toEqual(Uint8Array.of(9));
  });

  test('rejects and closes the handle when the disk is full', async () => {
    const close = jest.fn();
    const writeBytes = () => {
      throw new Error('ENOSPC');
    };
    jest
      .spyOn(File.prototype, 'open')
      .mockReturnValue({ writeBytes, close } as unknown as FileHandle);

    await expect(fileSystem.writeFile('file', Uint8Array.of(1))).rejects.toThrow('ENOSPC');
    expect(close).toHaveBeenCalled();
  });
});

describe('readers and writers', () => {
  test.each(['readBytes', 'readText', 'openReader'] as const)(
    '%s rejects for a missing file',
    async (method) => {
      await expect(fileSystem[method]('missing')).rejects.toThrow();
    },
  );

  test('reads in chunks, then returns an empty array', async () => {
    await fileSystem.writeFile('file', Uint8Array.of(1, 2, 3));
    const reader = await fileSystem.openReader('file');

    const chunks = [await reader.read(2), await reader.read(2), await reader.read(2)];

    expect(chunks).toEqual([Uint8Array.of(1, 2), Uint8Array.of(3), Uint8Array.of()]);
  });

  test('reads bytes that are appended after the end was reached', async () => {
    const writer = await fileSystem.openWriter('logs/server.log');
    const reader = await fileSystem.openReader('logs/server.log');
    await reader.read(8);

    await writer.write(Uint8Array.of(7));

    expect(await reader.read(8)).toEqual(Uint8Array.of(7));
  });

  test('truncates an existing file when a writer opens', async () => {
    await fileSystem.writeFile('file', 'previous');

    await (await fileSystem.openWriter('file')).close();

    expect(await fileSystem.readText('file')).toBe('');
  });
});

describe('listDirectory', () => {
  test('returns the decoded names of files and directories', async () => {
    await fileSystem.writeFile('parent/a b.pdf', '');
    await fileSystem.writeFile('parent/child/c.pdf', '');

    expect((await fileSystem.listDirectory('parent')).sort()).toEqual(['a b.pdf', 'child']);
  });

  test('returns no names for a missing directory', async () => {
    expect(await fileSystem.listDirectory('missing')).toEqual([]);
  });
});

describe('deletePath', () => {
  test.each(['parent', 'parent/file'])('deletes %s', async (path) => {
    await fileSystem.writeFile('parent/file', 'text');

    await fileSystem.deletePath(path);

    expect(await fileSystem.listDirectory('parent')).toEqual([]);
  });

  test('ignores a missing path', async () => {
    await expect(fileSystem.deletePath('missing')).resolves.toBeUndefined();
  });
});

describe('importFile', () => {
  test.each(TEMPORARY_URIS)('moves the temporary file %s', async (uri) => {
    const source = createMockFile(uri, 'photo');

    await fileSystem.importFile(uri, 'queue/photo');

    expect(await fileSystem.readText('queue/photo')).toBe('photo');
    expect(source.exists).toBe(false);
  });

  test.each(['content://media/picker/0/42', 'file:///storage/emulated/0/DCIM/photo.jpg'])(
    'copies the original %s',
    async (uri) => {
      const source = createMockFile(uri, 'photo');

      await fileSystem.importFile(uri, 'queue/photo');

      expect(await fileSystem.readText('queue/photo')).toBe('photo');
      expect(source.exists).toBe(true);
    },
  );

  test('replaces an existing target', async () => {
    await fileSystem.writeFile('queue/photo', 'previous');

    await fileSystem.importFile(createMockFile(TEMPORARY_URIS[0], 'photo').uri, 'queue/photo');

    expect(await fileSystem.readText('queue/photo')).toBe('photo');
  });

  test('keeps the target when a completed move is repeated', async () => {
    const { uri } = createMockFile(TEMPORARY_URIS[0], 'photo');
    await fileSystem.importFile(uri, 'queue/photo');

    await fileSystem.importFile(uri, 'queue/photo');

    expect(await fileSystem.readText('queue/photo')).toBe('photo');
  });
});

describe('deleteTemporaryFiles', () => {
  test.each(TEMPORARY_URIS)('deletes %s', async (uri) => {
    const file = createMockFile(uri);

    await fileSystem.deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  });

  test.each([
    'file:///mock/document/scans/pages/page.jpg',
    'file:///mock/document/unknown.jpg',
    'file:///mock/cache/ExponentAsset-b4eb097d35f44ed943676fd56f6bdc51.ttf',
  ])('keeps %s', async (uri) => {
    const file = createMockFile(uri);

    await fileSystem.deleteTemporaryFiles();

    expect(file.exists).toBe(true);
  });

  test("clears expo-image's disk cache", async () => {
    jest.mocked(Image.clearDiskCache).mockClear();

    await fileSystem.deleteTemporaryFiles();

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });
});

test.each([500, 0, null])('reports free space of %s unchanged', async (freeBytes) => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeBytes as number);

  expect(await fileSystem.getFreeBytes()).toBe(freeBytes);
});
