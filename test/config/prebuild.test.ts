import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { en } from '../../src/i18n/locales/en';
import {
  prebuildProjectCopy,
  resolveAndroidAutolinking,
  type AndroidAutolinking,
} from './prebuild';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/PageFerry/Info.plist';

let outputDirectory: string;
let autolinking: AndroidAutolinking;

beforeAll(() => {
  outputDirectory = prebuildProjectCopy();
  autolinking = resolveAndroidAutolinking();
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function resolveOutput(relativePath: string): string {
  return path.join(outputDirectory, relativePath);
}

function readOutput(relativePath: string): string {
  return readFileSync(resolveOutput(relativePath), 'utf8');
}

function readCompactPlist(relativePath: string): string {
  return readOutput(relativePath).replace(/>\s+</g, '><');
}

async function readPermissions(manifestPath: string) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    isBlocked: attributes['tools:node'] === 'remove',
  }));
}

describe('Android', () => {
  test.each([
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ])('sets %s to %s', (attribute, expectedValue) => {
    expect(readOutput(MANIFEST_PATH)).toContain(`${attribute}="${expectedValue}"`);
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes all storage from %s',
    async (section) => {
      const expectedDomains = ['root', 'file', 'database', 'sharedpref', 'external'];

      const rules = await XML.readXMLAsync({
        path: resolveOutput('android/app/src/main/res/xml/data_extraction_rules.xml'),
      });

      expect(rules).toHaveProperty(
        ['data-extraction-rules', section],
        [{ exclude: expectedDomains.map((domain) => ({ $: { domain, path: '.' } })) }],
      );
    },
  );

  test.each([
    'RECORD_AUDIO',
    'READ_MEDIA_AUDIO',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ])('blocks %s', async (name) => {
    const permissions = await readPermissions(resolveOutput(MANIFEST_PATH));

    expect(permissions).toContainEqual({ name, isBlocked: true });
  });

  test('keeps only the used permissions when the library manifests are merged in', async () => {
    const manifestPaths = [resolveOutput(MANIFEST_PATH), ...autolinking.manifestPaths].filter(
      // The parser rejects an empty <manifest> element.
      (manifestPath) => readFileSync(manifestPath, 'utf8').includes('<uses-permission'),
    );

    const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat();
    const mergedNames = new Set(permissions.map(({ name }) => name));
    permissions
      .filter(({ isBlocked }) => isBlocked)
      .forEach(({ name }) => mergedNames.delete(name));

    expect(mergedNames).toEqual(
      new Set(['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'CAMERA', 'INTERNET', 'VIBRATE']),
    );
  });

  test.each(['android.minSdkVersion=29', 'AsyncStorage_db_size_in_MB=100'])(
    'sets %s',
    (property) => {
      expect(readOutput('android/gradle.properties').split('\n')).toContain(property);
    },
  );

  test('compiles the patched image manipulator from source', () => {
    expect(autolinking.buildFromSource).toEqual(['expo-image-manipulator']);
  });
});

describe('iOS', () => {
  test('excludes Documents from backup before React Native starts', () => {
    expect(readOutput('ios/PageFerry/AppDelegate.swift')).toMatch(
      /didFinishLaunching.*\.documentDirectory.*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  test.each(['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])('disables %s', (key) => {
    expect(readCompactPlist(INFO_PLIST_PATH)).toContain(`<key>${key}</key><false/>`);
  });

  test('declares only the camera and local network permissions', () => {
    expect(readOutput(INFO_PLIST_PATH).match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test.each([
    ['NSCameraUsageDescription', en.permissions.camera],
    ['NSLocalNetworkUsageDescription', en.permissions.localNetwork],
  ])('takes %s from the catalogue', (key, expectedText) => {
    expect(readCompactPlist(INFO_PLIST_PATH)).toContain(
      `<key>${key}</key><string>${expectedText}</string>`,
    );
  });

  test('has both prompts, well-formed, in every declared language', () => {
    const [, localizations] = readCompactPlist(INFO_PLIST_PATH).match(
      /CFBundleLocalizations<\/key><array>(.+?)<\/array>/,
    )!;

    const languageTags = [...localizations.matchAll(/<string>(.+?)</g)].map(([, tag]) => tag);
    expect(languageTags).toEqual(['en', 'de', 'es', 'fr', 'zh-Hans', 'ja', 'ko', 'hi']);
    for (const languageTag of languageTags) {
      expect(readOutput(`ios/PageFerry/Supporting/${languageTag}.lproj/InfoPlist.strings`)).toMatch(
        /^NSCameraUsageDescription = "[^"]+";\nNSLocalNetworkUsageDescription = "[^"]+";$/,
      );
    }
  });

  test('disables the updates service', () => {
    expect(readCompactPlist('ios/PageFerry/Supporting/Expo.plist')).toContain(
      '<key>EXUpdatesEnabled</key><false/>',
    );
  });
});
