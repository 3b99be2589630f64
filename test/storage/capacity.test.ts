import { MAX_PAGES_PER_BATCH, MAX_PAGES_PER_DOCUMENT } from '../../src/model/limits';
import { restartTestApp, startTestApp } from '../support/testApp';

const HINDI_LINE = 'भारत एक विशाल देश है और यहाँ अनेक भाषाएँ बोली जाती हैं जिनमें हिन्दी प्रमुख है';

/** The result has no geometry, because only the text counts towards AsyncStorage's limits. */
async function startAppRecognizingHindi(lineCount: number) {
  const text = Array(lineCount).fill(HINDI_LINE).join('\n');
  const app = await startTestApp();
  await app.settingsStore.getState().updateSettings({ ocrScript: 'devanagari' });
  app.adapters.textRecognizer.recognizeText = async () => ({
    text,
    blocks: [{ text, lines: [{ text: HINDI_LINE, elements: [] }] }],
  });
  return { app, text };
}

function listMatchingPageTexts(app, expectedText) {
  return app
    .getPageTexts()
    .flat()
    .filter((pageText) => pageText === expectedText);
}

const FULL_DOCUMENT = Array(MAX_PAGES_PER_DOCUMENT).fill('');

test('2,000 dense Hindi pages persist and reopen within the limits of Android', async () => {
  const { app, text } = await startAppRecognizingHindi(55);
  for (let index = 0; index < MAX_PAGES_PER_BATCH / MAX_PAGES_PER_DOCUMENT; index++) {
    await app.scanDocument(...FULL_DOCUMENT);
  }
  await app.adapters.fileSystem.deletePath('records');

  const reopenedApp = await restartTestApp(app);

  expect(listMatchingPageTexts(reopenedApp, text)).toHaveLength(2000);
});

test('a record that is too large for Android to read back reopens from its file', async () => {
  const { app, text } = await startAppRecognizingHindi(120);
  await app.scanDocument(...FULL_DOCUMENT);

  const reopenedApp = await restartTestApp(app);

  expect(listMatchingPageTexts(reopenedApp, text)).toHaveLength(100);
});
