import { createDefaultSettings, parsePortInput } from './settings';

test('the defaults are automatic script, port 8080 and no auto-clear', () => {
  expect(createDefaultSettings('GB')).toMatchObject({
    ocrScript: 'auto',
    port: 8080,
    autoClearAfterTransfer: false,
    scanQuality: 'standard',
  });
});

test.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['DE', 'a4'],
  [null, 'a4'],
])('the default paper size in region %s is %s', (regionCode, expectedPaperSize) => {
  expect(createDefaultSettings(regionCode).paperSize).toBe(expectedPaperSize);
});

test.each([
  ['1024', 1024],
  ['65535', 65535],
  [' 9000 ', 9000],
  ['８０８０', 8080],
  ['1023', null],
  ['65536', null],
  ['', null],
  ['80 80', null],
  ['8e3', null],
  ['0x1F90', null],
  ['8080.5', null],
])('parsePortInput(%j) is %p', (input, expectedPort) => {
  expect(parsePortInput(input)).toBe(expectedPort);
});
