import TextRecognition from '@react-native-ml-kit/text-recognition';

import { fileSystem } from './fileSystem';
import { createNativeTextRecognizer } from './textRecognizer';

const RESULT = { text: 'Invoice', blocks: [] };

const { recognizeText } = createNativeTextRecognizer(fileSystem);
const recognize = jest.spyOn(TextRecognition, 'recognize');

beforeEach(async () => {
  recognize.mockReset().mockResolvedValue(RESULT);
  await fileSystem.writeFile('page 1.jpg', 'image');
  await fileSystem.writeFile('empty.jpg', '');
});

test.each([
  ['latin', 'Latin'],
  ['chinese', 'Chinese'],
  ['japanese', 'Japanese'],
  ['korean', 'Korean'],
  ['devanagari', 'Devanagari'],
] as const)('passes an encoded URI, and script %s as %s', async (script, expectedScript) => {
  await recognizeText('page 1.jpg', script);

  expect(recognize).toHaveBeenCalledWith(
    'file:///mock/document/scans/page%201.jpg',
    expectedScript,
  );
});

test("resolves with ML Kit's result", async () => {
  expect(await recognizeText('page 1.jpg', 'latin')).toEqual(RESULT);
});

test('rejects when ML Kit rejects', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));

  await expect(recognizeText('page 1.jpg', 'latin')).rejects.toThrow('Text recognition failed');
});

test.each(['missing.jpg', 'empty.jpg'])('rejects %s without calling ML Kit', async (imagePath) => {
  await expect(recognizeText(imagePath, 'latin')).rejects.toThrow('missing or empty');
  expect(recognize).not.toHaveBeenCalled();
});
