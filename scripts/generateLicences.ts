import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { decodeHTMLStrict } from 'entities';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/licences.generated.json');

/**
 * Packages that are declared as runtime dependencies but serve only builds, types or the web.
 * `npm run check:bundles` fails if this list hides a package that is in a bundle.
 */
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@types\/|^@radix-ui\/react-tabs$/,
  /^@babel\/(?!runtime$)|^babel-/,
  /^@expo\/(cli|config|config-plugins|env|fingerprint|image-utils|schema-utils)$/,
  /^@expo\/(expo-modules-macros-plugin|local-build-cache-provider|metro|metro-config)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^expo-(build-properties|modules-autolinking)$/,
  /^(commander|hermes-compiler|metro-source-map|patch-package|react-devtools-core)$/,
  /^(chalk|loose-envify|pngjs|type-fest)$/,
  /^(convert-source-map|sf-symbols-typescript|tinyglobby|vaul|ws|xml2js|yargs)$/,
];

/** C libraries that the static server compiles into the app. */
const EMBEDDED_LIBRARIES = [
  { name: 'lighttpd', version: '1.4.83', licence: 'BSD-3-Clause', file: 'lighttpd1.4/COPYING' },
  {
    name: 'PCRE2',
    version: '10.46',
    licence: 'BSD-3-Clause WITH PCRE2-exception',
    file: 'pcre2/LICENCE.md',
  },
];

interface PackageManifest {
  name: string;
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
}

interface Notice {
  name: string;
  version: string;
  licence: string;
  text: string;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(name: string, dependentDirectory: string): string {
  const directory = createRequire(path.join(dependentDirectory, 'package.json'))
    .resolve.paths(`${name}/package.json`)
    ?.map((modulesDirectory) => path.join(modulesDirectory, name))
    .find((candidate) => existsSync(candidate));
  if (!directory) throw new Error(`${name}, required by ${dependentDirectory}, is not installed`);
  return directory;
}

function listShippedPackageDirectories(): string[] {
  const directories = new Set([PROJECT_DIRECTORY]);
  // A Set's iterator also visits the entries that are added during iteration.
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter((name) => !UNSHIPPED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name)))
      .forEach((name) => directories.add(findPackageDirectory(name, directory)));
  }
  directories.delete(PROJECT_DIRECTORY);
  return [...directories];
}

/** Joins hard-wrapped lines into paragraphs, so that the text reflows on a narrow screen. */
function readLicenceText(filePath: string): string {
  return decodeHTMLStrict(readFileSync(filePath, 'utf8'))
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readPackageNotice(directory: string): Notice {
  const { name, version, license: licence } = readManifest(directory);
  if (!licence) throw new Error(`${name}@${version} has no "license" field`);
  const texts = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|copying|notice)/i.test(fileName))
    .map((fileName) => readLicenceText(path.join(directory, fileName)));
  const text = texts.join('\n\n') || `${licence}: https://spdx.org/licenses/${licence}.html`;
  return { name, version, licence, text };
}

const serverDirectory = findPackageDirectory(
  '@dr.pogodin/react-native-static-server',
  PROJECT_DIRECTORY,
);
const allNotices = [
  ...listShippedPackageDirectories().map(readPackageNotice),
  ...EMBEDDED_LIBRARIES.map(({ file, ...library }) => ({
    ...library,
    text: readLicenceText(path.join(serverDirectory, file)),
  })),
];
// npm can install one version of a package in several directories.
const noticesById = new Map(
  allNotices.map((notice) => [`${notice.name}@${notice.version}`, notice]),
);
const notices = [...noticesById.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
const texts = [...new Set(notices.map(({ text }) => text))];
const packages = notices.map(({ text, ...fields }) => ({
  ...fields,
  textIndex: texts.indexOf(text),
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts })}\n`);
console.log(`Wrote ${packages.length} packages and ${texts.length} licence texts`);
