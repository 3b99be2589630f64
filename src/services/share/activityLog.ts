import type { DownloadEvent } from '../../model/shareSession';
import type { ActivityRow } from './shareStatus';

const MAX_ROW_COUNT = 50;

/** Replaces the row with the same id, or adds `row` first and drops the oldest beyond the limit. */
export function upsertRow(rows: readonly ActivityRow[], row: ActivityRow): ActivityRow[] {
  return rows.some(({ id }) => id === row.id)
    ? rows.map((existingRow) => (existingRow.id === row.id ? row : existingRow))
    : [row, ...rows].slice(0, MAX_ROW_COUNT);
}

export function listDownloads(rows: readonly ActivityRow[]): DownloadEvent[] {
  return rows.flatMap((row) => (row.kind === 'download' ? [row.download] : [])).reverse();
}
