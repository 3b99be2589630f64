import type { Scenario, SeededDocument } from '../screenshots/scenario';

const DOCUMENTS: SeededDocument[] = [
  { samples: ['letter'], ageMinutes: 950, isSent: true },
  { samples: ['statement'], ageMinutes: 943 },
  { samples: ['boiler-report'], title: 'Boiler service', ageMinutes: 939 },
  { samples: ['form'], ageMinutes: 25 },
  { samples: ['drawing'], ageMinutes: 18 },
  { samples: ['receipt'], ageMinutes: 14 },
  { samples: ['tenancy-1', 'tenancy-2', 'tenancy-3'], title: 'Tenancy agreement', ageMinutes: 10 },
  { samples: ['invoice'], ageMinutes: 3 },
];

export const SCENARIOS: Scenario[] = [
  { name: 'document-many-pages', isMain: true, route: '/document/{6}', documents: DOCUMENTS },
  {
    name: 'scan-recognizing',
    documents: DOCUMENTS,
    behavior: { photos: ['letter'], ocr: 'held' },
    runSteps: ({ page, t }) => page.getByRole('button', { name: t('common.save') }).click(),
  },
  {
    name: 'share-downloading',
    isMain: true,
    route: '/share',
    documents: DOCUMENTS,
    settings: { port: 65535 },
    behavior: { wifiAddress: '192.168.100.200' },
    async runSteps({ device }) {
      await device.openReceiverPage('192.168.100.40');
      await device.downloadZip({ clientIp: '192.168.100.40', fraction: 0.45 });
    },
  },
];
