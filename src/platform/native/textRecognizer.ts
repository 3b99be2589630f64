import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';

import type { OcrScript } from '../../model/settings';
import type { FileSystem } from '../fileSystem';
import type { TextRecognizer } from '../textRecognizer';

const ML_KIT_SCRIPTS: Record<OcrScript, TextRecognitionScript> = {
  latin: TextRecognitionScript.LATIN,
  chinese: TextRecognitionScript.CHINESE,
  japanese: TextRecognitionScript.JAPANESE,
  korean: TextRecognitionScript.KOREAN,
  devanagari: TextRecognitionScript.DEVANAGARI,
};

export function createNativeTextRecognizer(fileSystem: FileSystem): TextRecognizer {
  return {
    async recognizeText(imagePath, script) {
      const uri = fileSystem.resolveUri(imagePath);
      // On iOS the library would hand ML Kit a nil image, which JavaScript could not catch.
      if (!new File(uri).size) throw new Error(`imagePath ${imagePath} is missing or empty`);
      return TextRecognition.recognize(uri, ML_KIT_SCRIPTS[script]);
    },
  };
}
