import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import licences from '../assets/licences.generated.json';

const PLATFORMS = ['android', 'ios'] as const;
const LARGEST_PACKAGE_COUNT = 12;

/** React Native ships the Hermes compiler for Linux only as an x64 binary. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const FORBIDDEN_SOURCE_PATTERNS: Record<string, RegExp> = {
  'development or test code': /^\/?(dev|test|bench|scripts)\//,
  'a web renderer': /node_modules\/(react-native-web|react-dom)\//,
  'an unused font': /(?<!\/Ionicons)\.ttf$/,
  'every date-fns function or locale': /node_modules\/date-fns\/(index|locale)\.c?js$/,
  'every zod locale': /node_modules\/zod\/.*\/locales\/index\./,
};

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function formatKilobytes(byteCount: number): string {
  return `${Math.round(byteCount / 1000).toLocaleString('en')} kB`;
}

function exportBundles(outputDirectory: string): void {
  const args = ['expo', 'export', '--source-maps', '--output-dir', outputDirectory];
  args.push(...PLATFORMS.flatMap((platform) => ['--platform', platform]));
  if (!CAN_COMPILE_BYTECODE) args.push('--no-bytecode');
  execFileSync('npx', args, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function sumSourceBytesByPackage({ sources, sourcesContent }: SourceMap): Map<string, number> {
  const bytesByPackage = new Map<string, number>();
  sources.forEach((source, index) => {
    const name = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1];
    const byteCount = Buffer.byteLength(sourcesContent[index] ?? '');
    if (name) bytesByPackage.set(name, (bytesByPackage.get(name) ?? 0) + byteCount);
  });
  return bytesByPackage;
}

function findViolations(sources: string[], packageNames: string[]): string[] {
  const violations: string[] = [];
  if (!sources.includes('/src/Root.tsx')) {
    violations.push('lacks /src/Root.tsx, so the source paths have an unexpected format');
  }
  for (const [description, pattern] of Object.entries(FORBIDDEN_SOURCE_PATTERNS)) {
    const source = sources.find((candidate) => pattern.test(candidate));
    if (source) violations.push(`contains ${description}: ${source}`);
  }
  for (const packageName of packageNames) {
    if (!licences.packages.some(({ name }) => name === packageName)) {
      violations.push(`contains ${packageName}, which npm run generate:licences has not listed`);
    }
  }
  return violations;
}

function checkBundle(outputDirectory: string, platform: Platform): void {
  const resolveOutput = (relativePath: string): string => path.join(outputDirectory, relativePath);
  const getFileBytes = (relativePath: string): number => statSync(resolveOutput(relativePath)).size;

  const { fileMetadata } = readJson<ExportMetadata>(resolveOutput('metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  const assetBytes = assets.reduce((sum, asset) => sum + getFileBytes(asset.path), 0);
  const sourceMap = readJson<SourceMap>(resolveOutput(`${bundle}.map`));
  const bytesByPackage = sumSourceBytesByPackage(sourceMap);

  console.log(`\n${platform}`);
  console.log(`  Bundle (${path.extname(bundle)}): ${formatKilobytes(getFileBytes(bundle))}`);
  console.log(`  Assets (${assets.length} files): ${formatKilobytes(assetBytes)}`);
  console.log('  Largest packages, by source size:');
  const largestPackages = [...bytesByPackage].sort(([, a], [, b]) => b - a);
  for (const [name, byteCount] of largestPackages.slice(0, LARGEST_PACKAGE_COUNT)) {
    console.log(`${formatKilobytes(byteCount).padStart(12)}  ${name}`);
  }

  for (const violation of findViolations(sourceMap.sources, [...bytesByPackage.keys()])) {
    console.error(`Error: the ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'pageferry-bundles-'));
try {
  console.log('Exporting the Android and iOS bundles…');
  exportBundles(temporaryDirectory);
  PLATFORMS.forEach((platform) => checkBundle(temporaryDirectory, platform));
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
