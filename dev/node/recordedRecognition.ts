import { hash } from 'node:crypto';

import sharp from 'sharp';

import type { Adapters } from '../../src/platform/adapters';
import type { RecognitionResult } from '../../src/platform/textRecognizer';
import type { Photo } from './readPhoto';
import { scaleRecognitionResult } from './scaleRecognitionResult';

type RecognitionAdapters = Pick<Adapters, 'imageProcessor' | 'textRecognizer'>;

interface RecordedRecognition extends RecognitionAdapters {
  /** Replaces the recording, if any, of an earlier photo with the same bytes. */
  addRecording(photo: Photo): void;
}

/**
 * Answers with a photo's recording where there is one. The app recognises a resized copy of the
 * photo, so the image processor is wrapped to learn that copy's path and scale.
 */
export function createRecordedRecognition({
  fileSystem,
  imageProcessor,
  textRecognizer,
}: RecognitionAdapters & Pick<Adapters, 'fileSystem'>): RecordedRecognition {
  const recordingsByHash = new Map<string, Photo['recording']>();
  const resultsByImagePath = new Map<string, RecognitionResult>();

  return {
    addRecording: ({ bytes, recording }) => recordingsByHash.set(hash('sha256', bytes), recording),

    imageProcessor: {
      async writeJpeg(request) {
        const jpeg = await imageProcessor.writeJpeg(request);
        if (jpeg.status === 'unreadable') return jpeg;
        const sourceBytes = await fileSystem.readBytes(request.sourcePath);
        const recording = recordingsByHash.get(hash('sha256', sourceBytes));
        if (recording) {
          const uprightSize = (await sharp(sourceBytes).metadata()).autoOrient;
          const scale = jpeg.width / uprightSize.width;
          resultsByImagePath.set(request.outputPath, scaleRecognitionResult(recording, scale));
        }
        return jpeg;
      },
    },

    textRecognizer: {
      recognizeText: async (imagePath, script) =>
        resultsByImagePath.get(imagePath) ?? textRecognizer.recognizeText(imagePath, script),
    },
  };
}
