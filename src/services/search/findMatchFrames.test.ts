import type { LineLayout } from '../../model/textBlock';
import { findMatchFrames } from './findMatchFrames';

// Each frame is identified by its x.
const LINE_X = 100;
const BLOCK_X = 200;

const createFrame = (x: number) => ({ x, y: 0, width: 10, height: 10 });

/** The words' frames are numbered from `firstX`. */
function createLine(words: string[], firstX: number, separator = ' '): LineLayout {
  return {
    text: words.join(separator),
    words: words.map((text, index) => ({ text, frame: createFrame(firstX + index) })),
  };
}

function findFrameXs(lines: LineLayout[], query: string): number[] {
  const blocks = lines.map((line) => ({
    text: line.text,
    frame: createFrame(BLOCK_X),
    lines: [line.text],
    lineLayouts: [line],
  }));
  return findMatchFrames(blocks, query).map(({ x }) => x);
}

describe('findMatchFrames', () => {
  const lines = [
    createLine(['Straße', 'tax', 'Café', 'tax'], 0),
    createLine(['due', 'today'], 10),
    createLine(['洗涤', '说', '明书'], 20, ''),
  ];

  test.each([
    ['a folded word', 'cafe', [2]],
    ['part of a word', 'day', [11]],
    ['each occurrence', 'tax', [1, 3]],
    ['a phrase across lines', 'tax due', [3, 10]],
    ['Chinese fragments', '说明', [21, 22]],
    ['nothing for a missing word', 'rent', []],
    ['nothing for an empty query', '', []],
  ])('frames %s', (_description, query, expectedXs) => {
    expect(findFrameXs(lines, query)).toEqual(expectedXs);
  });

  const words = [{ text: 'tax' }, { text: 'due' }];

  test.each([
    ['the line once if its words have no frames', { words, frame: createFrame(LINE_X) }, LINE_X],
    ['the line if it has no words', { words: [], frame: createFrame(LINE_X) }, LINE_X],
    ['the block if the line has no frame either', { words }, BLOCK_X],
  ])('frames %s', (_description, layout, expectedX) => {
    expect(findFrameXs([{ text: 'tax due', ...layout }], 'tax due')).toEqual([expectedX]);
  });
});
