import path from 'node:path';

import { type Photo, readPhoto } from '../node/readPhoto';
import type { SampleName } from './sampleNames';

export const SAMPLES_DIRECTORY = __dirname;

export function readSample(name: SampleName): Promise<Photo> {
  return readPhoto(path.join(SAMPLES_DIRECTORY, `${name}.jpg`));
}
