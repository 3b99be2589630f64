import type { Scenario, ZipDownload } from '../screenshots/scenario';
import { documents } from './documents';
import { chainSteps, pressButtons, type Step } from './steps';

/** A step in which each client opens the page and then downloads the zip. */
function downloadZips(...downloads: ZipDownload[]): Step {
  return async ({ device }) => {
    for (const download of downloads) {
      await device.openReceiverPage(download.clientIp);
      await device.downloadZip(download);
    }
  };
}

const scenarios: Scenario[] = [
  { name: 'share-checking-network', behavior: { wifiAddress: 'held' } },
  { name: 'share-preparing', behavior: { zipWriting: 'held' } },
  { name: 'share-waiting' },
  {
    name: 'share-while-processing',
    route: '/',
    behavior: { photos: ['letter'], ocr: 'held' },
    runSteps: pressButtons((t) => [
      t('scan.takePhoto'),
      t('scan.badge.label', { count: documents.length }),
    ]),
  },
  {
    name: 'share-longest-address',
    isMain: true,
    settings: { port: 65535 },
    behavior: { wifiAddress: '192.168.100.200' },
  },
  { name: 'share-large-text', fontScale: 2, runSteps: downloadZips({ fraction: 0.451 }) },
  { name: 'share-connection-help', runSteps: ({ page }) => page.clock.fastForward(31_000) },
  { name: 'share-page-opened', runSteps: ({ device }) => device.openReceiverPage() },
  { name: 'share-downloading', isMain: true, runSteps: downloadZips({ fraction: 0.451 }) },
  {
    name: 'share-two-clients',
    runSteps: downloadZips({ fraction: 0.8 }, { clientIp: '192.168.1.57', fraction: 0.25 }),
  },
  { name: 'share-aborted', runSteps: downloadZips({ fraction: 0.6, isAborted: true }) },
  { name: 'share-complete', isMain: true, runSteps: downloadZips({}) },
  {
    name: 'share-auto-clear',
    settings: { autoClearAfterTransfer: true },
    runSteps: downloadZips({}),
  },
  {
    name: 'share-clear-failed',
    runSteps: chainSteps(
      downloadZips({}),
      async ({ device }) => device.changeBehavior({ fileWriting: 'failing' }),
      pressButtons((t) => [t('common.clear')]),
    ),
  },
  { name: 'share-paused', runSteps: async ({ device }) => device.moveToBackground() },
  { name: 'share-no-wifi', isMain: true, behavior: { wifiAddress: null } },
  { name: 'share-empty', documents: [] },
  { name: 'share-no-port', behavior: { busyPortCount: 11 } },
  { name: 'share-no-space', behavior: { freeBytes: 200_000 } },
  {
    name: 'share-too-large',
    documents: documents.map((document) => ({ ...document, pdfBytes: 6e8 })),
  },
  { name: 'share-zip-failed', behavior: { zipWriting: 'failing' } },
  { name: 'share-server-crashed', runSteps: ({ device }) => device.crashServer() },
];

export const SHARE_SCENARIOS: Scenario[] = scenarios.map((scenario) => ({
  route: '/share',
  documents,
  ...scenario,
}));
