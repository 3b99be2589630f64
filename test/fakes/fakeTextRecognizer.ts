import type { FileSystem } from '../../src/platform/fileSystem';
import type { RecognizedBlock, TextRecognizer } from '../../src/platform/textRecognizer';
import { decodeFakePhoto } from './fakePhoto';

const MARGIN = 100;
const LINE_PITCH = 70;

/** One block for each line. The first line is twice as tall as the others, like a heading. */
function layOutLine(text: string, lineIndex: number): RecognizedBlock {
  const height = lineIndex === 0 ? 56 : 28;
  const createFrame = (offset: number, length: number) => ({
    left: MARGIN + (offset * height) / 2,
    top: MARGIN + lineIndex * LINE_PITCH,
    width: (length * height) / 2,
    height,
  });
  const elements = [...text.matchAll(/\S+/g)].map((match) => ({
    text: match[0],
    frame: createFrame(match.index, match[0].length),
  }));
  const frame = createFrame(0, text.length);
  return { text, frame, lines: [{ text, frame, elements }] };
}

/** Returns the text that a fake photo carries. */
export function createFakeTextRecognizer(fileSystem: FileSystem): TextRecognizer {
  return {
    async recognizeText(imagePath) {
      const text = decodeFakePhoto(await fileSystem.readBytes(imagePath))?.text ?? '';
      return { text, blocks: text.split('\n').filter(Boolean).map(layOutLine) };
    },
  };
}
