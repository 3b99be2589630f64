import escapeHtml from 'escape-html';
import type { i18n as I18n } from 'i18next';

import { renderIcon } from './icons';
import { renderLayout } from './layout';

export function renderNotFoundPage(i18n: I18n): string {
  return renderLayout(i18n, {
    title: i18n.t('receiver.notFoundTitle'),
    mainHtml: `
<div class="card missing">
<span class="tile">${renderIcon('search')}</span>
<h2>${escapeHtml(i18n.t('receiver.notFoundHeading'))}</h2>
<p>${escapeHtml(i18n.t('receiver.notFoundBody'))}</p>
<a class="button" href="/">${escapeHtml(i18n.t('receiver.showDocuments'))}</a>
</div>`,
  });
}
