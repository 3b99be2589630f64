import { fireEvent, screen } from 'expo-router/testing-library';

import {
  enterText,
  openApp,
  pressButtons,
  pressControl,
  runAndSettle,
  sendRequest,
  spyOnBackButton,
} from '../../../test/support/renderApp';

let app, pressBackButton;

beforeEach(async () => {
  pressBackButton = spyOnBackButton();
  app = await openApp('/batch', [
    'Northwind Supplies\nInvoice for paper\nTotal 24.00',
    'Corner Bakery\nReceipt for bread\nTotal 3.20',
    '',
  ]);
});

const getTitles = () => app.getDocuments().map(({ title }) => title);

async function selectDocuments(...titles) {
  await pressButtons('Select');
  for (const title of titles) await pressControl(title, 'checkbox');
}

test('a long press starts a selection', async () => {
  await runAndSettle(() => fireEvent(screen.getByText('Scan 1'), 'longPress'));

  expect(screen.getByRole('checkbox', { name: 'Scan 1' })).toBeChecked();
});

test('Android back closes a dialog before it ends the selection', async () => {
  await selectDocuments('Scan 1');
  await pressButtons('Delete');

  await pressBackButton();
  expect(screen.queryByText('Delete the selection?')).toBeNull();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();

  await pressBackButton();
  expect(screen.getByRole('heading', { name: 'Batch' })).toBeOnTheScreen();
});

test.each([
  [['Select all'], '2 selected'],
  [['Select all', 'Select none'], '1 selected'],
])('%j during a search keeps the earlier selection', async (buttons, expectedTitle) => {
  await selectDocuments('Scan 1');
  await enterText('Search titles and text', 'bakery');

  await pressButtons(...buttons);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('Delete removes the selected documents', async () => {
  await selectDocuments('Scan 1', 'Scan 3');

  await pressButtons('Delete', 'Delete');

  expect(getTitles()).toEqual(['Scan 2']);
});

test('Merge joins the selected documents', async () => {
  await selectDocuments('Scan 3', 'Scan 1');

  await pressButtons('Merge', 'Merge');

  expect(app.getDocuments().map(({ pages }) => pages.length)).toEqual([2, 1]);
});

test('Merge explains the page limit', async () => {
  await runAndSettle(() => app.simulateLongDocument(100));
  await selectDocuments('Scan 4', 'Scan 1');

  await pressButtons('Merge');

  expect(screen.getByText(/holds 100 pages, and these have 101/)).toBeOnTheScreen();
});

test('Clear after sharing a selection removes only that selection', async () => {
  await selectDocuments('Scan 2');
  await pressButtons('Share');
  await sendRequest(app, '/all.zip');

  await pressButtons('Clear');

  expect(getTitles()).toEqual(['Scan 1', 'Scan 3']);
});

test('a transferred document that is kept shows "Sent"', async () => {
  await selectDocuments('Scan 2');
  await pressButtons('Share');
  await sendRequest(app, '/all.zip');

  await pressButtons('Keep', 'Back');

  expect(screen.getByRole('checkbox', { name: 'Scan 2' })).toContainElement(
    screen.getByText('Sent'),
  );
});

test('Suggest names applies only the names that stay checked', async () => {
  await pressButtons('Select', 'Select all', 'Suggest names');

  await pressControl('Corner Bakery', 'checkbox');
  await pressButtons('Apply 1 name');

  expect(getTitles()).toEqual(['Northwind Supplies', 'Scan 2', 'Scan 3']);
});

test('Suggest names says so when it has none', async () => {
  await selectDocuments('Scan 3');

  await pressButtons('Suggest names');

  expect(screen.getByText('No names to suggest')).toBeOnTheScreen();
});
