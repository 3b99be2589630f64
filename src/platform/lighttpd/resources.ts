import type { SiteFile, TransferRoute, TransferSite } from '../transferServer';
import { formatContentDisposition, HTML_CONTENT_TYPE } from './headers';

/** A file that the server offers, with the headers that it has beside `COMMON_HEADERS`. */
export interface Resource {
  route: TransferRoute;
  filePath: string;
  contentType: string;
  headers: Record<string, string>;
}

/** Resources by URL path. Every other path is a 404. */
export type ResourceTable = ReadonlyMap<string, Resource>;

function createAttachment(route: TransferRoute, file: SiteFile, contentType: string): Resource {
  const headers = { 'Content-Disposition': formatContentDisposition(file.downloadName) };
  return { route, filePath: file.path, contentType, headers };
}

export function createResourceTable(site: TransferSite): ResourceTable {
  const resources = new Map<string, Resource>();
  resources.set('/', {
    route: { kind: 'page' },
    filePath: site.indexPagePath,
    contentType: HTML_CONTENT_TYPE,
    headers: {},
  });
  resources.set('/all.zip', createAttachment({ kind: 'zip' }, site.zip, 'application/zip'));
  for (const pdf of site.documents) {
    const route: TransferRoute = { kind: 'document', documentId: pdf.id };
    resources.set(`/doc/${pdf.id}.pdf`, createAttachment(route, pdf, 'application/pdf'));
  }
  return resources;
}
