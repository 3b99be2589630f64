import { lightPalette } from '../../../theme/palette';

/** Stroked paths on a 24 × 24 grid. */
const ICON_PATHS = {
  archive: 'M3 4h18v5H3zM5 9v9a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9M10 13h4',
  download: 'M12 4v11M7.5 10.5 12 15l4.5-4.5M5 20h14',
  file: 'M13 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9zM13 3v6h6M9 13h6M9 17h4',
  phone: 'M9 3h6a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H9a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM11 18h2',
  search: 'M4 11a7 7 0 1 0 14 0 7 7 0 1 0-14 0M16 16l5 5',
  shield: 'M12 3 5 6v6q0 6 7 9 7-3 7-9V6zM9 12l2 2 4-4',
};

/** assets/mark.svg, simplified for a small size. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64" aria-hidden="true">\
<rect width="64" height="64" rx="16" fill="${lightPalette.onPrimary}"/>\
<path d="M19 11h18l9 8q2 10-2 19l-26 1q7-14 1-28zM13 42l41-3q-4 8-11 14H19q-4-5-6-11z" fill="${lightPalette.primary}"/>\
<path d="M28 25h12M28 31h8" stroke="${lightPalette.onPrimary}" stroke-width="2.5" stroke-linecap="round"/>\
</svg>`;

/** Defines each icon once, so that 2,000 rows only refer to it. */
export function renderIconSymbols(): string {
  const symbols = Object.entries(ICON_PATHS).map(
    ([name, path]) => `<symbol id="${name}" viewBox="0 0 24 24"><path d="${path}"/></symbol>`,
  );
  return `<svg class="symbols" aria-hidden="true">${symbols.join('')}</svg>`;
}

export function renderIcon(name: keyof typeof ICON_PATHS): string {
  return `<svg class="icon" aria-hidden="true"><use href="#${name}"/></svg>`;
}
