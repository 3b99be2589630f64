import { lightFormat } from 'date-fns/lightFormat';

const MAX_FILE_NAME_BYTES = 255;
/** Besides what Windows forbids: lone surrogates, and marks that could disguise the extension. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069]/gu;
/** A leading dot hides a file on macOS and Linux, and Windows drops trailing dots and spaces. */
const OUTER_DOTS_AND_SPACES = /^[.\s]+|[.\s]+$/g;
/** Windows reserves these names with any extension. */
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i;

const textEncoder = new TextEncoder();

export function countUtf8Bytes(text: string): number {
  return textEncoder.encode(text).length;
}

function sanitizeTitle(title: string): string {
  const baseName = title
    .replace(UNSAFE_CHARACTERS, '_')
    .normalize('NFC')
    .replace(OUTER_DOTS_AND_SPACES, '');
  return baseName === '' || WINDOWS_DEVICE_NAME.test(baseName) ? `_${baseName}` : baseName;
}

/** Shortens `baseName` by whole code points until the file name fits. */
function formatFileName(baseName: string, copyNumber: number): string {
  const suffix = copyNumber === 1 ? '.pdf' : ` (${copyNumber}).pdf`;
  const codePoints = Array.from(baseName);
  while (countUtf8Bytes(codePoints.join('') + suffix) > MAX_FILE_NAME_BYTES) codePoints.pop();
  return codePoints.join('') + suffix;
}

/** Converting in both directions also merges the pairs that one misses, such as σ and ς. */
function foldCase(fileName: string): string {
  return fileName.toLowerCase().toUpperCase().normalize('NFC');
}

/**
 * Returns a function that names one PDF per call. Each name extracts on Windows, macOS and Linux,
 * and differs from the earlier ones even on a case-insensitive file system.
 */
export function createFileNameAllocator(): (title: string) => string {
  const usedKeys = new Set<string>();
  // Equal titles continue from the last number, or naming them would take quadratic time.
  const lastCopyNumbers = new Map<string, number>();

  return (title) => {
    const baseName = sanitizeTitle(title);
    const titleKey = foldCase(formatFileName(baseName, 1));
    let copyNumber = lastCopyNumbers.get(titleKey) ?? 0;
    let fileName: string;
    do {
      copyNumber += 1;
      fileName = formatFileName(baseName, copyNumber);
    } while (usedKeys.has(foldCase(fileName)));
    usedKeys.add(foldCase(fileName));
    lastCopyNumbers.set(titleKey, copyNumber);
    return fileName;
  };
}

/** Uses the local date. */
export function formatZipName(date: Date): string {
  return `documents-${lightFormat(date, 'yyyy-MM-dd')}.zip`;
}
