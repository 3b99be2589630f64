import chineseData from '@tesseract.js-data/chi_sim';
import englishData from '@tesseract.js-data/eng';
import hindiData from '@tesseract.js-data/hin';
import japaneseData from '@tesseract.js-data/jpn';
import koreanData from '@tesseract.js-data/kor';
import { type Bbox, createWorker, type Line, OEM, type Page, PSM, type Worker } from 'tesseract.js';

import type { OcrScript } from '../../src/model/settings';
import type { FileSystem } from '../../src/platform/fileSystem';
import type {
  RecognitionResult,
  RecognizedElement,
  RecognizedLine,
  TextRecognizer,
} from '../../src/platform/textRecognizer';

const LANGUAGE_DATA = {
  latin: englishData,
  chinese: chineseData,
  japanese: japaneseData,
  korean: koreanData,
  devanagari: hindiData,
};

/** Tesseract reports drawings and paper texture as words with a confidence below this. */
const MIN_WORD_CONFIDENCE = 40;

const SPACE_INSIDE_CJK_TEXT = /(?<=[\u3001-\u30ff\u4e00-\u9fff]) (?=[\u3001-\u30ff\u4e00-\u9fff])/g;

function toFrame({ x0, y0, x1, y1 }: Bbox): RecognizedElement['frame'] {
  return { left: x0, top: y0, width: x1 - x0, height: y1 - y0 };
}

function joinTexts(elements: RecognizedElement[], separator: string): string {
  return elements.map(({ text }) => text).join(separator);
}

function toRecognizedLine(line: Line): RecognizedLine {
  const elements = line.words
    .filter((word) => word.confidence >= MIN_WORD_CONFIDENCE && word.text.trim() !== '')
    .map((word) => ({ text: word.text, frame: toFrame(word.bbox) }));
  const text = joinTexts(elements, ' ').replace(SPACE_INSIDE_CJK_TEXT, '');
  return { text, frame: toFrame(line.bbox), elements };
}

/** A Tesseract paragraph is the closest equivalent of an ML Kit block. */
function toRecognitionResult(page: Page): RecognitionResult {
  const blocks = (page.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .map((paragraph) => {
      const lines = paragraph.lines.map(toRecognizedLine).filter((line) => line.text !== '');
      return { text: joinTexts(lines, '\n'), frame: toFrame(paragraph.bbox), lines };
    })
    .filter((block) => block.text !== '');
  return { text: joinTexts(blocks, '\n'), blocks };
}

async function startWorker(script: OcrScript): Promise<Worker> {
  const { code, gzip, langPath } = LANGUAGE_DATA[script];
  const worker = await createWorker(code, OEM.LSTM_ONLY, {
    langPath,
    gzip,
    cacheMethod: 'none',
    // Without a handler, a failed job also throws outside its promise and ends the process.
    errorHandler: (error) => console.error(`tesseract.js failed for language ${code}: ${error}`),
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: '/dev/null' });
  return worker;
}

/** Starts one worker per script on first use. A started worker runs until `process.exit`. */
export function createTesseractTextRecognizer(fileSystem: FileSystem): TextRecognizer {
  const workers: Partial<Record<OcrScript, Promise<Worker>>> = {};
  return {
    async recognizeText(imagePath, script) {
      const worker = await (workers[script] ??= startWorker(script));
      const image = Buffer.from(await fileSystem.readBytes(imagePath));
      const { data } = await worker.recognize(image, {}, { blocks: true });
      return toRecognitionResult(data);
    },
  };
}
