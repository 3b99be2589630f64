import { createFormats } from './formats';

test.each([
  ['en', 1, '1 KB'],
  ['en', 999_000, '999 KB'],
  ['en', 999_001, '1 MB'],
  ['en', 8_400_000, '8.4 MB'],
  ['en', 999_960_000, '1 GB'],
  ['de', 8_400_000, '8,4 MB'],
  ['fr-CA', 8_400_000, '8,4 Mo'],
])('in %s, %i bytes read %j', (locale, bytes, expectedText) => {
  expect(createFormats(locale).formatFileSize(bytes)).toBe(expectedText);
});

test.each([
  ['en-GB', '8 January 2027'],
  ['en-US', 'January 8, 2027'],
  ['ja', '2027年1月8日'],
])('in %s, a long date reads %j', (locale, expectedText) => {
  expect(createFormats(locale).formatLongDate(new Date(2027, 0, 8))).toBe(expectedText);
});
