.photo-dialog {
  --accent: #3e51fb;
  --border: 1px solid color-mix(in srgb, CanvasText 15%, Canvas);
  width: 680px;
  max-width: calc(100vw - 32px);
  max-height: calc(100vh - 64px);
  padding: 0;
  border: 0;
  border-radius: 20px;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
.photo-dialog[open] {
  display: flex;
  flex-direction: column;
}
.photo-dialog::backdrop {
  background: #0f172a99;
}
.photo-dialog header {
  padding: 20px 20px 8px;
}
.photo-dialog h2 {
  margin: 0 0 4px;
  font-size: 20px;
}
.photo-dialog p {
  margin: 0;
  opacity: 0.75;
}
.photo-dialog :is(button, label) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.photo-dialog .photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(88px, 1fr));
  align-items: start;
  gap: 16px;
  padding: 12px 20px 20px;
  overflow-y: auto;
}
.photo-dialog .photo {
  position: relative;
  border-radius: 8px;
  font-size: 13px;
  text-align: center;
  overflow-wrap: anywhere;
}
.photo-dialog :is(img, .file-tile) {
  display: grid;
  box-sizing: border-box;
  width: 100%;
  aspect-ratio: 210 / 297;
  margin-bottom: 6px;
  border: var(--border);
  border-radius: 8px;
  object-fit: cover;
}
.photo-dialog .file-tile {
  place-items: center;
  border: 2px dashed GrayText;
  font-size: 32px;
}
.photo-dialog input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  pointer-events: none;
}
.photo-dialog :is(.photo:hover, [aria-pressed='true'], label:has(:focus-visible)) > :first-child {
  outline: 3px solid var(--accent);
}
.photo-dialog .position {
  position: absolute;
  top: 6px;
  right: 6px;
  min-width: 24px;
  border-radius: 12px;
  background: var(--accent);
  color: white;
  font-weight: 600;
  line-height: 24px;
}
.photo-dialog footer {
  display: flex;
  justify-content: end;
  gap: 8px;
  padding: 12px 20px;
  border-top: var(--border);
}
.photo-dialog footer button {
  min-height: 44px;
  padding: 0 20px;
  border-radius: 12px;
  font-weight: 600;
}
.photo-dialog .confirm {
  background: var(--accent);
  color: white;
}
.photo-dialog .confirm:disabled {
  opacity: 0.4;
  cursor: default;
}
