import { parseLogLine } from './parseLogLine';
import type { ResourceTable } from './resources';

const PREFIX = '2026-03-14 09:30:00: (/Users/a (b)/lighttpd1.4/src/connections.c.193) ';

const RESOURCES: ResourceTable = new Map([
  ['/all.zip', { route: { kind: 'zip' }, filePath: 'a.zip', contentType: '', headers: {} }],
]);

test('parses a response with the whole file', () => {
  const line = `${PREFIX}transfer progress 9 192.168.1.40 /all.zip 200 450 1000 -`;

  expect(parseLogLine(line, RESOURCES)).toEqual({
    type: 'response',
    phase: 'progress',
    connectionId: 9,
    clientIp: '192.168.1.40',
    route: { kind: 'zip' },
    fileBytes: 1000,
    rangeStart: 0,
    contentLength: 1000,
    bytesWritten: 450,
  });
});

test('takes the offset and file size of a ranged response from Content-Range', () => {
  const line = `${PREFIX}transfer end 9 192.168.1.40 /all.zip 206 100 100 bytes 600-699/5000000000`;

  expect(parseLogLine(line, RESOURCES)).toMatchObject({
    fileBytes: 5_000_000_000,
    rangeStart: 600,
    contentLength: 100,
  });
});

test.each([
  ['a multipart response', 'transfer end 9 192.168.1.40 /all.zip 206 1193 1193 -'],
  ['an unknown path', 'transfer end 9 192.168.1.40 /other 200 5 5 -'],
  ['an unknown length', 'transfer end 9 192.168.1.40 /all.zip 200 5 - -'],
  ['a truncated line', 'transfer end 9 192.168.1.40 /all.zip 200 100 100'],
  ["one of lighttpd's own messages", 'connection closed - read failed'],
])('ignores %s', (_description, message) => {
  expect(parseLogLine(PREFIX + message, RESOURCES)).toBeNull();
});
