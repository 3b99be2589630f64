import { hasText, type ScanDocument } from '../../model/document';
import type { Adapters } from '../../platform/adapters';
import { suggestTitles } from '../naming/suggestTitles';
import { readBlocks } from '../ocr/blocksFile';
import { yieldToEventLoop } from '../yieldToEventLoop';

/** Suggests titles from the first page that has text. Offers none if that page cannot be read. */
export async function suggestDocumentTitles(
  { fileSystem, deviceInfo }: Pick<Adapters, 'fileSystem' | 'deviceInfo'>,
  { pages, createdAt }: ScanDocument,
): Promise<string[]> {
  const page = pages.find(hasText);
  if (!page) return [];
  const blocks = await readBlocks(fileSystem, page.blocksPath).catch(() => []);
  // The order of day and month on paper follows the user's region, not the app's language.
  const locale = deviceInfo.getLocales()[0]?.languageTag ?? 'en';
  return suggestTitles(blocks, { locale, scannedAt: new Date(createdAt) });
}

export interface TitleProposal {
  document: ScanDocument;
  title: string;
}

/** The best new title for each document that has one. Titles that the user typed are left out. */
export async function proposeTitles(
  adapters: Pick<Adapters, 'fileSystem' | 'deviceInfo'>,
  documents: readonly ScanDocument[],
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: (fraction: number) => void } = {},
): Promise<TitleProposal[]> {
  const proposals: TitleProposal[] = [];
  const candidates = documents.filter(({ titleSource }) => titleSource !== 'typed');
  for (const [index, document] of candidates.entries()) {
    if (signal?.aborted) break;
    onProgress?.(index / candidates.length);
    const [title] = await suggestDocumentTitles(adapters, document);
    if (title && title !== document.title) proposals.push({ document, title });
    await yieldToEventLoop();
  }
  return proposals;
}
