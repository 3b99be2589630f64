import { z } from 'zod';

import type { CornerPoints, Frame, TextBlock, WordLayout } from '../../model/textBlock';
import type { FileSystem } from '../../platform/fileSystem';

// A page's blocks are stored as JSON arrays of whole pixels. Every PDF rebuild reads them, and
// arrays are smaller and quicker to validate than an object for each point.

const FORMAT_VERSION = 1;

type FrameValues = [x: number, y: number, width: number, height: number];
type CornerValues = [number, number, number, number, number, number, number, number];

/** Checks the whole tuple in one step, which is twice as fast as `z.tuple` without a JIT. */
function createNumberTupleSchema<Tuple extends number[]>(length: Tuple['length']) {
  return z.custom<Tuple>(
    (value) => Array.isArray(value) && value.length === length && value.every(Number.isFinite),
  );
}

const frameSchema = createNumberTupleSchema<FrameValues>(4);
const cornerPointsSchema = createNumberTupleSchema<CornerValues>(8);
const layoutSchema = z.tuple([z.string(), frameSchema.nullable(), cornerPointsSchema.nullable()]);
const lineSchema = z.object({ layout: layoutSchema, words: z.array(layoutSchema) });
const blockSchema = z.object({ text: z.string(), frame: frameSchema, lines: z.array(lineSchema) });
const fileSchema = z.object({ version: z.literal(FORMAT_VERSION), blocks: z.array(blockSchema) });

function encodeFrame({ x, y, width, height }: Frame): number[] {
  return [x, y, width, height].map(Math.round);
}

function decodeFrame([x, y, width, height]: FrameValues): Frame {
  return { x, y, width, height };
}

function encodeCornerPoints(cornerPoints: CornerPoints): number[] {
  return cornerPoints.flatMap(({ x, y }) => [x, y]).map(Math.round);
}

function decodeCornerPoints(values: CornerValues): CornerPoints {
  return [
    { x: values[0], y: values[1] },
    { x: values[2], y: values[3] },
    { x: values[4], y: values[5] },
    { x: values[6], y: values[7] },
  ];
}

function encodeLayout({ text, frame, cornerPoints }: WordLayout) {
  return [
    text,
    frame ? encodeFrame(frame) : null,
    cornerPoints ? encodeCornerPoints(cornerPoints) : null,
  ];
}

function decodeLayout([text, frame, cornerPoints]: z.infer<typeof layoutSchema>): WordLayout {
  return {
    text,
    frame: frame ? decodeFrame(frame) : undefined,
    cornerPoints: cornerPoints ? decodeCornerPoints(cornerPoints) : undefined,
  };
}

function encodeBlock({ text, frame, lineLayouts }: TextBlock) {
  const lines = lineLayouts.map((line) => ({
    layout: encodeLayout(line),
    words: line.words.map(encodeLayout),
  }));
  return { text, frame: encodeFrame(frame), lines };
}

function decodeBlock({ text, frame, lines }: z.infer<typeof blockSchema>): TextBlock {
  const lineLayouts = lines.map(({ layout, words }) => ({
    ...decodeLayout(layout),
    words: words.map(decodeLayout),
  }));
  return {
    text,
    frame: decodeFrame(frame),
    lines: lineLayouts.map((line) => line.text),
    lineLayouts,
  };
}

function parseBlocks(json: string): TextBlock[] {
  try {
    return fileSchema.parse(JSON.parse(json)).blocks.map(decodeBlock);
  } catch {
    return [];
  }
}

async function isFileMissing(fileSystem: FileSystem, path: string): Promise<boolean> {
  const segments = path.split('/');
  const fileName = segments.pop();
  const siblingNames = await fileSystem.listDirectory(segments.join('/'));
  return siblingNames.every((name) => name !== fileName);
}

export function writeBlocks(
  fileSystem: FileSystem,
  blocksPath: string,
  blocks: readonly TextBlock[],
): Promise<void> {
  const content = { version: FORMAT_VERSION, blocks: blocks.map(encodeBlock) };
  return fileSystem.writeFile(blocksPath, JSON.stringify(content));
}

/**
 * Resolves with no blocks if the file is missing or corrupt, because a retry cannot restore it.
 * Rejects if an existing file cannot be read, so that a transient error loses no text layer.
 */
export async function readBlocks(fileSystem: FileSystem, blocksPath: string): Promise<TextBlock[]> {
  try {
    return parseBlocks(await fileSystem.readText(blocksPath));
  } catch (error) {
    if (await isFileMissing(fileSystem, blocksPath)) return [];
    throw error;
  }
}
