import { z } from 'zod';

// All coordinates are pixels of the upright page image, from its top-left corner.

const pointSchema = z.object({ x: z.number(), y: z.number() });

const frameSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});

/** Clockwise from the top-left corner of the text as it is read, so they carry its rotation. */
const cornerPointsSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]).readonly();

/** ML Kit on Android may omit `frame` and `cornerPoints`. */
const wordLayoutSchema = z.object({
  text: z.string(),
  frame: frameSchema.optional(),
  cornerPoints: cornerPointsSchema.optional(),
});

const lineLayoutSchema = wordLayoutSchema.extend({ words: z.array(wordLayoutSchema) });

export const textBlockSchema = z.object({
  text: z.string(),
  frame: frameSchema,
  lines: z.array(z.string()),
  /** The geometry of each entry of `lines`, in the same order. */
  lineLayouts: z.array(lineLayoutSchema),
});

export type Point = z.infer<typeof pointSchema>;
export type Frame = z.infer<typeof frameSchema>;
export type Size = Pick<Frame, 'width' | 'height'>;
export type CornerPoints = z.infer<typeof cornerPointsSchema>;
export type WordLayout = z.infer<typeof wordLayoutSchema>;
export type LineLayout = z.infer<typeof lineLayoutSchema>;
export type TextBlock = z.infer<typeof textBlockSchema>;
