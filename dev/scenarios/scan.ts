import type { Scenario } from '../screenshots/scenario';
import { documents } from './documents';
import { pressButtons } from './steps';

const takePhoto = pressButtons((t) => [t('scan.takePhoto')]);
const scanStack = pressButtons((t) => [t('scan.scanStack')]);

export const SCAN_SCENARIOS: Scenario[] = [
  { name: 'scan-first-launch', isMain: true },
  { name: 'scan-documents', isMain: true, documents },
  { name: 'scan-large-text', fontScale: 2, documents },
  {
    name: 'scan-recognizing',
    documents,
    behavior: { photos: ['letter'], ocr: 'held' },
    runSteps: takePhoto,
  },
  {
    name: 'scan-creating-pdf',
    behavior: { photos: ['invoice'], pdfWriting: 'held' },
    runSteps: takePhoto,
  },
  {
    name: 'scan-several-queued',
    isMain: true,
    documents,
    behavior: { photos: ['letter', 'form', 'receipt'], ocr: 'held' },
    runSteps: pressButtons((t) => [t('scan.scanStack'), t('scan.grouping.pdfPerPage')]),
  },
  {
    name: 'scan-grouping',
    isMain: true,
    documents,
    behavior: { photos: ['letter', 'form', 'receipt'] },
    runSteps: scanStack,
  },
  {
    name: 'scan-saved-without-text',
    documents,
    behavior: { photos: ['drawing'] },
    runSteps: takePhoto,
  },
  {
    name: 'scan-save-failed',
    documents,
    behavior: { photos: ['letter'], pdfWriting: 'failing' },
    runSteps: takePhoto,
  },
  {
    name: 'scan-unreadable-photo',
    documents,
    behavior: { photos: ['unreadable'] },
    runSteps: takePhoto,
  },
  {
    name: 'scan-discard',
    documents,
    behavior: { photos: ['unreadable'] },
    runSteps: pressButtons((t) => [t('scan.takePhoto'), t('scan.failure.discard')]),
  },
  {
    name: 'scan-camera-denied',
    isMain: true,
    behavior: { isCameraDenied: true },
    runSteps: takePhoto,
  },
  { name: 'scan-camera-unavailable', behavior: { photos: 'unavailable' }, runSteps: takePhoto },
  { name: 'scan-scanner-unavailable', behavior: { photos: 'unavailable' }, runSteps: scanStack },
  {
    name: 'scan-picker-unavailable',
    behavior: { photos: 'unavailable' },
    runSteps: pressButtons((t) => [t('scan.import')]),
  },
  {
    name: 'scan-storage-almost-full',
    documents,
    behavior: { freeBytes: 20e6 },
    runSteps: takePhoto,
  },
  {
    name: 'scan-batch-full',
    documents: Array.from({ length: 20 }, () => ({ samples: ['form'], repeatCount: 100 })),
    runSteps: takePhoto,
  },
];
