import { Platform } from 'react-native';

import { clearMockDisk, createMockFile } from '../../../test/support/nativeMocks';
import { fileSystem } from './fileSystem';
import { photoSources } from './photoSources';

jest.mock('expo-image', () => ({}));
// The media library permission functions are absent, so a call to one fails these tests.
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const picker = jest.requireMock<Record<string, jest.Mock>>('expo-image-picker');

const URIS = ['file:///cache/b.heic', 'file:///cache/a.png'];
const PICKED_RESULT = { canceled: false, assets: URIS.map((uri) => ({ uri })) };
const CANCELLED_RESULT = { canceled: true, assets: null };

describe.each([
  ['hasCameraPermission', picker.getCameraPermissionsAsync],
  ['requestCameraPermission', picker.requestCameraPermissionsAsync],
] as const)('%s', (method, libraryFunction) => {
  test.each([true, false])('resolves with granted = %s', async (granted) => {
    libraryFunction.mockResolvedValue({ granted });

    expect(await photoSources[method]()).toBe(granted);
  });

  test('resolves with false when the library rejects', async () => {
    libraryFunction.mockRejectedValue(new Error('Permissions module not found'));

    expect(await photoSources[method]()).toBe(false);
  });
});

describe.each([
  ['launchCamera', picker.launchCameraAsync],
  ['launchPhotoPicker', picker.launchImageLibraryAsync],
] as const)('%s', (method, libraryFunction) => {
  test('returns the URIs in order', async () => {
    libraryFunction.mockResolvedValue(PICKED_RESULT);

    expect(await photoSources[method](10)).toEqual({ status: 'captured', uris: URIS });
  });

  test('reports a cancellation', async () => {
    libraryFunction.mockResolvedValue(CANCELLED_RESULT);

    expect(await photoSources[method](10)).toEqual({ status: 'cancelled' });
  });

  test('reports a rejection as unavailable', async () => {
    libraryFunction.mockRejectedValue(new Error('Failed to resolve activity'));

    expect(await photoSources[method](10)).toEqual({ status: 'unavailable' });
  });

  test('requests images at full quality', async () => {
    await photoSources[method](10);

    expect(libraryFunction.mock.lastCall[0]).toMatchObject({ mediaTypes: ['images'], quality: 1 });
  });
});

describe('the photo picker selection', () => {
  test('is ordered and limited to maxCount', async () => {
    await photoSources.launchPhotoPicker(7);

    expect(picker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: 7,
    });
  });

  test("stays within the system picker's own limit", async () => {
    await photoSources.launchPhotoPicker(2000);

    expect(picker.launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(
      Platform.select({ android: 100, ios: 2000 }),
    );
  });
});

test('reports the scanner as unavailable when its native module is not linked', async () => {
  expect(await photoSources.launchScanner(10)).toEqual({ status: 'unavailable' });
});

describe('takePendingPhotoUris', () => {
  test.each([
    ['photos', PICKED_RESULT, URIS],
    ['no result', null, []],
    ['a cancellation', CANCELLED_RESULT, []],
    ['an error result', { code: 'ERR_FAILED', message: 'Failed' }, []],
  ])('maps %s', async (_description, result, expectedUris) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await photoSources.takePendingPhotoUris()).toEqual(expectedUris);
  });

  test('returns no URIs when the library rejects', async () => {
    picker.getPendingResultAsync.mockRejectedValue(new Error('Failed to read a file'));

    expect(await photoSources.takePendingPhotoUris()).toEqual([]);
  });
});

describe('after Android destroyed the app during a stack scan', () => {
  const pageUris = ['9.jpg', '10.jpg'].map(
    (name) => `file:///mock/cache/mlkit_docscan_ui_client/${name}`,
  );

  beforeEach(() => {
    picker.getPendingResultAsync.mockResolvedValue(null);
    pageUris.forEach((uri) => createMockFile(uri));
  });

  afterEach(clearMockDisk);

  test('returns the pages in the order that the scanner wrote them', async () => {
    expect(await photoSources.takePendingPhotoUris()).toEqual(pageUris);
  });

  test('omits a page that has been imported', async () => {
    await fileSystem.importFile(pageUris[0], 'queue/photo');

    expect(await photoSources.takePendingPhotoUris()).toEqual([pageUris[1]]);
  });
});

describe('with files that an earlier launch left', () => {
  beforeEach(() => picker.getPendingResultAsync.mockResolvedValue(null));

  afterEach(clearMockDisk);

  test.each([
    'file:///mock/cache/ImagePicker/photo.jpg',
    'file:///mock/document/DOCUMENT_SCAN_0.jpg',
  ])('returns %s', async (uri) => {
    createMockFile(uri);

    expect(await photoSources.takePendingPhotoUris()).toEqual([uri]);
  });

  test('omits the empty file of a cancelled camera', async () => {
    createMockFile('file:///mock/cache/ImagePicker/camera.jpg', '');

    expect(await photoSources.takePendingPhotoUris()).toEqual([]);
  });

  test("returns a pending result once, without the camera's own copy", async () => {
    createMockFile('file:///mock/cache/ImagePicker/camera.jpg');
    const { uri } = createMockFile('file:///mock/cache/ImagePicker/result.jpg');
    picker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });

    expect(await photoSources.takePendingPhotoUris()).toEqual([uri]);
  });
});
