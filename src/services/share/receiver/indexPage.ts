import escapeHtml from 'escape-html';
import type { i18n as I18n } from 'i18next';

import { createFormats, type Formats } from '../../../i18n/formats';
import { sumPdfBytes, type DocumentRecord } from '../../../model/document';
import { yieldToEventLoop } from '../../yieldToEventLoop';
import { renderIcon } from './icons';
import { renderLayout } from './layout';

type ListedDocument = Pick<DocumentRecord, 'id' | 'createdAt' | 'pages' | 'pdfBytes'> & {
  fileName: string;
};

interface IndexContent {
  /** In scan order. The page lists the newest first, as the Batch screen does. */
  documents: readonly ListedDocument[];
  createdAt: Date;
  zipName: string;
}

function renderText(name: string, detail: string): string {
  return `<span class="text"><span class="name">${escapeHtml(name)}</span>
<span class="detail">${escapeHtml(detail)}</span></span>`;
}

function renderRow(i18n: I18n, formats: Formats, record: ListedDocument): string {
  const pageCount = i18n.t('common.pageCount', { count: record.pages.length });
  const scannedAt = new Date(record.createdAt);
  const scanTime = `${formats.formatShortDate(scannedAt)} · ${formats.formatTime(scannedAt)}`;
  return `<li><a href="/doc/${escapeHtml(record.id)}.pdf">
<span class="tile">${renderIcon('file')}</span>
${renderText(record.fileName, `${pageCount} · ${formats.formatFileSize(record.pdfBytes)}`)}
<time class="detail" datetime="${escapeHtml(record.createdAt)}">${escapeHtml(scanTime)}</time>
${renderIcon('download')}</a></li>`;
}

export async function renderIndexPage(
  i18n: I18n,
  { documents, createdAt, zipName }: IndexContent,
): Promise<string> {
  const { t } = i18n;
  const formats = createFormats(i18n.language);
  const rows: string[] = [];
  for (const record of [...documents].reverse()) {
    await yieldToEventLoop();
    rows.push(renderRow(i18n, formats, record));
  }
  const fileCount = t('common.pdfCount', { count: documents.length });

  // The tips precede the list, so that a long list does not separate them from the button.
  return renderLayout(i18n, {
    title: t('receiver.title', { date: formats.formatLongDate(createdAt) }),
    summary: `${fileCount} · ${formats.formatFileSize(sumPdfBytes(documents))}`,
    mainHtml: `
<div class="card zip">
<span class="tile">${renderIcon('archive')}</span>
${renderText(zipName, t('receiver.zipHint'))}
<a class="button" href="/all.zip">${renderIcon('download')}${escapeHtml(t('receiver.downloadAll'))}</a>
</div>
<div class="tips">
<p>${renderIcon('phone')}${renderText(t('receiver.keepOpenTitle'), t('receiver.keepOpenBody'))}</p>
<p>${renderIcon('shield')}${renderText(t('receiver.browserWarningTitle'), t('receiver.browserWarningBody'))}</p>
</div>
<h2 class="label">${escapeHtml(t('receiver.filesHeading', { count: documents.length }))}</h2>
<ul class="files" role="list">
${rows.join('\n')}
</ul>`,
  });
}
