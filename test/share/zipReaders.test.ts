import { execSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createZipFixture } from './zipFixtures';

/** The sizes are at the boundaries of a deflate block and of a read. */
const SIZES_BY_NAME = {
  'Receipt.pdf': 1,
  'Receipt (2).pdf': 65_535,
  'Zażółć gęślą.pdf': 65_536,
  '請求書.pdf': 4 * 65_535,
  'बिजली का बिल.pdf': 400_000,
  [`${'😀'.repeat(62)}.pdf`]: 1000,
};

let workingDirectory: string;

beforeEach(() => {
  workingDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pageferry-zip-'));
  fs.mkdirSync(path.join(workingDirectory, 'output'));
});

afterEach(() => fs.rmSync(workingDirectory, { recursive: true }));

/** Throws if `command` exits with a warning or an error. */
function runReader(command: string, zip: Uint8Array): string {
  fs.writeFileSync(path.join(workingDirectory, 'all.zip'), zip);
  const env = { ...process.env, LC_ALL: 'C.UTF-8' };
  return execSync(command, { cwd: workingDirectory, env, encoding: 'utf8' });
}

function readOutputFiles(): [string, Buffer][] {
  const outputDirectory = path.join(workingDirectory, 'output');
  return fs
    .readdirSync(outputDirectory)
    .map((name) => [name.normalize('NFC'), fs.readFileSync(path.join(outputDirectory, name))]);
}

test.each([
  ['Info-ZIP', 'unzip -q all.zip -d output'],
  ['7-Zip', '7z x all.zip -ooutput'],
  ['zipfile in Python', 'python3 -m zipfile --extract all.zip output'],
  ['libarchive, streaming from a pipe,', 'cat all.zip | bsdtar -xf - -C output'],
])('%s extracts every name and byte', async (_reader, command) => {
  const { contents, buildZip } = createZipFixture(SIZES_BY_NAME);

  runReader(command, await buildZip());

  const intactNames = readOutputFiles()
    .filter(([name, bytes]) => contents[name]?.equals(bytes))
    .map(([name]) => name);
  expect(intactNames.sort()).toEqual(Object.keys(SIZES_BY_NAME).sort());
});

test.each([
  [2027, '2027-06-15 09:30:00'],
  [1970, '1980-01-01 00:00:00'],
  [2150, '2099-12-31 00:00:00'],
])('stores a date in %i as %s', async (year, expectedDate) => {
  const { buildZip } = createZipFixture({ 'a.pdf': 1 }, new Date(year, 5, 15, 9, 30));

  expect(runReader('python3 -m zipfile --list all.zip', await buildZip())).toContain(expectedDate);
});
