import fs from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import type { RecognitionResult } from '../../src/platform/textRecognizer';
import { readJsonFile } from './readJsonFile';

export interface Photo {
  bytes: Uint8Array;
  /** A recorded result, in the coordinates of the upright photo. */
  recording?: RecognitionResult;
}

const pointSchema = z.object({ x: z.number(), y: z.number() });
const elementSchema = z.object({
  text: z.string(),
  frame: z
    .object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() })
    .optional(),
  cornerPoints: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]).optional(),
});
const lineSchema = elementSchema.extend({ elements: z.array(elementSchema).default([]) });
const blockSchema = elementSchema.extend({ lines: z.array(lineSchema).default([]) });
const recordingSchema = z.object({ text: z.string(), blocks: z.array(blockSchema) });

/** Reads an image file and, if there is one, the NAME.ocr.json beside it. */
export async function readPhoto(filePath: string): Promise<Photo> {
  const { dir, name } = path.parse(filePath);
  return {
    bytes: await fs.readFile(filePath),
    recording: await readJsonFile(path.join(dir, `${name}.ocr.json`), recordingSchema),
  };
}
