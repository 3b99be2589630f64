import * as fc from 'fast-check';

import { formatContentDisposition } from './headers';

const HEADER_PATTERN = /^attachment; filename="[^"\\;%]*"; filename\*=UTF-8''([\w.~%-]*)$/;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const fileNames = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }));

test('any file name gives a header of printable ASCII', () => {
  const property = fc.property(fileNames, (fileName) => {
    expect(formatContentDisposition(fileName)).toMatch(/^[ -~]+$/);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any file name can be decoded from filename*', () => {
  const property = fc.property(fileNames, (fileName) => {
    const encodedName = HEADER_PATTERN.exec(formatContentDisposition(fileName))?.[1];
    expect(decodeURIComponent(String(encodedName))).toBe(fileName);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a lone surrogate becomes the replacement character', () => {
  expect(formatContentDisposition('a\ud83d.pdf')).toBe(
    `attachment; filename="a_.pdf"; filename*=UTF-8''a%EF%BF%BD.pdf`,
  );
});
