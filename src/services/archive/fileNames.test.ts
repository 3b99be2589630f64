import * as fc from 'fast-check';

import { createFileNameAllocator, formatZipName } from './fileNames';

function allocateFileNames(titles: string[]): string[] {
  return titles.map(createFileNameAllocator());
}

describe('createFileNameAllocator', () => {
  test.each([
    ['Scan 1', 'Scan 1.pdf'],
    ['a/b\\c:d*e?f"g<h>i|j', 'a_b_c_d_e_f_g_h_i_j.pdf'],
    ['line\nbreak\u0000\u007f', 'line_break__.pdf'],
    ['invoice\u202efdp.exe', 'invoice_fdp.exe.pdf'],
    ['lone \ud83d', 'lone _.pdf'],
    ['CON', '_CON.pdf'],
    ['nul.txt', '_nul.txt.pdf'],
    ['aux .old', '_aux .old.pdf'],
    ['COM1.', '_COM1.pdf'],
    ['LPT²', '_LPT².pdf'],
    ['Contract', 'Contract.pdf'],
    ['..', '_.pdf'],
    ['../../etc', '_.._etc.pdf'],
    ['.hidden', 'hidden.pdf'],
    ['Acme Ltd. ', 'Acme Ltd.pdf'],
    ['Cafe\u0301', 'Caf\u00e9.pdf'],
    ['請求書 बिल Zażółć', '請求書 बिल Zażółć.pdf'],
    ['😀'.repeat(80), `${'😀'.repeat(62)}.pdf`],
  ])('names the title %j', (title, expectedFileName) => {
    expect(allocateFileNames([title])).toEqual([expectedFileName]);
  });

  test.each([
    [['Receipt', 'Receipt', 'Receipt'], 'Receipt (3).pdf'],
    [['Receipt', 'receipt'], 'receipt (2).pdf'],
    [['Receipt', 'Receipt (2)', 'Receipt'], 'Receipt (3).pdf'],
    [['Receipt', 'receipt', 'Receipt (2)'], 'Receipt (2) (2).pdf'],
    [['a/b', 'a:b'], 'a_b (2).pdf'],
    [['Caf\u00e9', 'Cafe\u0301'], 'Caf\u00e9 (2).pdf'],
    [['Straße', 'STRASSE'], 'STRASSE (2).pdf'],
    [['οδος', 'οδοσ'], 'οδοσ (2).pdf'],
    [['😀'.repeat(79), '😀'.repeat(80)], `${'😀'.repeat(61)} (2).pdf`],
  ])('numbers the last of the titles %j', (titles, expectedFileName) => {
    expect(allocateFileNames(titles).at(-1)).toBe(expectedFileName);
  });

  describe('for random titles', () => {
    const fragment = fc.oneof(
      fc.constantFrom('a', 'A', '.', ' ', ' (2)', '/', ':', 'CON', 'e\u0301', '😀'.repeat(40)),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const titleLists = fc.array(fc.string({ unit: fragment, maxLength: 3 }), { size: 'medium' });
    const parameters = { seed: 20270108, numRuns: 100 };

    test('gives names that stay distinct after case folding and normalisation', () => {
      const property = fc.property(titleLists, (titles) => {
        const keys = allocateFileNames(titles).map((name) => name.normalize('NFD').toLowerCase());
        return new Set(keys).size === titles.length;
      });
      fc.assert(property, parameters);
    });

    test('gives names that Windows, macOS and Linux accept', () => {
      const isPortable = (name: string) =>
        Buffer.byteLength(name) <= 255 &&
        name.endsWith('.pdf') &&
        !/^[. ]|^con *\.|[/\\:*?"<>|\p{Cc}]/iu.test(name);
      const property = fc.property(titleLists, (titles) =>
        allocateFileNames(titles).every(isPortable),
      );
      fc.assert(property, parameters);
    });
  });
});

describe('formatZipName', () => {
  test.each([0, 23])('uses the local date at hour %i', (hour) => {
    expect(formatZipName(new Date(2027, 0, 8, hour))).toBe('documents-2027-01-08.zip');
  });
});
