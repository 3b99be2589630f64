import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { text } from 'node:stream/consumers';

import { compileLighttpd } from '../../dev/server/compileLighttpd';
import { isPortInUse, LOOPBACK_IP } from '../support/httpClient';
import { createFixture, type Fixture } from './fixture';
import { generateBytes } from './site';
import { waitUntil } from './waitUntil';

const ZIP = generateBytes(1000);

let fixture: Fixture;

beforeEach(async () => {
  fixture = await createFixture('lighttpd', ZIP);
});

afterEach(() => fixture.dispose());

test('each response on a keep-alive connection counts its own bytes', async () => {
  await fixture.startServer();
  const requestHead = `GET /all.zip HTTP/1.1\r\nHost: ${LOOPBACK_IP}:${fixture.port}\r\n`;

  const socket = connect(fixture.port, LOOPBACK_IP);
  await text(socket.end(`${requestHead}\r\n${requestHead}Range: bytes=0-9\r\n\r\n`));
  await fixture.server.stop();

  expect(fixture.getEvents('end')).toMatchObject([
    { bytesWritten: ZIP.length },
    { bytesWritten: 10 },
  ]);
});

test('an upgrade to HTTP/2, which the patch does not log, is declined', async () => {
  await fixture.startServer();
  const headers = {
    Connection: 'Upgrade, HTTP2-Settings',
    Upgrade: 'h2c',
    'HTTP2-Settings': 'AAMAAABk',
  };

  expect(await fixture.sendRequest('/all.zip', { headers })).toMatchObject({ status: 200 });
});

test('the log has no config warning and no text from a request', async () => {
  await fixture.startServer();
  await fixture.sendRequest('/?client-text', { headers: { 'User-Agent': 'client-text' } });
  await fixture.sendRequest('/client-text.pdf', { headers: { Host: 'client-text.test' } });
  await fixture.server.stop();

  const logPath = `${fixture.site.directoryPath}/lighttpd/transfer.log`;
  expect(await fixture.fileSystem.readText(logPath)).not.toMatch(/warning|client-text/i);
});

test("a serving driver exits when its parent's socket closes", async () => {
  const config = `server.document-root = "/nonexistent"
    server.bind = "${LOOPBACK_IP}"
    server.port = ${fixture.port}`;
  await fixture.fileSystem.writeFile('driver.conf', config);
  const driver = spawn(await compileLighttpd(), { stdio: ['ignore', 'ignore', 'ignore', 'pipe'] });
  const socket = driver.stdio[3] as Socket;
  socket.write(`start ${fixture.fileSystem.resolveAbsolutePath('driver.conf')}\n`);
  let output = '';
  socket.on('data', (chunk) => (output += chunk));
  await waitUntil(() => output.includes('launched'));

  socket.destroy();
  await once(driver, 'exit');

  expect(await isPortInUse(fixture.port)).toBe(false);
});
