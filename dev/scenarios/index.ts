import type { Scenario } from '../screenshots/scenario';
import { APP_SCENARIOS } from './app';
import { BATCH_SCENARIOS } from './batch';
import { DOCUMENT_SCENARIOS } from './document';
import { SCAN_SCENARIOS } from './scan';
import { SETTINGS_SCENARIOS } from './settings';
import { SHARE_SCENARIOS } from './share';

export const SCENARIOS: Scenario[] = [
  ...APP_SCENARIOS,
  ...SCAN_SCENARIOS,
  ...BATCH_SCENARIOS,
  ...DOCUMENT_SCENARIOS,
  ...SHARE_SCENARIOS,
  ...SETTINGS_SCENARIOS,
];
