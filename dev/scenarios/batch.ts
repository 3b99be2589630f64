import type { Scenario } from '../screenshots/scenario';
import { documents, INVOICE_TITLE } from './documents';
import { chainSteps, fillInput, pressButtons, type Step } from './steps';

const openRowMenu = pressButtons((t) => [t('batch.rowActions', { title: INVOICE_TITLE })]);
const openRenameDialog = chainSteps(
  openRowMenu,
  pressButtons((t) => [t('common.rename')]),
);

function selectDocuments(...titles: string[]): Step {
  return chainSteps(
    pressButtons((t) => [t('batch.selection.start')]),
    ...titles.map(
      (name): Step =>
        ({ page }) =>
          page.getByRole('checkbox', { name }).click(),
    ),
  );
}

const swipeRow: Step = async ({ page }) => {
  await page.getByText(INVOICE_TITLE).hover({ position: { x: 180, y: 8 } });
  await page.mouse.down();
  const box = await page.getByText(INVOICE_TITLE).boundingBox();
  await page.mouse.move(40, (box?.y ?? 0) + 8, { steps: 12 });
  await page.mouse.up();
};

const scenarios: Scenario[] = [
  { name: 'batch-empty', documents: [] },
  { name: 'batch-list', isMain: true },
  { name: 'batch-large-text', fontScale: 2 },
  {
    name: 'batch-ocr-statuses',
    documents: [
      {
        samples: ['letter'],
        title: 'Letter from the bank about the change to the overdraft limit, signed copy',
        isSent: true,
        ageMinutes: 5000,
      },
      { samples: ['form', 'drawing'] },
      { samples: ['drawing'] },
      { samples: ['invoice'], title: INVOICE_TITLE },
    ],
    behavior: { photos: ['letter'], ocr: 'held' },
    runSteps: chainSteps(
      openRowMenu,
      pressButtons((t) => [t('document.addPage')]),
    ),
  },
  { name: 'batch-matches', isMain: true, runSteps: fillInput('searchbox', 'invoice') },
  { name: 'batch-title-match', runSteps: fillInput('searchbox', 'service') },
  { name: 'batch-no-matches', runSteps: fillInput('searchbox', 'passport') },
  { name: 'batch-swipe-actions', runSteps: swipeRow },
  { name: 'batch-row-menu', runSteps: openRowMenu },
  { name: 'batch-rename', isMain: true, runSteps: openRenameDialog },
  {
    name: 'batch-rename-invalid',
    runSteps: chainSteps(openRenameDialog, fillInput('textbox', ' ')),
  },
  {
    name: 'batch-rename-failed',
    behavior: { fileWriting: 'failing' },
    runSteps: chainSteps(
      openRenameDialog,
      fillInput('textbox', 'Office supplies'),
      pressButtons((t) => [t('common.save')]),
    ),
  },
  {
    name: 'batch-delete',
    runSteps: chainSteps(
      openRowMenu,
      pressButtons((t) => [t('common.delete')]),
    ),
  },
  { name: 'batch-clear', runSteps: pressButtons((t) => [t('batch.clear.action')]) },
  {
    name: 'batch-selection',
    isMain: true,
    runSteps: selectDocuments(INVOICE_TITLE, 'Tenancy agreement'),
  },
  {
    name: 'batch-merge',
    runSteps: chainSteps(
      selectDocuments(INVOICE_TITLE, 'Tenancy agreement'),
      pressButtons((t) => [t('batch.merge.action')]),
    ),
  },
  {
    name: 'batch-suggest-names',
    isMain: true,
    runSteps: pressButtons((t) => [
      t('batch.selection.start'),
      t('batch.selection.selectAll'),
      t('batch.names.action'),
    ]),
  },
  {
    name: 'batch-no-names',
    runSteps: chainSteps(
      selectDocuments('Tenancy agreement'),
      pressButtons((t) => [t('batch.names.action')]),
    ),
  },
];

export const BATCH_SCENARIOS: Scenario[] = scenarios.map((scenario) => ({
  route: '/batch',
  documents,
  ...scenario,
}));
