import type { SeededDocument } from '../screenshots/scenario';

export const documents: SeededDocument[] = [
  { samples: ['letter'], ageMinutes: 950, isSent: true },
  { samples: ['statement'], ageMinutes: 943, isSent: true },
  { samples: ['form'], ageMinutes: 941 },
  { samples: ['boiler-report'], title: 'Boiler service', ageMinutes: 939, isSent: true },
  { samples: ['drawing'], ageMinutes: 18 },
  { samples: ['receipt'], ageMinutes: 14 },
  { samples: ['tenancy-1', 'tenancy-2', 'tenancy-3'], title: 'Tenancy agreement', ageMinutes: 10 },
  { samples: ['invoice'], ageMinutes: 3 },
];

export const DRAWING_ROUTE = '/document/{4}';
export const TENANCY_ROUTE = '/document/{6}';
export const INVOICE_ROUTE = '/document/{7}';
export const INVOICE_TITLE = 'Scan 8';
