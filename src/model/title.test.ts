import { normalizeTitle, validateTitle } from './title';

test.each([
  ['one character', 'a', null],
  ['80 characters', 'a'.repeat(80), null],
  ['80 characters outside the BMP', '𠮷'.repeat(80), null],
  ['80 characters between spaces', ` ${'a'.repeat(80)} `, null],
  ['81 characters', 'a'.repeat(81), 'tooLong'],
  ['no characters', '', 'empty'],
  ['only whitespace', ' \n\t', 'empty'],
])('validateTitle with %s', (_, title, expectedError) => {
  expect(validateTitle(title)).toBe(expectedError);
});

test.each([
  ['  Rent \r\n January ', 'Rent January'],
  ['Cafe\u0301', 'Caf\u00e9'],
  ['a\u0000b', 'a b'],
])('normalizeTitle(%j) is %j', (input, expectedTitle) => {
  expect(normalizeTitle(input)).toBe(expectedTitle);
});
