import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildExtraConfig, escapeConfigString } from './config';
import type { Resource } from './resources';

const PAGE: Resource = { route: { kind: 'page' }, filePath: 'a', contentType: 'a/b', headers: {} };

function buildConfig(resourceCount: number): string {
  return buildExtraConfig({
    host: '192.168.1.23:8080',
    resources: new Map(Array.from({ length: resourceCount }, (_, index) => [`/${index}`, PAGE])),
    logPath: 'transfer.log',
    errorPageDirectory: 'errors',
    rootPath: '/private',
  });
}

function readPackageFile(filePath: string): string {
  const manifestPath = require.resolve('@dr.pogodin/react-native-static-server/package.json');
  return readFileSync(path.join(path.dirname(manifestPath), filePath), 'utf8');
}

describe('escapeConfigString', () => {
  test('escapes quotes and nothing else', () => {
    expect(escapeConfigString(String.raw`a "b" \c #d`)).toBe(String.raw`a \"b\" \c #d`);
  });

  test('rejects a final backslash, which would escape the closing quote', () => {
    expect(() => escapeConfigString('a\\')).toThrow(RangeError);
  });
});

describe('buildExtraConfig', () => {
  test('rejects a resource count at which lighttpd would abort the app', () => {
    expect(() => buildConfig(4094)).toThrow('at most 4000 entries, received 4094');
  });

  test("loads only modules in the phone builds' static module table", () => {
    const staticModules = readPackageFile('CMakeLists.txt').match(/(?<=^ +PLUGIN_INIT\()\w+/gm);
    const loadedModules = buildConfig(1).match(/\bmod_\w+/g) as string[];

    expect(staticModules).toEqual(expect.arrayContaining(loadedModules));
  });

  test.each(['android/build.gradle', 'ReactNativeStaticServer.podspec'])(
    'can use regular expressions, because %s leaves PCRE2 enabled',
    (buildFile) => {
      expect(readPackageFile('lighttpd1.4/src/CMakeLists.txt')).toMatch(/option\(WITH_PCRE2 .* ON/);
      expect(readPackageFile(buildFile)).not.toContain('WITH_PCRE2');
    },
  );
});
