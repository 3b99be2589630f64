import { z } from 'zod';

/** Where a photo goes. If `documentId` does not exist, the photo starts that document. */
export const captureTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('newDocument') }),
  z.object({ kind: z.literal('appendPage'), documentId: z.uuid() }),
  z.object({ kind: z.literal('replacePage'), documentId: z.uuid(), pageId: z.uuid() }),
]);

/** One photo in the durable queue. */
export const captureJobSchema = z.object({
  id: z.uuid(),
  /** Position in the queue. */
  sequenceNumber: z.int(),
  capturedAt: z.iso.datetime(),
  /** The picker's temporary file, until it has been moved to `photoPath`. */
  sourceUri: z.string(),
  photoPath: z.string(),
  /** Null until the user chooses between one PDF and a PDF per page. */
  target: captureTargetSchema.nullable(),
  /** How often processing the resumed job began and neither completed nor failed. */
  interruptionCount: z.int(),
});

export type CaptureTarget = z.infer<typeof captureTargetSchema>;

export type CaptureJob = z.infer<typeof captureJobSchema> & {
  /** True if this launch loaded the job from storage. It is not stored. */
  isResumed?: boolean;
};
