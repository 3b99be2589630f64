import { Platform } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';

import { mockAppState } from '../../../test/support/nativeMocks';
import { launchScanner } from './launchScanner';

jest.mock('react-native-document-scanner-plugin', () => ({
  __esModule: true,
  default: { scanDocument: jest.fn() },
}));

const HOUR_MS = 3_600_000;
const URIS = ['file:///cache/2.jpg', 'file:///cache/1.jpg'];
const SUCCESS_RESPONSE = { status: 'success', scannedImages: URIS };

const scanDocument = DocumentScanner.scanDocument as jest.Mock;
const emitAppState = mockAppState();

function respondAfter(delayMs: number): void {
  scanDocument.mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve(SUCCESS_RESPONSE), delayMs)),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
});

test.each([
  [SUCCESS_RESPONSE, { status: 'captured', uris: URIS }],
  [{ status: 'cancel' }, { status: 'cancelled' }],
  [{ status: 'success', scannedImages: [] }, { status: 'cancelled' }],
])('maps %j', async (response, expectedResult) => {
  scanDocument.mockResolvedValue(response);

  expect(await launchScanner(10)).toEqual(expectedResult);
});

test('passes maxCount as the page limit', async () => {
  scanDocument.mockResolvedValue(SUCCESS_RESPONSE);

  await launchScanner(37);

  expect(scanDocument.mock.lastCall[0].maxNumDocuments).toBe(37);
});

test('is unavailable when the scanner cannot start', async () => {
  scanDocument.mockRejectedValue(new Error('Document scanning is not supported on this device'));

  expect(await launchScanner(10)).toEqual({ status: 'unavailable' });
});

test('leaves no timer or listener after a scan', async () => {
  scanDocument.mockResolvedValue(SUCCESS_RESPONSE);
  await launchScanner(10);

  emitAppState('active');

  expect(jest.getTimerCount()).toBe(0);
});

test('waits through a long scan for a result that arrives just after the app resumes', async () => {
  respondAfter(HOUR_MS + 1000);
  const result = launchScanner(10);

  emitAppState('background');
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  emitAppState('active');
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ status: 'captured', uris: URIS });
});

// The iOS scanner is a view of the app itself, so there the app is active during a scan.
test.each([
  ['stays active', []],
  ['becomes active again', ['background', 'active']],
] as const)('times out only on Android when the app %s without a result', async (_, states) => {
  respondAfter(HOUR_MS);
  const result = launchScanner(10);

  states.forEach(emitAppState);
  await jest.runAllTimersAsync();

  expect((await result).status).toBe(Platform.select({ android: 'unavailable', ios: 'captured' }));
});
