import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import type { TextBlock } from '../../model/textBlock';
import { readBlocks, writeBlocks } from './blocksFile';

const BLOCKS_PATH = 'documents/1/blocks.json';

const BLOCKS: TextBlock[] = [
  {
    text: 'Łódź 𠮷',
    frame: { x: 1, y: 2, width: 90, height: 20 },
    lines: ['Łódź 𠮷'],
    lineLayouts: [
      {
        text: 'Łódź 𠮷',
        cornerPoints: [
          { x: 1, y: 2 },
          { x: 91, y: 4 },
          { x: 90, y: 22 },
          { x: 0, y: 20 },
        ],
        words: [{ text: 'Łódź', frame: { x: 1, y: 2, width: 50, height: 18 } }, { text: '𠮷' }],
      },
    ],
  },
];

/** Installed apps hold files in this format, so it must stay readable. */
const VERSION_1_JSON = `{"version":1,"blocks":[{"text":"Łódź 𠮷","frame":[1,2,90,20],"lines":[{
  "layout":["Łódź 𠮷",null,[1,2,91,4,90,22,0,20]],
  "words":[["Łódź",[1,2,50,18],null],["𠮷",null,null]]}]}]}`;

async function readBlocksFromJson(json: string): Promise<TextBlock[]> {
  const fileSystem = createFakeFileSystem();
  await fileSystem.writeFile(BLOCKS_PATH, json);
  return readBlocks(fileSystem, BLOCKS_PATH);
}

test('written blocks are read back', async () => {
  const fileSystem = createFakeFileSystem();

  await writeBlocks(fileSystem, BLOCKS_PATH, BLOCKS);

  expect(await readBlocks(fileSystem, BLOCKS_PATH)).toEqual(BLOCKS);
});

test('a version 1 file is read', async () => {
  expect(await readBlocksFromJson(VERSION_1_JSON)).toEqual(BLOCKS);
});

test.each([
  ['no content', ''],
  ['truncated JSON', VERSION_1_JSON.slice(0, 60)],
  ['an unknown version', VERSION_1_JSON.replace('"version":1', '"version":2')],
  ['a frame of three numbers', VERSION_1_JSON.replace('[1,2,50,18]', '[1,2,50]')],
  ['a null coordinate', VERSION_1_JSON.replace('[1,2,50,18]', '[1,2,50,null]')],
])('a file with %s has no blocks', async (_defect, json) => {
  expect(await readBlocksFromJson(json)).toEqual([]);
});

test('a missing file has no blocks', async () => {
  expect(await readBlocks(createFakeFileSystem(), BLOCKS_PATH)).toEqual([]);
});

test('a read error on an existing file rejects', async () => {
  const fileSystem = createFakeFileSystem();
  await writeBlocks(fileSystem, BLOCKS_PATH, BLOCKS);
  jest.spyOn(fileSystem, 'readText').mockRejectedValue(new Error('EIO'));

  await expect(readBlocks(fileSystem, BLOCKS_PATH)).rejects.toThrow('EIO');
});
