import type { Scenario } from '../screenshots/scenario';
import { documents, DRAWING_ROUTE, INVOICE_ROUTE, TENANCY_ROUTE } from './documents';
import { chainSteps, pressButtons, type Step } from './steps';

const addPage = pressButtons((t) => [t('document.addPage')]);
const openSecondPageMenu = pressButtons((t) => [
  t('document.pageLabel', { position: 2, total: 3 }),
  t('document.more'),
]);

const MAX_ZOOM_ATTEMPTS = 5;

/** On a busy machine, two clicks can be too far apart to count as a double tap. */
const zoomIntoPage: Step = async ({ page, waitUntilIdle }) => {
  for (let attempt = 0; attempt < MAX_ZOOM_ATTEMPTS; attempt++) {
    await page.mouse.dblclick(90, 150, { delay: 30 });
    await waitUntilIdle();
    const isZoomed = await page.evaluate(() =>
      [...document.images].some((image) => image.getBoundingClientRect().width > innerWidth),
    );
    if (isZoomed) return;
  }
  throw new Error(`The page did not zoom after ${MAX_ZOOM_ATTEMPTS} double taps`);
};

const scenarios: Scenario[] = [
  { name: 'document-one-page', route: INVOICE_ROUTE },
  { name: 'document-many-pages', isMain: true },
  { name: 'document-large-text', fontScale: 2 },
  { name: 'document-search-match', route: `${TENANCY_ROUTE}?query=notice` },
  {
    name: 'document-zoomed',
    route: INVOICE_ROUTE,
    runSteps: zoomIntoPage,
  },
  { name: 'document-text-expanded', runSteps: pressButtons((t) => [t('document.text.expand')]) },
  { name: 'document-text-copied', runSteps: pressButtons((t) => [t('document.text.copy')]) },
  {
    name: 'document-ocr-pending',
    behavior: { ocr: 'held' },
    runSteps: pressButtons((t) => [t('document.rotate')]),
  },
  { name: 'document-ocr-failed', isMain: true, route: DRAWING_ROUTE },
  {
    name: 'document-adding-page',
    behavior: { photos: ['letter'], ocr: 'held' },
    runSteps: addPage,
  },
  { name: 'document-adding-failed', behavior: { photos: ['unreadable'] }, runSteps: addPage },
  {
    name: 'document-full',
    route: '/document/{0}',
    documents: [{ samples: ['form'], repeatCount: 100 }],
    runSteps: addPage,
  },
  {
    name: 'document-reordering',
    isMain: true,
    runSteps: pressButtons((t) => [t('document.reorder.action'), t('document.reorder.later')]),
  },
  { name: 'document-language', runSteps: pressButtons((t) => [t('document.language.action')]) },
  { name: 'document-page-menu', runSteps: openSecondPageMenu },
  {
    name: 'document-delete-page',
    runSteps: chainSteps(
      openSecondPageMenu,
      pressButtons((t) => [t('document.deletePage.action')]),
    ),
  },
  { name: 'document-not-found', route: '/document/missing', documents: [] },
];

export const DOCUMENT_SCENARIOS: Scenario[] = scenarios.map((scenario) => ({
  route: TENANCY_ROUTE,
  documents,
  ...scenario,
}));
