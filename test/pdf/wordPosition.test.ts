import type { TextBlock } from '../../src/model/textBlock';
import { buildPdf } from '../support/pdfBuilder';
import {
  createBlock,
  ENGLISH_LINES,
  NO_GEOMETRY,
  overrideLayouts,
  PAGE_SIZE,
} from '../support/pdfPages';
import { findMisplacedWords } from '../support/pdfTools';

function listWords(block: TextBlock) {
  return block.lineLayouts.flatMap((line) => line.words);
}

test.each([0, 0.5, 2, 4, 5, 10, -10, 90, 180, 270])(
  'every word lies inside its frame on a page rotated by %d degrees',
  async (rotationDegrees) => {
    const block = createBlock(ENGLISH_LINES, { rotationDegrees });

    const pdf = await buildPdf([[block]]);

    expect(findMisplacedWords(pdf, listWords(block), PAGE_SIZE.width)).toEqual([]);
  },
);

test.each([
  ['line', { word: NO_GEOMETRY }],
  ['block', { word: NO_GEOMETRY, line: NO_GEOMETRY }],
])('words without geometry are distributed over their %s', async (_container, changes) => {
  const block = createBlock(ENGLISH_LINES.slice(0, 2));

  const pdf = await buildPdf([[overrideLayouts(block, changes)]]);

  expect(findMisplacedWords(pdf, listWords(block), PAGE_SIZE.width)).toEqual([]);
});

test('a wide gap inside a line is kept', async () => {
  const block = createBlock([`Tea${' '.repeat(40)}3.20`]);

  const pdf = await buildPdf([[block]]);

  expect(findMisplacedWords(pdf, listWords(block), PAGE_SIZE.width)).toEqual([]);
});

test('the position check reports a word that is written elsewhere', async () => {
  const expectedBlock = createBlock(['Invoice'], { origin: { x: 100, y: 100 } });

  const pdf = await buildPdf([[createBlock(['Invoice'], { origin: { x: 100, y: 130 } })]]);

  expect(findMisplacedWords(pdf, listWords(expectedBlock), PAGE_SIZE.width)).toEqual(['Invoice']);
});
