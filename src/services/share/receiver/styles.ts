import { darkPalette, lightPalette, type Palette } from '../../../theme/palette';

function renderColorVariables(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

export const STYLES = `
:root { color-scheme: light dark; ${renderColorVariables(lightPalette)} --page: var(--surface); }
@media (prefers-color-scheme: dark) {
  :root { ${renderColorVariables(darkPalette)} --page: var(--background); }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; }
body {
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 0.9375rem/1.45 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
}
a { color: inherit; text-decoration: none; }
a:focus-visible { outline: 3px solid var(--primaryText); outline-offset: 2px; }
.column { max-width: 48rem; margin: 0 auto; padding: 0 16px; }
.symbols { display: none; }
.icon {
  flex: none; width: 22px; height: 22px; fill: none; stroke: currentColor; stroke-width: 1.75;
  stroke-linecap: round; stroke-linejoin: round;
}
.tile {
  flex: none; display: grid; place-items: center; width: 44px; height: 44px; border-radius: 12px;
  background: var(--primaryTint); color: var(--primaryText);
}
.text { flex: 1; min-width: 0; }
.name { display: block; font-weight: 600; }
.detail { display: block; color: var(--secondaryText); font-size: 0.8125rem; }

header { padding: 32px 0 84px; background: var(--header); color: var(--onHeader); }
.brand { display: flex; align-items: center; gap: 12px; font-size: 1.0625rem; font-weight: 700; }
.brand svg { width: 36px; height: 36px; }
h1 { margin-top: 32px; font-size: 2.25rem; line-height: 1.2; letter-spacing: -0.02em; }
.summary { margin-top: 4px; color: var(--onHeaderSecondary); font-size: 1.0625rem; }

.card {
  margin-top: -56px; padding: 24px; border: 1px solid var(--border); border-radius: 16px;
  background: var(--raised); box-shadow: 0 12px 32px -8px var(--shadow);
}
.card .tile { width: 56px; height: 56px; }
.card .tile .icon { width: 28px; height: 28px; }
.zip { display: flex; flex-wrap: wrap; align-items: center; gap: 16px; }
.zip .name { font-size: 1.0625rem; }
.button {
  display: inline-flex; align-items: center; justify-content: center; gap: 8px; min-height: 52px;
  padding: 8px 24px; border: 1px solid transparent; border-radius: 12px;
  background: var(--primary); color: var(--onPrimary); font-size: 1rem; font-weight: 600;
}
.button:hover { box-shadow: 0 6px 16px var(--primaryShadow); }
.button:active { box-shadow: none; filter: brightness(0.9); }

.label {
  margin: 32px 4px 8px; color: var(--secondaryText); font-size: 0.75rem; font-weight: 600;
  letter-spacing: 0.06em; text-transform: uppercase;
}
.files {
  overflow: hidden; border: 1px solid var(--border); border-radius: 16px;
  background: var(--raised); list-style: none;
}
.files li + li { border-top: 1px solid var(--border); }
.files a { display: flex; align-items: center; gap: 16px; padding: 12px 24px 12px 16px; }
.files a:hover, .files a:active { background: var(--primaryTint); }
.files a:hover .tile { background: var(--primary); color: var(--onPrimary); }
.files a:focus-visible { border-radius: 15px; outline-offset: -3px; }
.files a > .icon { color: var(--primaryText); }
.files time { font-variant-numeric: tabular-nums; white-space: nowrap; }

.tips { display: flex; flex-wrap: wrap; gap: 12px 24px; margin: 24px 4px 0; font-size: 0.8125rem; }
.tips p { display: flex; flex: 1 1 16rem; gap: 12px; }
.tips .icon { color: var(--secondaryText); }
main.column { padding-bottom: 48px; }

.missing { display: grid; justify-items: center; gap: 8px; padding: 48px 24px; text-align: center; }
.missing .tile { width: 88px; height: 88px; margin-bottom: 12px; border-radius: 50%; }
.missing .tile .icon { width: 40px; height: 40px; }
.missing h2 { font-size: 1.25rem; font-weight: 600; }
.missing p { max-width: 22rem; margin-bottom: 16px; color: var(--secondaryText); text-wrap: balance; }

@media (max-width: 40rem) {
  header { padding: 20px 0 76px; }
  h1 { margin-top: 20px; font-size: 1.375rem; }
  .summary { font-size: 0.9375rem; }
  .zip { gap: 16px 12px; padding: 16px; }
  .zip .name { font-size: 0.9375rem; }
  .zip .button { width: 100%; }
  .files a { gap: 12px; padding: 12px; }
  .files time { display: none; }
}
@media (max-width: 22rem) {
  .zip { text-align: center; }
  .zip .tile, .files .tile { display: none; }
  .files a { padding: 12px 16px; }
}
`;
