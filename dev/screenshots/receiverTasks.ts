import type { i18n as I18n } from 'i18next';

import { renderIndexPage } from '../../src/services/share/receiver/indexPage';
import { renderNotFoundPage } from '../../src/services/share/receiver/notFoundPage';
import { COLOR_SCHEMES, type RenderTask, runInPage } from './pageHelpers';
import { SMALL_PHONE, STANDARD_PHONE } from './phones';
import { SCENARIO_TIME, type SeededDocument } from './scenario';
import { seedDocuments } from './seedDocuments';

const VIEWPORTS = {
  desktop: { width: 1280, height: 800 },
  phone: STANDARD_PHONE,
  small: SMALL_PHONE,
};

/** The rows take their times, page counts and sizes from these, in a cycle. */
const DOCUMENTS: SeededDocument[] = [
  { samples: ['statement'], ageMinutes: 14 },
  { samples: ['boiler-report'], ageMinutes: 12 },
  { samples: ['receipt'], ageMinutes: 9 },
  { samples: ['tenancy-1', 'tenancy-2', 'tenancy-3'], ageMinutes: 6 },
  { samples: ['invoice'], ageMinutes: 3 },
];

const USUAL_TITLES = [
  'Scan 1',
  'Boiler service',
  'Scan 3',
  'Tenancy agreement',
  '2027-01-05 Northwind Supplies',
];

const LONG_AND_NON_LATIN_TITLES = [
  'Zażółć gęślą jaźń',
  'किराया समझौता और बिजली का बिल',
  'عقد الإيجار',
  '令和九年一月分の請求書と領収書',
  'Tenancy agreement for 48 Larch Avenue, signed copy with inventory and meter list',
];

async function renderListing(i18n: I18n, titles: string[]): Promise<string> {
  const { records } = await seedDocuments(DOCUMENTS);
  const documents = titles.flatMap((title, index) => {
    const record = records[index % records.length];
    return record ? { ...record, fileName: `${title}.pdf` } : [];
  });
  return renderIndexPage(i18n, {
    documents,
    createdAt: SCENARIO_TIME,
    zipName: 'documents-2027-01-08.zip',
  });
}

const PAGE_RENDERERS: Record<string, (i18n: I18n) => Promise<string> | string> = {
  'receiver-list': (i18n) => renderListing(i18n, USUAL_TITLES),
  'receiver-1-file': (i18n) => renderListing(i18n, ['Scan 1']),
  'receiver-200-files': (i18n) =>
    renderListing(
      i18n,
      Array.from({ length: 200 }, (_, index) => `Scan ${index + 1}`),
    ),
  'receiver-long-titles': (i18n) => renderListing(i18n, LONG_AND_NON_LATIN_TITLES),
  'receiver-not-found': renderNotFoundPage,
};

export function listReceiverTasks(): RenderTask[] {
  return Object.entries(PAGE_RENDERERS).flatMap(([pageName, renderHtml]) =>
    Object.entries(VIEWPORTS).map(([viewportName, viewport]): RenderTask => {
      const name = `${pageName}.${viewportName}`;
      return {
        name,
        render: (context) =>
          runInPage(context, viewport, async (page) => {
            await page.setContent(await renderHtml(context.i18n));
            // Chromium resolves `system-ui` without the alias in fonts.conf.
            await page.addStyleTag({ content: 'body { font-family: Inter, system-ui }' });
            for (const colorScheme of COLOR_SCHEMES) {
              await page.emulateMedia({ colorScheme });
              await context.saveImage(`${name}.${colorScheme}`, await page.screenshot());
            }
          }),
      };
    }),
  );
}
