import type { OcrScript } from '../model/settings';
import type { CornerPoints } from '../model/textBlock';

// These types are the part of ML Kit's result that the app reads.

export interface RecognizedElement {
  text: string;
  frame?: { left: number; top: number; width: number; height: number };
  cornerPoints?: CornerPoints;
}

export interface RecognizedLine extends RecognizedElement {
  elements: RecognizedElement[];
}

export interface RecognizedBlock extends RecognizedElement {
  lines: RecognizedLine[];
}

export interface RecognitionResult {
  text: string;
  blocks: RecognizedBlock[];
}

export interface TextRecognizer {
  /** `imagePath` is the `FileSystem` path of an upright JPEG. Callers run one call at a time. */
  recognizeText(imagePath: string, script: OcrScript): Promise<RecognitionResult>;
}
