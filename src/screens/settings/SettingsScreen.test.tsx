import { screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import licences from '../../../assets/licences.generated.json';
import {
  enterText,
  openApp,
  pressButtons,
  pressControl,
  runAndSettle,
} from '../../../test/support/renderApp';

let app;

beforeEach(async () => {
  app = await openApp('/settings', ['Confidential invoice']);
});

const getSettings = () => app.settingsStore.getState().settings;

test('the text language offers automatic and the five scripts', async () => {
  await pressButtons('Text language');

  const labels = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Automatic', 'Latin', 'Chinese', 'Japanese', 'Korean', 'Devanagari']);
});

test.each([
  ['Text language', 'Devanagari', { ocrScript: 'devanagari' }],
  ['Scan quality', 'High', { scanQuality: 'high' }],
  ['Paper size', 'Letter', { paperSize: 'letter' }],
])('%s can be set to %s', async (setting, option, expectedSettings) => {
  await pressButtons(setting);
  await pressControl(option, 'radio');

  expect(getSettings()).toMatchObject(expectedSettings);
});

test('the dark appearance applies at once', async () => {
  await pressButtons('Appearance');
  await pressControl('Dark', 'radio');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: '#F1F5F9' });
});

test('the app language applies at once', async () => {
  await pressButtons('App language');
  await pressControl('Deutsch', 'radio');

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('auto-clear can be switched on', async () => {
  await pressControl('Clear after download', 'switch');

  expect(getSettings().autoClearAfterTransfer).toBe(true);
});

describe('the port dialog', () => {
  beforeEach(() => pressButtons('Port'));

  test('accepts a port between spaces', async () => {
    await enterText('Port number', ' 9000 ');
    await pressButtons('Save');

    expect(getSettings().port).toBe(9000);
  });

  test('refuses a port below 1024', async () => {
    await enterText('Port number', '80');
    await pressButtons('Save');

    expect(screen.getByText('Enter a number from 1024 to 65535.')).toBeOnTheScreen();
    expect(getSettings().port).toBe(8080);
  });

  test('stays above the keyboard', async () => {
    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

    await runAndSettle(() =>
      DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 336 } }),
    );

    expect(screen.getByTestId('modal-wrapper')).toHaveStyle({ paddingBottom: 336 });
  });
});

describe('"Report a problem"', () => {
  test('fills in the app version and device model, and nothing else', async () => {
    await pressButtons('Report a problem');

    expect(app.adapters.mailComposer.composeMail).toHaveBeenCalledWith({
      recipient: 'support@pageferry.example',
      subject: 'PageFerry problem report',
      body: 'What happened?\n\n\n\nApp version: 1.0.0\nDevice: Pixel 9, Android 16',
    });
  });

  test('shows the support address when there is no mail app', async () => {
    app.adapters.mailComposer.composeMail.mockResolvedValue('unavailable');

    await pressButtons('Report a problem');

    expect(screen.getByText('support@pageferry.example')).toBeOnTheScreen();
  });
});

describe('About', () => {
  beforeEach(() => pressButtons('About'));

  test.each([
    'Version 1.0.0',
    /sends usage metrics to Google, and never your images or text/,
    /Google Play services/,
  ])('shows %s', (text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('shows the text of a licence', async () => {
    const [{ name, textIndex }] = licences.packages;

    await pressButtons('Open-source licences', name);

    expect(screen.getByText(licences.texts[textIndex])).toBeOnTheScreen();
  });
});
