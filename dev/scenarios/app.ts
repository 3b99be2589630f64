import type { Scenario } from '../screenshots/scenario';

export const APP_SCENARIOS: Scenario[] = [
  { name: 'app-splash', behavior: { storageReading: 'held' } },
  { name: 'app-storage-unreadable', behavior: { storageReading: 'failing' } },
  { name: 'app-unexpected-error', hasRenderError: true, documents: [{ samples: ['invoice'] }] },
  { name: 'app-unknown-route', route: '/unknown' },
];
