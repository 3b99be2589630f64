import type { TextBlock } from '../../src/model/textBlock';
import { buildPdf } from '../support/pdfBuilder';
import { createBlock, ENGLISH_LINES, NO_GEOMETRY, overrideLayouts } from '../support/pdfPages';
import { extractPageTexts, normalizeText, PDF_ENGINES, type PdfEngine } from '../support/pdfTools';

const JAPANESE_LINES = [
  '請求書|の|お支払い|期限|は|三月|末日|です|ので|ご確認|ください',
  '東京都千代田区の本社までご連絡をお願い申し上げます',
];

const NO_CORNER_POINTS = { cornerPoints: undefined };
const FRAMES_ONLY = { line: NO_CORNER_POINTS, word: NO_CORNER_POINTS };

/** Enough different characters for their codes to contain every byte value. */
const MANY_IDEOGRAPH_LINES = Array.from({ length: 15 }, (_line, row) =>
  String.fromCodePoint(...Array.from({ length: 20 }, (_, column) => 0x4e00 + row * 20 + column)),
);

type PageCase = [name: string, blocks: TextBlock[]];

function createRotatedCases(name: string, lines: string[], angles: number[]): PageCase[] {
  return angles.map((rotationDegrees) => [
    `${name} rotated by ${rotationDegrees} degrees`,
    [createBlock(lines, { rotationDegrees })],
  ]);
}

const LINE_CASES: PageCase[] = [
  ['Polish', [createBlock(['Zażółć gęślą jaźń w Łodzi'])]],
  ['Japanese without added spaces', [createBlock(JAPANESE_LINES)]],
  ['Chinese with spaces only around digits', [createBlock(['合计|金额 1200 元|整'])]],
  ['Korean with its own spaces', [createBlock(['영수증|을 잘 보관해 주세요'])]],
  ['Hindi', [createBlock(['कृपया इस रसीद को सुरक्षित रखें'])]],
  ['zero-width joiners', [createBlock(['श्रीमान्\u200cको दर्\u200dया आसीत्\u200c ।'])]],
  ['characters outside the BMP', [createBlock(['𠮷野家|の|𩸽'])]],
  ['300 different characters', [createBlock(MANY_IDEOGRAPH_LINES)]],
  ['PDF string delimiters', [createBlock(['Total (net) :) C:\\scans <b> 5% /ET'])]],
  ...createRotatedCases('English', ENGLISH_LINES, [0.5, 2, -2, 90, 180, 270]),
  ...createRotatedCases('Japanese', JAPANESE_LINES, [0.5, 2, 90, 180]),
  [
    'vertical Japanese without corner points',
    [overrideLayouts(createBlock(JAPANESE_LINES, { rotationDegrees: 90 }), FRAMES_ONLY)],
  ],
  ['words without corner points', [overrideLayouts(createBlock(ENGLISH_LINES), FRAMES_ONLY)]],
  ['words without geometry', [overrideLayouts(createBlock(ENGLISH_LINES), { word: NO_GEOMETRY })]],
  [
    'lines without geometry',
    [overrideLayouts(createBlock(ENGLISH_LINES), { line: NO_GEOMETRY, word: NO_GEOMETRY })],
  ],
  [
    'lines that their words do not spell',
    [overrideLayouts(createBlock(ENGLISH_LINES), { word: { text: 'other' } })],
  ],
  ['lines around an empty line', [createBlock(['Dear customer', '', 'Thank you'])]],
  [
    'two columns',
    [
      createBlock([
        'The left column is read',
        'from its first line down',
        'to its last line first',
      ]),
      createBlock(['The right column follows', 'only after the left one', 'has come to its end'], {
        origin: { x: 750, y: 500 },
      }),
    ],
  ],
];

const SKEWED_CASES = createRotatedCases('English', ENGLISH_LINES, [4, 5, 10, -10]);

/** Lines that are too steep to be levelled. */
const OBLIQUE_CASES = [
  ...createRotatedCases('English', ENGLISH_LINES, [30]),
  ...createRotatedCases('Japanese', JAPANESE_LINES, [5, 10, -10]),
];

/** Declares a test for each case. They share one PDF, because an engine is slow to start. */
function testEachPage(
  engine: PdfEngine,
  cases: PageCase[],
  assertText: (text: string, expectedText: string) => void,
) {
  let pageTexts: string[];
  beforeAll(async () => {
    pageTexts = extractPageTexts(await buildPdf(cases.map(([, blocks]) => blocks)), engine);
  });

  cases.forEach(([name, blocks], pageIndex) => {
    test(name, () => assertText(pageTexts[pageIndex], blocks.map(({ text }) => text).join('\n')));
  });
}

const splitLines = (text: string) => text.trim().split(/[\r\n]+/);

describe.each(PDF_ENGINES)('%s extracts every line exactly and in order', (engine) => {
  testEachPage(engine, LINE_CASES, (text, expectedText) => {
    expect(splitLines(text)).toEqual(splitLines(expectedText));
  });
});

describe.each(['MuPDF', 'pdf.js', 'PDFium'] as const)('%s', (engine) => {
  describe('extracts the words of skewed lines in order', () => {
    testEachPage(engine, SKEWED_CASES, (text, expectedText) => {
      expect(normalizeText(text)).toBe(normalizeText(expectedText));
    });
  });

  describe('extracts each oblique line unbroken', () => {
    testEachPage(engine, OBLIQUE_CASES, (text, expectedText) => {
      expect(splitLines(expectedText).filter((line) => !text.includes(line))).toEqual([]);
    });
  });
});

// Poppler groups words by their height on the page, so it cannot keep their order on these pages.
describe('Poppler extracts each word of skewed lines unbroken', () => {
  testEachPage('Poppler', SKEWED_CASES, (text, expectedText) => {
    expect(expectedText.split(/\s/).filter((word) => !text.includes(word))).toEqual([]);
  });
});
