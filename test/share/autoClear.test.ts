import { DEFAULT_CLIENT_IP } from '../fakes/fakeTransferServer';
import { advanceTime, OTHER_CLIENT, startServing, type ShareTestApp } from './shareTestApp';

const AUTO_CLEAR = { settings: { autoClearAfterTransfer: true } };

async function startCountdown() {
  const app = await startServing(AUTO_CLEAR);
  await app.requestZip();
  return app;
}

/** The real server is polled, so it can report a response as late as during its stop. */
function runDuringNextStop(app: ShareTestApp, action: () => unknown) {
  const { stop } = app.server;
  jest.spyOn(app.server, 'stop').mockImplementationOnce(async () => {
    await action();
    await stop();
  });
}

test('starts a 30-second countdown that names the client', async () => {
  expect((await startCountdown()).getShare().clearPrompt).toEqual({
    kind: 'countdown',
    clientIp: DEFAULT_CLIENT_IP,
    documentCount: 2,
    remainingSeconds: 30,
  });
});

test('serves every document until the countdown ends', async () => {
  const app = await startCountdown();

  await advanceTime(29_999);

  expect(app.getShare()).toMatchObject({ fileCount: 2, clearPrompt: { remainingSeconds: 1 } });
  expect(app.server.getAddress()).not.toBeNull();
});

test('clears when the countdown ends', async () => {
  const app = await startCountdown();

  await advanceTime(30_000);

  expect(app.getDocuments()).toEqual([]);
});

test('clears at Stop', async () => {
  const app = await startCountdown();

  await app.getShare().stopSharing();

  expect(app.getDocuments()).toEqual([]);
});

test.each<[string, (app: ShareTestApp) => unknown]>([
  ['Keep', (app) => app.getShare().keepTransferred()],
  ['a new zip download', (app) => app.server.startDownload('/all.zip')],
  ['a download by another client', (app) => app.server.startDownload('/all.zip', OTHER_CLIENT)],
  ['a PDF download', (app) => app.server.sendRequest(`/doc/${app.getDocuments()[0].id}.pdf`)],
  ['a lost network', (app) => app.setWifiAddress(null)],
  ['a changed address', (app) => app.setWifiAddress('10.0.0.7')],
  ['backgrounding', (app) => app.setForeground(false).then(() => app.setForeground(true))],
  ['a server crash', (app) => app.crashServer()],
])('is cancelled by %s', async (_cause, cancelCountdown) => {
  const app = await startCountdown();
  await advanceTime(29_000);

  await cancelCountdown(app);

  expect(app.getShare().clearPrompt).toBeNull();
  await advanceTime(60_000);
  await app.getShare().stopSharing();
  expect(app.getDocuments()).toHaveLength(2);
});

test('is cancelled by a download that is reported only during Stop', async () => {
  const app = await startCountdown();
  runDuringNextStop(app, () => app.server.startDownload('/all.zip'));

  await app.getShare().stopSharing();

  expect(app.getDocuments()).toHaveLength(2);
});

test('continues when the page is opened', async () => {
  const app = await startCountdown();

  await app.server.sendRequest('/');

  expect(app.getShare().clearPrompt?.kind).toBe('countdown');
});

test('starts again from 30 after the next complete download', async () => {
  const app = await startCountdown();
  await advanceTime(20_000);

  await app.requestZip();

  expect(app.getShare().clearPrompt).toMatchObject({ remainingSeconds: 30 });
});

test('asks instead when the download completes as the app enters the background', async () => {
  const app = await startServing(AUTO_CLEAR);
  runDuringNextStop(app, (await app.server.startDownload('/all.zip')).finish);

  await app.setForeground(false);

  expect(app.getShare().clearPrompt?.kind).toBe('confirm');
});
