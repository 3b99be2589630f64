import { z } from 'zod';

import { batchSchema, type Batch } from '../../model/batch';
import {
  captureJobSchema,
  captureTargetSchema,
  type CaptureJob,
  type CaptureTarget,
} from '../../model/captureJob';
import { documentRecordSchema, type DocumentRecord } from '../../model/document';
import { settingsSchema, type Settings } from '../../model/settings';
import type { JournalEntry } from './journal';
import { parseJson } from './parseJson';

const FORMAT_VERSION = 1;

/** A stored value: the format version and one record, under the name of its type. */
const envelopeSchema = z
  .object({
    formatVersion: z.literal(FORMAT_VERSION),
    batch: batchSchema.optional(),
    settings: settingsSchema.optional(),
    captureTarget: captureTargetSchema.optional(),
    sentRevisionIds: z.array(z.uuid()).optional(),
    document: documentRecordSchema.optional(),
    job: captureJobSchema.optional(),
  })
  .refine((envelope) => Object.keys(envelope).length === 2, 'Expected exactly one record');

export type Envelope = z.infer<typeof envelopeSchema>;

export interface StoredRecords {
  batch?: Batch;
  settings?: Settings;
  /** The target of the most recent camera launch. */
  captureTarget?: CaptureTarget;
  /** Kept apart from the documents, so that a transfer does not rewrite every record. */
  sentRevisionIds?: string[];
  documents: DocumentRecord[];
  jobs: CaptureJob[];
}

/** The records to write and the records and files to delete, as one atomic change. */
export interface RecordChange extends Partial<StoredRecords> {
  deletedDocumentIds?: string[];
  /** Their photos are deleted with them. */
  deletedJobs?: CaptureJob[];
  obsoletePaths?: string[];
}

/** Parsing drops derived fields, and refuses a record that could not be read back. */
function encodeEnvelope(record: Omit<Envelope, 'formatVersion'>): string {
  return JSON.stringify(envelopeSchema.parse({ formatVersion: FORMAT_VERSION, ...record }));
}

export function decodeEnvelope(json: string): Envelope | null {
  return parseJson(json, envelopeSchema);
}

export function encodeChange({
  batch,
  settings,
  captureTarget,
  sentRevisionIds,
  documents = [],
  jobs = [],
  deletedDocumentIds = [],
  deletedJobs = [],
  obsoletePaths = [],
}: RecordChange): JournalEntry {
  const values: JournalEntry['values'] = {};
  if (batch) values.batch = encodeEnvelope({ batch });
  if (settings) values.settings = encodeEnvelope({ settings });
  if (captureTarget) values.captureTarget = encodeEnvelope({ captureTarget });
  if (sentRevisionIds) values.sentRevisionIds = encodeEnvelope({ sentRevisionIds });
  for (const document of documents)
    values[`document.${document.id}`] = encodeEnvelope({ document });
  for (const id of deletedDocumentIds) values[`document.${id}`] = null;
  for (const job of jobs) values[`job.${job.id}`] = encodeEnvelope({ job });
  for (const job of deletedJobs) values[`job.${job.id}`] = null;
  return { values, obsoletePaths: [...obsoletePaths, ...deletedJobs.map((job) => job.photoPath)] };
}

export function collectRecords(envelopes: Envelope[]): StoredRecords {
  return {
    batch: envelopes.find((envelope) => envelope.batch)?.batch,
    settings: envelopes.find((envelope) => envelope.settings)?.settings,
    captureTarget: envelopes.find((envelope) => envelope.captureTarget)?.captureTarget,
    sentRevisionIds: envelopes.find((envelope) => envelope.sentRevisionIds)?.sentRevisionIds,
    documents: envelopes
      .flatMap((envelope) => envelope.document ?? [])
      .sort((left, right) => left.scanNumber - right.scanNumber),
    jobs: envelopes
      .flatMap((envelope) => envelope.job ?? [])
      .sort((left, right) => left.sequenceNumber - right.sequenceNumber),
  };
}
