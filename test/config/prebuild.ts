import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const COPIED_FILES = ['package.json', 'app.json', 'app.config.ts'];
const LINKED_DIRECTORIES = ['assets', 'node_modules', 'plugins', 'src'];

function runTool(name: string, args: string[], cwd = PROJECT_DIRECTORY): string {
  return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin', name), args, {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Prebuild edits package.json, so it runs in a temporary copy. Returns that copy's directory. */
export function prebuildProjectCopy(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'pageferry-prebuild-'));
  for (const name of COPIED_FILES) {
    copyFileSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name));
  }
  for (const name of LINKED_DIRECTORIES) {
    symlinkSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name));
  }
  runTool('expo', ['prebuild', '--no-install'], directory);
  return directory;
}

export interface AndroidAutolinking {
  /** The main manifests of the linked libraries. Those inside Maven dependencies are not here. */
  manifestPaths: string[];
  buildFromSource?: string[];
}

function queryAutolinking<Result>(command: string): Result {
  return JSON.parse(
    runTool('expo-modules-autolinking', [command, '--platform', 'android', '--json']),
  );
}

export function resolveAndroidAutolinking(): AndroidAutolinking {
  type Project = { sourceDir: string };
  const { modules, configuration } = queryAutolinking<{
    modules: { projects: Project[] }[];
    configuration?: { buildFromSource: string[] };
  }>('resolve');
  const { dependencies } = queryAutolinking<{
    dependencies: Record<string, { platforms: { android: Project } }>;
  }>('react-native-config');

  const manifestPaths = [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return { manifestPaths, buildFromSource: configuration?.buildFromSource };
}
