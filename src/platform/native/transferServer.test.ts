// The library's JavaScript is real. Its native module and its file access are mocked.
import { unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { UPLOADS_DIR, WORK_DIR } from '@dr.pogodin/react-native-static-server';
import { AppState, TurboModuleRegistry, type TurboModule } from 'react-native';

import { buildConfigFile } from '../../../dev/server/buildConfigFile';
import { writeSite } from '../../../test/contract/site';
import { createFakeFileSystem, type FakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import type { ServerOptions, TransferServer, TransferServerEvent } from '../transferServer';
import { createNativeTransferServer } from './transferServer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/private/tmp',
  mkdir: jest.fn(async () => {}),
  unlink: jest.fn(async () => {}),
  writeFile: jest.fn(async () => {}),
}));

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const emitServerEvent = jest.fn();
  const staticServer = {
    getConstants: () => ({ CRASHED: 'CRASHED', IS_MAC_CATALYST: false }),
    onServerEvent: (listener: () => void) => emitServerEvent.mockImplementation(listener),
    emitServerEvent,
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
  };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === 'ReactNativeStaticServer' ? staticServer : registry.getEnforcing(name),
  };
});

const nativeModule = TurboModuleRegistry.getEnforcing<
  TurboModule & Record<'start' | 'stop' | 'emitServerEvent', jest.Mock>
>('ReactNativeStaticServer');

let fileSystem: FakeFileSystem;
let server: TransferServer;
let options: ServerOptions;
let events: TransferServerEvent[];

beforeEach(async () => {
  jest.clearAllMocks();
  fileSystem = createFakeFileSystem();
  server = createNativeTransferServer(fileSystem);
  options = {
    ip: '192.168.1.23',
    port: 8080,
    site: await writeSite(fileSystem, new Uint8Array(9)),
  };
  events = [];
  server.onEvent((event) => events.push(event));
});

afterEach(() => server.stop());

/** Without indentation and blank lines. */
function getWrittenConfig(): string {
  return String(jest.mocked(writeFile).mock.lastCall?.[1]).replace(/\n\s+/g, '\n');
}

async function crashServer(): Promise<void> {
  const [serverId] = nativeModule.start.mock.lastCall;
  const nextEvent = new Promise((resolve) => server.onEvent(resolve));
  nativeModule.emitServerEvent({ serverId, event: 'CRASHED', details: 'status -1' });
  await nextEvent;
}

test("the library's config, with the given address, is the one that the desktop server uses", async () => {
  await server.start(options);

  const expectedOptions = {
    hostname: '192.168.1.23',
    port: 8080,
    fileDir: '/private/scans/share/first/lighttpd/root',
    extraConfig: '',
  };
  const [libraryConfig] = getWrittenConfig().split('server.modules');
  expect(libraryConfig).toBe(buildConfigFile(expectedOptions, UPLOADS_DIR));
});

test('escapes quotes in the document root, which the library does not', async () => {
  fileSystem.disk.rootPath = '/private/my "scans"';

  await server.start(options);

  expect(getWrittenConfig()).toContain(String.raw`document-root = "/private/my \"scans\"/share`);
});

test('leaves background handling to the app', async () => {
  await server.start(options);

  expect(AppState.addEventListener).not.toHaveBeenCalled();
});

test('reports an end that lighttpd logs while it stops', async () => {
  await server.start(options);
  const logLine = '(connections.c.193) transfer end 7 192.168.1.40 /all.zip 200 4 9 -\n';
  nativeModule.stop.mockImplementationOnce(() =>
    fileSystem.writeFile('share/first/lighttpd/transfer.log', logLine),
  );

  await server.stop();

  expect(events).toMatchObject([{ phase: 'end', route: { kind: 'zip' }, bytesWritten: 4 }]);
});

test("stop deletes the library's work directory", async () => {
  await server.start(options);

  await server.stop();

  expect(unlink).toHaveBeenLastCalledWith(WORK_DIR);
});

test('an error exit during stop is neither a rejection nor a crash event', async () => {
  await server.start(options);
  nativeModule.stop.mockRejectedValueOnce(new Error('Server #1 crashed'));

  await server.stop();

  expect(events).toEqual([]);
});

describe('after a start on a busy port', () => {
  beforeEach(async () => {
    nativeModule.start.mockRejectedValueOnce(new Error('Server #1 crashed'));
    await expect(server.start(options)).rejects.toThrow('Server #1 crashed');
  });

  test('the config file, which lists the titles, is deleted', () => {
    expect(unlink).toHaveBeenLastCalledWith(WORK_DIR);
  });

  test('the next port opens without a crash event', async () => {
    await server.start({ ...options, port: 8081 });

    expect(getWrittenConfig()).toContain('server.port = 8081');
    expect(events).toEqual([]);
  });
});

describe('after a crash', () => {
  beforeEach(async () => {
    await server.start(options);
    await crashServer();
  });

  test('one crash event has been emitted', () => {
    expect(events).toEqual([{ type: 'crash' }]);
  });

  // Without a server, the native stop throws on Android and never settles on iOS.
  test('stop does not reach the native module', async () => {
    await server.stop();

    expect(nativeModule.stop).not.toHaveBeenCalled();
  });

  test('start launches a new server', async () => {
    await server.start(options);

    expect(nativeModule.start).toHaveBeenCalledTimes(2);
  });
});
