import { textBlockSchema } from '../../model/textBlock';
import type { RecognizedBlock, RecognizedLine } from '../../platform/textRecognizer';
import { toTextBlocks } from './toTextBlocks';

function convertBlock(block: Partial<RecognizedBlock>) {
  const result = { text: 'Total', blocks: [{ text: 'Total', lines: [], ...block }] };
  return toTextBlocks(result, { width: 800, height: 600 })[0];
}

function createLine(line: Partial<RecognizedLine> = {}): RecognizedLine {
  return { text: 'Total', elements: [], ...line };
}

describe('toTextBlocks', () => {
  test('keeps the text of the block, its lines and their words', () => {
    const line = createLine({ text: 'Total due', elements: [{ text: 'Total' }, { text: 'due' }] });

    expect(convertBlock({ text: 'Total due', lines: [line] })).toMatchObject({
      text: 'Total due',
      lines: ['Total due'],
      lineLayouts: [{ text: 'Total due', words: [{ text: 'Total' }, { text: 'due' }] }],
    });
  });

  test('maps left and top to x and y, and rounds the frame', () => {
    const block = convertBlock({ frame: { left: 10.4, top: 20.6, width: 99.5, height: 30.2 } });

    expect(block.frame).toEqual({ x: 10, y: 21, width: 100, height: 30 });
  });

  test('rounds corner points and keeps their order', () => {
    const [a, b, c, d] = [1, 2, 3, 4].map((value) => ({ x: value + 0.4, y: value - 0.4 }));

    const block = convertBlock({ lines: [createLine({ cornerPoints: [a, b, c, d] })] });

    expect(block.lineLayouts[0].cornerPoints).toEqual([1, 2, 3, 4].map((x) => ({ x, y: x })));
  });

  test('omits an empty list of corner points, which the stored schema rejects', () => {
    const block = convertBlock({ lines: [createLine({ cornerPoints: [] as never })] });

    expect(textBlockSchema.safeParse(block).success).toBe(true);
  });

  test('gives a block without a frame the bounds of its lines', () => {
    const lines = [
      createLine({ frame: { left: 20, top: 10, width: 100, height: 20 } }),
      createLine(),
      createLine({ frame: { left: 10, top: 40, width: 50, height: 20 } }),
    ];

    expect(convertBlock({ lines }).frame).toEqual({ x: 10, y: 10, width: 110, height: 50 });
  });

  test('gives a block without any geometry the frame of the image', () => {
    const block = convertBlock({ lines: [createLine()] });

    expect(block.frame).toEqual({ x: 0, y: 0, width: 800, height: 600 });
  });
});
