import { POLL_INTERVAL_MS, pollLog } from './pollLog';

function startPolling() {
  const unreadChunks: string[] = [];
  const lines: string[] = [];
  const reader = {
    read: jest.fn(async () => Buffer.from(unreadChunks.shift() ?? '')),
    close: jest.fn(async () => {}),
  };
  const stopPolling = pollLog(reader, (line) => lines.push(line));
  return { unreadChunks, lines, reader, stopPolling };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('one poll reads to the end of the file', async () => {
  const { unreadChunks, lines } = startPolling();

  unreadChunks.push('first\nsecond\n', 'third\n');
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(lines).toEqual(['first', 'second', 'third']);
});

test('a partial line waits for its end', async () => {
  const { unreadChunks, lines } = startPolling();

  unreadChunks.push('fir');
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  unreadChunks.push('st\nsec');
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(lines).toEqual(['first']);
});

test('the next poll repeats a failed read', async () => {
  const { unreadChunks, lines, reader } = startPolling();
  reader.read.mockRejectedValueOnce(new Error('EIO'));

  unreadChunks.push('first\n');
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(lines).toEqual(['first']);
});

test('stopping delivers the lines written since the last poll', async () => {
  const { unreadChunks, lines, stopPolling } = startPolling();

  unreadChunks.push('last\n');
  await stopPolling();

  expect(lines).toEqual(['last']);
});

test('stopping releases the reader and the timer', async () => {
  const { reader, stopPolling } = startPolling();

  await stopPolling();

  expect(reader.close).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
