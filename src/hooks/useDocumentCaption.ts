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

  return `${formatTimeTaken(new Date(createdAt))} · ${t('common.pageCount', { count: pages.length })}`;
}
