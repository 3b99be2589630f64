import type { Settings } from '../../model/settings';
import type { Adapters } from '../../platform/adapters';
import type { BatchRepository } from './batchRepository';
import type { PageProcessor } from './pageProcessor';

/** What every operation that creates or changes documents depends on. */
export interface DocumentServices {
  adapters: Adapters;
  repository: BatchRepository;
  pageProcessor: PageProcessor;
  getSettings: () => Settings;
}
