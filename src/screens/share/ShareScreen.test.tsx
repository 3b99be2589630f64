import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  expectBadgeCount,
  openApp,
  pressButtons,
  runAndSettle,
  sendRequest,
} from '../../../test/support/renderApp';
import { suspendNextCall } from '../../../test/support/suspendNextCall';
import { AddressCard } from './AddressCard';

jest.mock('./AddressCard', () => ({
  AddressCard: jest.fn(jest.requireActual('./AddressCard').AddressCard),
}));

let app, server;

beforeEach(async () => {
  app = await openApp('/', ['Invoice for paper', 'Letter from the bank']);
  server = app.adapters.transferServer;
  await pressButtons('Share 2 documents');
});

function downloadPart(fraction, clientIp = '192.168.1.40') {
  return runAndSettle(async () => {
    const download = await server.startDownload('/all.zip', { clientIp });
    download.advance(Math.ceil(fraction * app.shareStore.getState().zipBytes));
  });
}

test.each([
  /^2 PDFs · \d+ KB$/,
  'Keep this screen open',
  'Anyone on this Wi-Fi can download now.',
  'Waiting for a browser…',
])('while waiting, it shows %s', (text) => {
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the QR code holds the address', () => {
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('http://192.168.1.23:8080');
});

test('the address can be copied', async () => {
  await pressButtons('Copy address');

  expect(app.adapters.clipboard.copyText).toHaveBeenCalledWith('http://192.168.1.23:8080');
});

test.each(['Stop', 'Back'])('%s stops the server and returns to Scan', async (button) => {
  await pressButtons(button);

  expect(screen).toHavePathname('/');
  expect(server.getAddress()).toBeNull();
});

test('connection help appears after 30 seconds without a request', async () => {
  await runAndSettle(undefined, 30_000);

  expect(screen.getByText('Page not opening?')).toBeOnTheScreen();
});

test('a photo that is not in the zip yet is shown as in progress', async () => {
  suspendNextCall(app.adapters.textRecognizer, 'recognizeText');

  await runAndSettle(() => app.capturePhoto('Receipt from the bakery'));

  expect(screen.getByText('Recognising text…')).toBeOnTheScreen();
});

describe('the log', () => {
  test('shows who opened the page', async () => {
    await sendRequest(app, '/');

    expect(screen.getByText('Page opened by 192.168.1.40')).toBeOnTheScreen();
  });

  test('has a progress row for each client', async () => {
    await downloadPart(0.45);
    await downloadPart(0.1, '192.168.1.57');

    expect(screen.getAllByRole('progressbar').map(({ props }) => props['aria-label'])).toEqual([
      'Download 10%',
      'Download 45%',
    ]);
  });

  test('announces progress in steps', async () => {
    await downloadPart(0.6);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Download 50%');
  });

  test('updates without re-rendering the address card', async () => {
    expect(AddressCard).toHaveBeenCalled();
    jest.mocked(AddressCard).mockClear();

    await downloadPart(0.45);

    expect(AddressCard).not.toHaveBeenCalled();
  });

  test('shows "Sharing paused" after a return from the background', async () => {
    await runAndSettle(() => app.adapters.appLifecycle.setForeground(false));
    await runAndSettle(() => app.adapters.appLifecycle.setForeground(true));

    expect(screen.getByText('Sharing paused')).toBeOnTheScreen();
    expect(screen.getByText('http://192.168.1.23:8080')).toBeOnTheScreen();
  });
});

describe('after a complete download', () => {
  beforeEach(() => sendRequest(app, '/all.zip'));

  test('the prompt asks whether to clear', () => {
    expect(screen.getByText('Transfer complete.')).toBeOnTheScreen();
    expect(screen.getByText('Clear these documents from the phone?')).toBeOnTheScreen();
  });

  test('Keep returns to the log and deletes nothing', async () => {
    await pressButtons('Keep');

    expect(screen.getByText('Download complete')).toBeOnTheScreen();
    expect(app.getDocuments()).toHaveLength(2);
  });

  test('a Clear that fails is reported', async () => {
    jest.spyOn(app.adapters.fileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButtons('Clear');

    expect(screen.getByText(/could not be cleared/)).toBeOnTheScreen();
  });
});

describe('with auto-clear', () => {
  beforeEach(async () => {
    await runAndSettle(() =>
      app.settingsStore.getState().updateSettings({ autoClearAfterTransfer: true }),
    );
    await sendRequest(app, '/all.zip');
  });

  test('the countdown names the client', () => {
    expect(screen.getByText('192.168.1.40 downloaded 2 documents')).toBeOnTheScreen();
    expect(screen.getByText(/in 30 seconds/)).toBeOnTheScreen();
  });

  test('the end of the countdown clears the batch', async () => {
    await runAndSettle(undefined, 30_000);

    expectBadgeCount(0);
  });

  test('Keep cancels the countdown', async () => {
    await pressButtons('Keep');
    await runAndSettle(undefined, 30_000);

    expect(app.getDocuments()).toHaveLength(2);
  });

  test('Stop finishes the clear', async () => {
    await pressButtons('Stop');

    expectBadgeCount(0);
  });
});
