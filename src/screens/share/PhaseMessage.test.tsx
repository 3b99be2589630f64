import { screen } from 'expo-router/testing-library';

import { enterText, openApp, pressButtons, runAndSettle } from '../../../test/support/renderApp';
import { suspendNextCall } from '../../../test/support/suspendNextCall';

test('an empty batch shows "Nothing to share" and starts no server', async () => {
  const { adapters } = await openApp();

  await pressButtons('Share 0 documents');

  expect(screen.getByText('Nothing to share')).toBeOnTheScreen();
  expect(adapters.transferServer.getAddress()).toBeNull();
});

test('a batch above 4 GB is refused', async () => {
  const app = await openApp('/', ['Invoice for paper']);
  const documents = [{ ...app.getDocuments()[0], pdfBytes: 5e9 }];
  await runAndSettle(() => app.batchStore.setState({ documents }));

  await pressButtons('Share 1 document');

  expect(screen.getByText('Too much for one zip')).toBeOnTheScreen();
});

describe('with a document', () => {
  let adapters;

  beforeEach(async () => {
    ({ adapters } = await openApp('/', ['Invoice for paper']));
  });

  const openShare = () => pressButtons('Share 1 document');

  test('the network check is shown', async () => {
    suspendNextCall(adapters.network, 'getWifiAddress');

    await openShare();

    expect(screen.getByText('Checking Wi-Fi…')).toBeOnTheScreen();
  });

  test('preparing the zip can be cancelled', async () => {
    const zipWrite = suspendNextCall(adapters.fileSystem, 'openWriter');
    await openShare();
    expect(screen.getByText('Preparing the zip…')).toBeOnTheScreen();

    await pressButtons('Cancel');
    await runAndSettle(zipWrite.release);

    expect(adapters.transferServer.getAddress()).toBeNull();
  });

  test('the retry button serves once Wi-Fi is back', async () => {
    adapters.network.setWifiAddress(null);
    await openShare();
    adapters.network.setWifiAddress('10.0.0.7', { isSignalled: false });

    await pressButtons('Try again');

    expect(screen.getByText('http://10.0.0.7:8080')).toBeOnTheScreen();
  });

  test('the address shows the port that was finally used', async () => {
    adapters.transferServer.busyPorts.add(8080).add(8081);

    await openShare();

    expect(screen.getByText('http://192.168.1.23:8082')).toBeOnTheScreen();
  });

  test('"Could not open a port" is resolved by choosing another port', async () => {
    for (let port = 8080; port <= 8090; port++) adapters.transferServer.busyPorts.add(port);
    await openShare();
    expect(screen.getByText('Could not open a port')).toBeOnTheScreen();

    await pressButtons('Change port', 'Port');
    await enterText('Port number', '9000');
    await pressButtons('Save', 'Back');

    expect(screen.getByText('http://192.168.1.23:9000')).toBeOnTheScreen();
  });

  test('without space for the zip, it says how much is needed', async () => {
    adapters.fileSystem.disk.freeBytes = 0;

    await openShare();

    expect(
      screen.getByText(/^The zip needs [\d.]+ [KM]B\. Free up [\d.]+ [KM]B more/),
    ).toBeOnTheScreen();
  });

  test('without space for the zip, fewer documents can be chosen', async () => {
    adapters.fileSystem.disk.freeBytes = 0;
    await openShare();

    await pressButtons('Choose documents');

    expect(screen.getByRole('checkbox', { name: 'Scan 1' })).toBeOnTheScreen();
  });

  test('a zip that could not be created can be tried again', async () => {
    jest.spyOn(adapters.fileSystem, 'openWriter').mockRejectedValueOnce(new Error('EIO'));
    await openShare();
    expect(screen.getByText('The zip could not be created')).toBeOnTheScreen();

    await pressButtons('Try again');

    expect(screen.getByText('http://192.168.1.23:8080')).toBeOnTheScreen();
  });

  test('a crashed server can be started again', async () => {
    await openShare();
    await runAndSettle(adapters.transferServer.crash);

    await pressButtons('Try again');

    expect(screen.getByText('http://192.168.1.23:8080')).toBeOnTheScreen();
  });
});
