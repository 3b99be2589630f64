import type { Settings } from '../../model/settings';
import type { Adapters } from '../../platform/adapters';
import type { RecordStorage } from '../storage/recordStorage';
import type { BatchRepository } from './batchRepository';
import type { PageProcessor } from './pageProcessor';

/** What every operation that creates or changes documents depends on. */
export interface DocumentServices {
  adapters: Adapters;
  recordStorage: RecordStorage;
  repository: BatchRepository;
  pageProcessor: PageProcessor;
  getSettings: () => Settings;
}
