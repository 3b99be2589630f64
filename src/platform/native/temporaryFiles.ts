import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Not documented by Google: the name is the one that other apps using the scanner report. */
const ANDROID_SCANNER_DIRECTORY_NAME = 'mlkit_docscan_ui_client';

const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', ANDROID_SCANNER_DIRECTORY_NAME];

/** The iOS picker can also write `<UUID>.<extension>` directly into the cache directory. */
const IOS_PICKER_FILE_PATTERN = /^[\da-f-]{36}\.(jpe?g|png|hei[cf]|webp|avif|gif|tiff?|bmp|dng)$/i;

/** The iOS scanner writes its pages directly into the document directory. */
const IOS_SCANNER_FILE_PREFIX = 'DOCUMENT_SCAN_';

/** Whether `file` is a copy that the app owns, and may therefore move. */
export function isTemporaryFile({ uri }: File): boolean {
  return (
    uri.startsWith(Paths.cache.uri) ||
    uri.startsWith(Paths.join(Paths.document, IOS_SCANNER_FILE_PREFIX))
  );
}

/**
 * The pages that the Android scanner wrote and `importFile` has not moved, oldest first. The library
 * drops their result if the system destroys the app while the scanner is open.
 */
export function listUnimportedScannerUris(): string[] {
  const directory = new Directory(Paths.cache, ANDROID_SCANNER_DIRECTORY_NAME);
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .sort((a, b) => (a.lastModified ?? 0) - (b.lastModified ?? 0) || a.name.localeCompare(b.name))
    .map(({ uri }) => uri);
}

export async function deleteTemporaryFiles(): Promise<void> {
  // The system can remove the cache directory when storage is low.
  const cacheEntries = Paths.cache.exists ? Paths.cache.list() : [];
  const temporaryEntries = [
    ...cacheEntries.filter(
      ({ name }) => CACHE_DIRECTORY_NAMES.includes(name) || IOS_PICKER_FILE_PATTERN.test(name),
    ),
    ...Paths.document.list().filter(({ name }) => name.startsWith(IOS_SCANNER_FILE_PREFIX)),
  ];
  temporaryEntries.forEach((entry) => entry.delete());
  await Image.clearDiskCache();
}
