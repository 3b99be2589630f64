import { readFileSync } from 'node:fs';

import type { TextBlock } from '../../model/textBlock';
import { validateTitle } from '../../model/title';
import { toTextBlocks } from '../ocr/toTextBlocks';
import { suggestTitles } from './suggestTitles';

const CONTEXT = { locale: 'en-GB', scannedAt: new Date(2027, 0, 8, 9) };
const ROW_HEIGHT = 40;
const FOOTER = { text: 'please keep this document for your records.', row: 30 };

/** `row` defaults to the block's index. `text` can have several lines. */
type BlockSpec = string | { text: string; fontSize?: number; x?: number; row?: number };

function createBlock(spec: BlockSpec, index: number): TextBlock {
  const {
    text,
    fontSize = 20,
    x = 0,
    row = index,
  } = typeof spec === 'string' ? { text: spec } : spec;
  const lines = text.split('\n');
  const lineLayouts = lines.map((line, lineIndex) => {
    const y = (row + lineIndex) * ROW_HEIGHT;
    const frame = { x, y, width: (line.length * fontSize) / 2, height: fontSize };
    return { text: line, frame, words: [] };
  });
  return { text, frame: lineLayouts[0].frame, lines, lineLayouts };
}

/** Adds body text below `specs`, which sets the page's height and its median font size. */
function suggestForPage(...specs: BlockSpec[]): string[] {
  return suggestTitles([...specs, FOOTER, FOOTER, FOOTER].map(createBlock), CONTEXT);
}

const createHeading = (text: string, fontSize = 36) => ({ text, fontSize });

describe('suggestTitles', () => {
  test.each<[string, BlockSpec[], string[]]>([
    ['a heading', ['Northwind'], ['Northwind']],
    ['a date', ['05/01/2027'], ['2027-01-05']],
    ['a date in words', ['5 January 2027'], ['2027-01-05']],
    ['a heading and a date', ['Northwind', '05/01/2027'], ['2027-01-05 Northwind', 'Northwind']],
    [
      'two headings and a date',
      [createHeading('Northwind'), createHeading('Order 14', 28), '05/01/2027'],
      ['2027-01-05 Northwind', '2027-01-05 Order 14', 'Northwind Order 14'],
    ],
    ['a repeated heading', [createHeading('NORTHWIND'), createHeading('Northwind')], ['Northwind']],
    ['only body text', [], []],
  ])('names a page with %s', (_description, specs, expectedTitles) => {
    expect(suggestForPage(...specs)).toEqual(expectedTitles);
  });

  test.each([
    ['no text', []],
    ['misread text', ['Olbe', 'A BE EX FT', 'aa: af gd']],
  ])('offers nothing for %s', (_description, texts) => {
    expect(suggestTitles(texts.map(createBlock), CONTEXT)).toEqual([]);
  });

  test('omits a combination that is too long for a title', () => {
    const headings = ['A', 'E'].map((letter) => createHeading(letter.padEnd(60, 'n')));

    expect(suggestForPage(...headings, '05/01/2027').map(validateTitle)).toEqual([
      null,
      null,
      null,
    ]);
  });

  test('names a page whose lines have no geometry', () => {
    const lines = ['Northwind', '05/01/2027'].map((text) => ({ text, elements: [] }));
    const result = { text: '', blocks: lines.map((line) => ({ text: line.text, lines: [line] })) };

    const titles = suggestTitles(toTextBlocks(result, { width: 600, height: 800 }), CONTEXT);

    expect(titles[0]).toMatch(/^2027-01-05/);
  });

  test.each([
    ['invoice', '2027-01-05 Northwind Supplies'],
    ['letter', '2026-12-14 Ashgrove Library'],
    ['receipt', '2027-01-06 Fennick Grocers'],
    ['form', '2027-01-03 Membership Application'],
  ])('names the recorded sample %s "%s"', (name, expectedTitle) => {
    const result = JSON.parse(readFileSync(`dev/samples/${name}.ocr.json`, 'utf8'));
    const blocks = toTextBlocks(result, { width: 1654, height: 2339 });

    expect(suggestTitles(blocks, CONTEXT)[0]).toBe(expectedTitle);
  });
});

describe('the choice of heading', () => {
  test.each<[string, BlockSpec[]]>([
    ['the largest line', ['Customer Copy', createHeading('Harbour Books')]],
    ['the first line if all are one size', ['Harbour Books', 'Market Street']],
    ['the first line after a logo and a greeting', ['@ %', 'WELCOME', 'Harbour Books']],
    ['a name over a larger document type', ['Harbour Books', createHeading('TAX INVOICE')]],
    ['the top over large text below', ['Harbour Books', { ...createHeading('Sale'), row: 20 }]],
    ['both lines of a wrapped heading', [createHeading('Harbour\nBooks')]],
  ])('takes %s', (_description, specs) => {
    expect(suggestForPage(...specs)[0]).toBe('Harbour Books');
  });

  test('does not take the first line of a paragraph', () => {
    expect(suggestForPage('The tenant pays for\nall gas and heating')).toEqual([]);
  });
});

describe('the choice of date', () => {
  test.each<[string, BlockSpec[]]>([
    ['a due date', ['Due date: 07/01/2027', '05/01/2027']],
    ['a due date on the same line', ['Due: 07/01/2027 Date: 05/01/2027']],
    ['a German due date', ['Fällig am 07.01.2027', 'Datum 05.01.2027']],
    ['a Japanese due date', ['支払期限 2027年1月7日', '発行日 2027年1月5日']],
    ['a birthday labelled above', ['Date of birth', '14/03/1985', 'Signed 05/01/2027']],
    [
      'a birthday labelled to its left',
      ['Date of birth', { text: '14/03/1985', x: 400, row: 0 }, 'Signed 05/01/2027'],
    ],
    ['a date in a sentence', ['You wrote to us on 3 March 2026', '05/01/2027']],
    ['a date after the scan', ['09/01/2027', '05/01/2027']],
    ['a date over 100 years old', ['05/01/1901', '05/01/2027']],
    ['a lower date', ['05/01/2027', '02/01/2027']],
  ])('ignores %s', (_description, specs) => {
    expect(suggestForPage(...specs)[0]).toMatch(/^2027-01-05/);
  });

  test('accepts the day of the scan', () => {
    expect(suggestForPage('08/01/2027 17:42')).toEqual(['2027-01-08']);
  });
});
