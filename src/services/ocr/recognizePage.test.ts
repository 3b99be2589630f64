import { OCR_SCRIPTS, type OcrScript, type Settings } from '../../model/settings';
import { recognizePage } from './recognizePage';

type Outcomes = Partial<Record<OcrScript, string | Error>>;

const MISREAD_TEXT = 'A BE EXE aa: af';

/** A script that `outcomes` omits finds nothing. */
async function runRecognition(
  outcomes: Outcomes,
  { script = 'auto' as Settings['ocrScript'], languageCode = 'en' } = {},
) {
  const startedScripts: OcrScript[] = [];
  let finishedCount = 0;
  let maxConcurrency = 0;
  async function recognizeText(_imagePath: string, requestedScript: OcrScript) {
    startedScripts.push(requestedScript);
    maxConcurrency = Math.max(maxConcurrency, startedScripts.length - finishedCount);
    const outcome = await Promise.resolve(outcomes[requestedScript] ?? '');
    finishedCount += 1;
    if (outcome instanceof Error) throw outcome;
    return { text: outcome, blocks: [{ text: outcome, lines: [] }] };
  }
  const getLocales = () => [{ languageCode, languageTag: languageCode, regionCode: null }];

  const page = await recognizePage(
    { textRecognizer: { recognizeText }, deviceInfo: { getLocales } },
    { imagePath: 'page.jpg', width: 800, height: 600 },
    script,
  );
  return { page, startedScripts, maxConcurrency };
}

describe('recognizePage', () => {
  test.each([
    ['en', 'latin', 'Invoice 2027-014'],
    ['ja', 'japanese', '請求書をお送りします'],
    ['ja', 'japanese', 'Invoice 2027-014'],
  ])('with locale %s, runs only the %s pass for "%s"', async (languageCode, script, text) => {
    const { startedScripts } = await runRecognition({ [script]: text }, { languageCode });

    expect(startedScripts).toEqual([script]);
  });

  test.each(['영수증', MISREAD_TEXT, ''])(
    'runs a chosen script once if it finds "%s"',
    async (text) => {
      const { startedScripts } = await runRecognition({ korean: text }, { script: 'korean' });

      expect(startedScripts).toEqual(['korean']);
    },
  );

  test.each([MISREAD_TEXT, ''])('tries every script if the first finds "%s"', async (text) => {
    const { startedScripts } = await runRecognition({ latin: text });

    expect(startedScripts).toEqual(OCR_SCRIPTS);
  });

  test('runs one pass at a time', async () => {
    expect((await runRecognition({})).maxConcurrency).toBe(1);
  });

  test.each<[string, Outcomes, OcrScript]>([
    ['the highest score', { chinese: '早君奶加川号', korean: '부동산학개론' }, 'korean'],
    [
      'the earlier of two close scores',
      { chinese: '最高洗涤温度', japanese: '最高洗漏温度計' },
      'chinese',
    ],
    ['implausible text if no script does better', { latin: '12.50' }, 'latin'],
    ['its result if a later pass throws', { latin: MISREAD_TEXT, chinese: new Error() }, 'latin'],
  ])('keeps %s', async (_description, outcomes, expectedScript) => {
    const { page } = await runRecognition(outcomes);

    const text = outcomes[expectedScript];
    expect(page).toMatchObject({ text, blocks: [{ text }] });
  });

  test.each([
    ['throws', new Error('Text recognition failed')],
    ['finds nothing', ''],
    ['finds only whitespace', ' \n'],
  ])('returns no text and no blocks if recognition %s', async (_description, outcome) => {
    const { page } = await runRecognition({ latin: outcome });

    expect(page).toEqual({ text: '', blocks: [] });
  });

  test('tries no other script after an error', async () => {
    const { startedScripts } = await runRecognition({ latin: new Error('Out of memory') });

    expect(startedScripts).toEqual(['latin']);
  });
});
