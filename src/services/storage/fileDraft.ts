import type { Adapters } from '../../platform/adapters';
import type { FileSystem } from '../../platform/fileSystem';

const FILES_DIRECTORY = 'files';
const MARKER_DIRECTORY = 'drafts';

export type FileKind = 'page.jpg' | 'thumbnail.jpg' | 'blocks.json' | 'pdf';

/**
 * The files of a change that is not committed yet. Each has an empty marker file, so cleanup can
 * tell an abandoned file from one whose record is merely unreadable.
 */
export interface FileDraft {
  readonly fileNames: readonly string[];
  allocatePath(kind: FileKind): Promise<string>;
}

export function createFileDraft({
  fileSystem,
  createId,
}: Pick<Adapters, 'fileSystem' | 'createId'>): FileDraft {
  const fileNames: string[] = [];
  return {
    fileNames,
    async allocatePath(kind) {
      const fileName = `${createId()}.${kind}`;
      fileNames.push(fileName);
      await fileSystem.writeFile(`${MARKER_DIRECTORY}/${fileName}`, '');
      return `${FILES_DIRECTORY}/${fileName}`;
    },
  };
}

export function listDraftFileNames(fileSystem: FileSystem): Promise<string[]> {
  return fileSystem.listDirectory(MARKER_DIRECTORY);
}

/** Deletes the draft files that are not in `committedPaths`, and all of their markers. */
export async function releaseDraftFiles(
  fileSystem: FileSystem,
  fileNames: readonly string[],
  committedPaths: ReadonlySet<string>,
): Promise<void> {
  try {
    for (const fileName of fileNames) {
      const path = `${FILES_DIRECTORY}/${fileName}`;
      if (!committedPaths.has(path)) await fileSystem.deletePath(path);
      await fileSystem.deletePath(`${MARKER_DIRECTORY}/${fileName}`);
    }
  } catch {
    // The remaining markers make the next launch finish this.
  }
}
