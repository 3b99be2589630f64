import { AppState, Platform } from 'react-native';
import type { ScanDocumentResponse } from 'react-native-document-scanner-plugin';

import type { PhotoResult } from '../photoSources';

type ScannerModule = typeof import('react-native-document-scanner-plugin');

/** Applies to iOS, where a whole stack is on disk at this quality until the queue has shrunk it. */
const JPEG_QUALITY_PERCENT = 92;
const START_TIMEOUT_MS = 60_000;
const RESULT_TIMEOUT_MS = 5_000;

function scanPages(maxCount: number): Promise<ScanDocumentResponse> {
  // The module throws on load when it is not linked. A static import would crash the app at start.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { default: scanner }: ScannerModule = require('react-native-document-scanner-plugin');
  return scanner.scanDocument({
    maxNumDocuments: maxCount,
    croppedImageQuality: JPEG_QUALITY_PERCENT,
  });
}

/**
 * On Android the library leaves `scan` pending if the scanner's activity ends with an error. That
 * activity covers the app and delivers its result before the app resumes, so a scan that stays
 * pending while the app is in the foreground has failed.
 */
function withForegroundTimeout(scan: Promise<ScanDocumentResponse>): Promise<ScanDocumentResponse> {
  return new Promise((resolve, reject) => {
    let timer = setTimeout(handleTimeout, START_TIMEOUT_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      clearTimeout(timer);
      if (state === 'active') timer = setTimeout(handleTimeout, RESULT_TIMEOUT_MS);
    });

    function stopWatching(): void {
      clearTimeout(timer);
      subscription.remove();
    }

    function handleTimeout(): void {
      stopWatching();
      reject(new Error('scanDocument is still pending although the scanner is not open'));
    }

    scan.finally(stopWatching).then(resolve, reject);
  });
}

export async function launchScanner(maxCount: number): Promise<PhotoResult> {
  try {
    const scan = scanPages(maxCount);
    const { scannedImages } = await (Platform.OS === 'android'
      ? withForegroundTimeout(scan)
      : scan);
    if (!scannedImages?.length) return { status: 'cancelled' };
    return { status: 'captured', uris: scannedImages };
  } catch {
    return { status: 'unavailable' };
  }
}
