import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { unzipSync } from 'fflate';

import { openApp, pressButtons, sendRequest } from '../support/renderApp';

test('150 stack-scanned receipts become a served zip of 150 named PDFs in 8 taps', async () => {
  const dates = Array.from({ length: 150 }, (_, index) => addDays(new Date(2024, 0, 1), index));
  const app = await openApp();
  app.adapters.photoSources.supplyPhotos(
    ...dates.map(
      (date) => `Corner Bakery\n${format(date, 'd MMMM yyyy')}\nRye loaf 3.20\nTotal 3.20`,
    ),
  );

  await pressButtons(
    'Scan a stack',
    'A PDF per page',
    'Batch',
    'Select',
    'Select all',
    'Suggest names',
    'Apply 150 names',
    'Share',
  );

  const files = unzipSync((await sendRequest(app, '/all.zip')).body);
  expect(Object.keys(files)).toEqual(
    dates.map((date) => `${format(date, 'yyyy-MM-dd')} Corner Bakery.pdf`),
  );
});
