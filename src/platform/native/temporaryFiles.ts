import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Not documented by Google: the name is the one that other apps using the scanner report. */
const ANDROID_SCANNER_DIRECTORY_NAME = 'mlkit_docscan_ui_client';

const PHOTO_DIRECTORY_NAMES = ['ImagePicker', ANDROID_SCANNER_DIRECTORY_NAME];
const MANIPULATOR_DIRECTORY_NAME = 'ImageManipulator';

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

function listFiles(directory: Directory): File[] {
  // The system can remove the cache directory when storage is low.
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

/** What the camera, the picker and the scanner wrote and `importFile` has not moved, oldest first. */
export function listUnimportedPhotos(): File[] {
  return [
    ...PHOTO_DIRECTORY_NAMES.flatMap((name) => listFiles(new Directory(Paths.cache, name))),
    ...listFiles(Paths.cache).filter(({ name }) => IOS_PICKER_FILE_PATTERN.test(name)),
    ...listFiles(Paths.document).filter(({ name }) => name.startsWith(IOS_SCANNER_FILE_PREFIX)),
  ].sort((a, b) => (a.lastModified ?? 0) - (b.lastModified ?? 0) || a.name.localeCompare(b.name));
}

export async function deleteTemporaryFiles(): Promise<void> {
  const manipulatorFiles = listFiles(new Directory(Paths.cache, MANIPULATOR_DIRECTORY_NAME));
  [...listUnimportedPhotos(), ...manipulatorFiles].forEach((file) => file.delete());
  await Image.clearDiskCache();
}
