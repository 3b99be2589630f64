import { findDocument, type BatchContents } from '../../model/batch';
import type { CaptureJob } from '../../model/captureJob';
import { countPages, type PageContent } from '../../model/document';
import { MAX_PAGES_PER_BATCH, MAX_PAGES_PER_DOCUMENT } from '../../model/limits';
import {
  buildRevision,
  createDocumentContent,
  type DocumentContent,
} from '../documents/documentBuilder';
import type { DocumentServices } from '../documents/documentServices';
import { UnreadableImageError } from '../documents/pageProcessor';
import type { FileDraft } from '../storage/fileDraft';
import type { JobFailure, JobGroup, QueueProgress, RunnableJob } from './queueState';

export interface JobListener {
  onJobStarted(job: CaptureJob): void;
  onProgress(update: Partial<QueueProgress>): void;
  onJobsCompleted(jobs: CaptureJob[]): void;
  onJobFailed(job: CaptureJob, failure: JobFailure): void;
}

/** Pages whose target was deleted or is full become a new document, so that none is lost. */
function assignPages(
  { adapters, getSettings }: DocumentServices,
  contents: BatchContents,
  { target, capturedAt }: RunnableJob,
  pages: PageContent[],
): DocumentContent {
  const documentId = target.kind === 'newDocument' ? adapters.createId() : target.documentId;
  const document = findDocument(contents, documentId);

  if (target.kind === 'replacePage' && document?.pages.some(({ id }) => id === target.pageId)) {
    // The id stays, so that another retake in the queue still finds the page.
    const replacements = pages.map((page) => ({ ...page, id: target.pageId }));
    return {
      ...document,
      pages: document.pages.flatMap((page) => (page.id === target.pageId ? replacements : page)),
    };
  }
  if (document && document.pages.length + pages.length <= MAX_PAGES_PER_DOCUMENT) {
    return { ...document, pages: [...document.pages, ...pages] };
  }
  return createDocumentContent({
    id: document ? adapters.createId() : documentId,
    scanNumber: contents.batch.nextScanNumber,
    createdAt: capturedAt,
    paperSize: getSettings().paperSize,
    pages,
  });
}

/** Turns the group's photos into pages and commits them. Rejects if writing fails. */
export function processJobGroup(
  services: DocumentServices,
  group: JobGroup,
  listener: JobListener,
): Promise<void> {
  const { adapters, repository, pageProcessor } = services;
  const [firstJob] = group;
  const { target } = firstJob;
  const pages: PageContent[] = [];
  const completedJobs: CaptureJob[] = [];

  async function processJob(draft: FileDraft, job: CaptureJob): Promise<void> {
    const pageCount = countPages(repository.getContents().documents) + pages.length;
    if (target.kind !== 'replacePage' && pageCount >= MAX_PAGES_PER_BATCH) {
      listener.onJobFailed(job, 'batchFull');
      return;
    }
    listener.onJobStarted(job);
    try {
      const showThumbnail = (thumbnailPath: string) => listener.onProgress({ thumbnailPath });
      pages.push(await pageProcessor.createPage(draft, job.photoPath, showThumbnail));
      completedJobs.push(job);
    } catch (error) {
      if (!(error instanceof UnreadableImageError)) throw error;
      listener.onJobFailed(job, 'unreadableImage');
    }
  }

  async function commitPages(): Promise<void> {
    listener.onProgress({ stage: 'creatingPdf' });
    await repository.updateBatch(async (contents, draft) => {
      const content = assignPages(services, contents, firstJob, pages);
      return { savedDocuments: [await buildRevision(adapters, draft, content)], completedJobs };
    });
    listener.onJobsCompleted(completedJobs);
  }

  function processGroup(): Promise<void> {
    return repository.runWithDraft(async (draft) => {
      for (const job of group) await processJob(draft, job);
      if (pages.length > 0) await commitPages();
    });
  }

  return target.kind === 'newDocument'
    ? processGroup()
    : repository.runAsPending(target.documentId, processGroup);
}
