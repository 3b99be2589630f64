import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasText, type ScanDocument } from '../../model/document';
import { Pill } from '../Pill';

const APPEARANCES = {
  pending: { icon: 'time', tone: 'primary' },
  done: { icon: 'checkmark-circle', tone: 'success' },
  partial: { icon: 'alert-circle', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'warning' },
} as const;

export function OcrStatusPill({ document }: { document: ScanDocument }): ReactNode {
  const { t } = useTranslation();
  const { ocrStatus, pages } = document;
  const status = ocrStatus === 'failed' && pages.some(hasText) ? 'partial' : ocrStatus;
  return <Pill label={t(`batch.status.${status}`)} {...APPEARANCES[status]} />;
}
