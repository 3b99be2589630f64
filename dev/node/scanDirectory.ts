import fs from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '../../src/model/limits';
import { normalizeTitle, validateTitle } from '../../src/model/title';
import { getErrorMessage } from '../commands/runCommand';
import type { HeadlessApp } from './headlessApp';
import { readJsonFile } from './readJsonFile';
import { readPhoto } from './readPhoto';

const IMAGE_FILE_NAME = /^[^.].*\.(jpe?g|png|webp|hei[cf]|avif|gif|tiff?)$/is;

const titlesSchema = z.record(z.string(), z.string());

/** Returns an empty string, which keeps the default title, if the file name is blank too. */
function chooseTitle(fileName: string, mappedTitle = ''): string {
  const title = normalizeTitle(mappedTitle) || normalizeTitle(path.parse(fileName).name);
  if (validateTitle(title) !== 'tooLong') return title;
  console.error(`Truncated the title of ${fileName} to ${MAX_TITLE_LENGTH} characters`);
  return Array.from(title).slice(0, MAX_TITLE_LENGTH).join('');
}

/** Scans each image as one document, in name order. Reports on stderr those that it skips. */
export async function scanDirectory(app: HeadlessApp, directory: string): Promise<void> {
  const titles = await readJsonFile(path.join(directory, 'titles.json'), titlesSchema);
  const fileNames = (await fs.readdir(directory)).filter((name) => IMAGE_FILE_NAME.test(name));
  for (const fileName of fileNames.sort()) {
    try {
      const photo = await readPhoto(path.join(directory, fileName));
      await app.scanDocument([photo], chooseTitle(fileName, titles?.[fileName]));
    } catch (error) {
      console.error(`Skipped ${fileName}: ${getErrorMessage(error)}`);
    }
  }
}
