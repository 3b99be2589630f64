import { screen } from 'expo-router/testing-library';

import { openApp, pressButtons, renderApp, runAndSettle } from '../../../test/support/renderApp';
import { startTestApp } from '../../../test/support/testApp';

test('the permission explanation closes when the user returns with permission granted', async () => {
  const { adapters } = await openApp();
  adapters.photoSources.requestCameraPermission.mockResolvedValueOnce(false);
  await pressButtons('Take a photo');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

  await runAndSettle(() => adapters.appLifecycle.setForeground(true));

  expect(screen.queryByText('Camera access is off')).toBeNull();
});

test.each([
  ['launchCamera', 'Take a photo', 'The camera could not be opened', 'Import', 'launchPhotoPicker'],
  [
    'launchScanner',
    'Scan a stack',
    'The stack scanner is not available',
    'Take a photo',
    'launchCamera',
  ],
  [
    'launchPhotoPicker',
    'Import',
    'Your photos could not be opened',
    'Take a photo',
    'launchCamera',
  ],
])(
  'when %s is unavailable, another source is offered',
  async (method, button, expectedTitle, alternativeButton, alternativeMethod) => {
    const { photoSources } = (await openApp()).adapters;
    photoSources[method].mockResolvedValue({ status: 'unavailable' });
    await pressButtons(button);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    await pressButtons(alternativeButton);

    expect(photoSources[alternativeMethod]).toHaveBeenCalledTimes(1);
  },
);

test('"Storage almost full" leads to Batch', async () => {
  const { adapters } = await openApp();
  adapters.fileSystem.disk.freeBytes = 49e6;
  await pressButtons('Take a photo');
  expect(screen.getByText('Storage almost full')).toBeOnTheScreen();

  await pressButtons('Open Batch');

  expect(screen).toHavePathname('/batch');
});

test('a full batch leads to Share', async () => {
  const app = await startTestApp();
  await app.simulateLongDocument(2000);
  await renderApp(app);
  await pressButtons('Take a photo');
  expect(screen.getByText(/A batch holds 2,000 pages/)).toBeOnTheScreen();

  await pressButtons('Share');

  expect(screen).toHavePathname('/share');
});

test('a full document offers a new one', async () => {
  const app = await startTestApp();
  await app.simulateLongDocument(100);
  await renderApp(app);
  app.adapters.photoSources.supplyPhotos('Page one hundred and one');

  await pressButtons('Add a page to Scan 1', 'New document');

  expect(app.getDocuments()[1].fullText).toBe('Page one hundred and one');
});
