import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';

import type { ScanDocument } from '../model/document';
import { useFormats } from './useFormats';

/** The time taken and the page count, such as 'Today, 09:38 · 2 pages'. */
export function useDocumentCaption({ createdAt, pages }: ScanDocument): string {
  const { t } = useTranslation();
  const { formatTime, formatShortDate } = useFormats();

  function formatTimeTaken(date: Date): string {
    const time = formatTime(date);
    if (isToday(date)) return t('common.today', { time });
    if (isYesterday(date)) return t('common.yesterday', { time });
    return t('common.dateAndTime', { date: formatShortDate(date), time });
  }

  // No-break spaces keep the number with its unit when the caption wraps.
  const pageCount = t('common.pageCount', { count: pages.length }).replaceAll(' ', '\u00A0');
  return `${formatTimeTaken(new Date(createdAt))} · ${pageCount}`;
}
