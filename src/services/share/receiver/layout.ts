import escapeHtml from 'escape-html';
import type { i18n as I18n } from 'i18next';

import { lightPalette } from '../../../theme/palette';
import { LOGO_SVG, renderIconSymbols } from './icons';
import { STYLES } from './styles';

interface PageContent {
  title: string;
  summary?: string;
  /** Markup, with its text already escaped. */
  mainHtml: string;
}

/** A whole page that needs no further request: the favicon is inline, or browsers would fetch one. */
export function renderLayout(i18n: I18n, { title, summary, mainHtml }: PageContent): string {
  const appName = escapeHtml(i18n.t('common.appName'));
  return `<!doctype html>
<html lang="${escapeHtml(i18n.language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<meta name="theme-color" content="${lightPalette.header}">
<title>${escapeHtml(title)} · ${appName}</title>
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">
<style>${STYLES}</style>
</head>
<body>
${renderIconSymbols()}
<header><div class="column">
<p class="brand">${LOGO_SVG}${appName}</p>
<h1>${escapeHtml(title)}</h1>
${summary ? `<p class="summary">${escapeHtml(summary)}</p>` : ''}
</div></header>
<main class="column">${mainHtml}</main>
</body>
</html>
`;
}
