import type { Page } from '../../model/document';
import type { Settings } from '../../model/settings';
import type { TextBlock } from '../../model/textBlock';
import type { DeviceInfo } from '../../platform/device';
import type { RecognitionResult, TextRecognizer } from '../../platform/textRecognizer';
import { orderScripts } from './orderScripts';
import { scoreText } from './scoreText';
import { toTextBlocks } from './toTextBlocks';

/** Several models read Latin and Han, so a later script must score clearly higher to be chosen. */
const MIN_SCORE_GAIN = 1.25;

interface RecognitionDependencies {
  textRecognizer: TextRecognizer;
  deviceInfo: Pick<DeviceInfo, 'getLocales'>;
}

/** Never rejects: the result has no text and no blocks if recognition throws or finds nothing. */
export async function recognizePage(
  { textRecognizer, deviceInfo }: RecognitionDependencies,
  image: Pick<Page, 'imagePath' | 'width' | 'height'>,
  script: Settings['ocrScript'],
): Promise<{ text: string; blocks: TextBlock[] }> {
  const scripts = script === 'auto' ? orderScripts(deviceInfo.getLocales()) : [script];
  let bestResult: RecognitionResult = { text: '', blocks: [] };
  let bestScore = -1;
  try {
    for (const candidateScript of scripts) {
      const result = await textRecognizer.recognizeText(image.imagePath, candidateScript);
      if (result.text.trim() === '') continue;
      const { score, isPlausible } = scoreText(result.text);
      if (score > bestScore * MIN_SCORE_GAIN) {
        bestResult = result;
        bestScore = score;
      }
      // A wrong model's Han letters look plausible, so only the first pass can end the search.
      if (isPlausible && candidateScript === scripts[0]) break;
    }
  } catch {
    // An error concerns the image or the device, so another script would fail too.
  }
  return { text: bestResult.text.trim(), blocks: toTextBlocks(bestResult, image) };
}
