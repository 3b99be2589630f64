import { Mutex } from 'async-mutex';

import type { PageContent, RotationDegrees } from '../../model/document';
import type { Settings } from '../../model/settings';
import type { Size } from '../../model/textBlock';
import type { Adapters } from '../../platform/adapters';
import type { JpegRequest } from '../../platform/imageProcessor';
import { PAGE_ENCODINGS, THUMBNAIL_ENCODING } from '../images/scanQuality';
import { writeBlocks } from '../ocr/blocksFile';
import { recognizePage } from '../ocr/recognizePage';
import type { FileDraft } from '../storage/fileDraft';

const NEXT_ROTATION: Record<RotationDegrees, RotationDegrees> = {
  0: 90,
  90: 180,
  180: 270,
  270: 0,
};

export class UnreadableImageError extends Error {}

type UnrecognizedPage = Omit<PageContent, 'text' | 'blocksPath'>;

/** Writes the files of a page. One page is processed at a time, which bounds memory use. */
export interface PageProcessor {
  /** Rejects with `UnreadableImageError` if `photoPath` is not a readable image. */
  createPage(
    draft: FileDraft,
    photoPath: string,
    onThumbnailWritten: (thumbnailPath: string) => void,
  ): Promise<PageContent>;
  /** Turns the page 90 degrees clockwise and recognises it again. */
  rotatePage(draft: FileDraft, page: PageContent): Promise<PageContent>;
  recognizeText(draft: FileDraft, page: UnrecognizedPage): Promise<PageContent>;
  /** Runs `task` while no page is being processed. */
  runExclusive(task: () => Promise<void>): Promise<void>;
}

export function createPageProcessor(
  adapters: Adapters,
  getSettings: () => Settings,
): PageProcessor {
  const mutex = new Mutex();

  async function writeJpeg(request: JpegRequest): Promise<Size> {
    const result = await adapters.imageProcessor.writeJpeg(request);
    if (result.status === 'unreadable') {
      throw new UnreadableImageError(`sourcePath '${request.sourcePath}' is not a readable image`);
    }
    return { width: result.width, height: result.height };
  }

  async function writeThumbnail(draft: FileDraft, imagePath: string): Promise<string> {
    const outputPath = await draft.allocatePath('thumbnail.jpg');
    await writeJpeg({ sourcePath: imagePath, outputPath, ...THUMBNAIL_ENCODING });
    return outputPath;
  }

  async function recognizeText(draft: FileDraft, page: UnrecognizedPage): Promise<PageContent> {
    const { text, blocks } = await recognizePage(adapters, page, page.ocrScript);
    const blocksPath = await draft.allocatePath('blocks.json');
    await writeBlocks(adapters.fileSystem, blocksPath, blocks);
    return { ...page, text, blocksPath };
  }

  const createPage: PageProcessor['createPage'] = async (draft, photoPath, onThumbnailWritten) => {
    const { scanQuality, ocrScript } = getSettings();
    const imagePath = await draft.allocatePath('page.jpg');
    const size = await writeJpeg({
      sourcePath: photoPath,
      outputPath: imagePath,
      ...PAGE_ENCODINGS[scanQuality],
    });
    const thumbnailPath = await writeThumbnail(draft, imagePath);
    onThumbnailWritten(thumbnailPath);
    return recognizeText(draft, {
      id: adapters.createId(),
      imagePath,
      thumbnailPath,
      sourceImagePath: imagePath,
      rotationDegrees: 0,
      ocrScript,
      ...size,
    });
  };

  async function rotatePage(draft: FileDraft, page: PageContent): Promise<PageContent> {
    const rotationDegrees = NEXT_ROTATION[page.rotationDegrees];
    let imagePath = page.sourceImagePath;
    let size: Size = { width: page.height, height: page.width };
    if (rotationDegrees !== 0) {
      imagePath = await draft.allocatePath('page.jpg');
      const { quality } = PAGE_ENCODINGS[getSettings().scanQuality];
      size = await writeJpeg({
        sourcePath: page.sourceImagePath,
        outputPath: imagePath,
        quality,
        rotationDegrees,
      });
    }
    const thumbnailPath = await writeThumbnail(draft, imagePath);
    return recognizeText(draft, { ...page, ...size, imagePath, thumbnailPath, rotationDegrees });
  }

  return {
    createPage: (...parameters) => mutex.runExclusive(() => createPage(...parameters)),
    rotatePage: (draft, page) => mutex.runExclusive(() => rotatePage(draft, page)),
    recognizeText: (draft, page) => mutex.runExclusive(() => recognizeText(draft, page)),
    runExclusive: (task) => mutex.runExclusive(task),
  };
}
