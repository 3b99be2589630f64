import sharp from 'sharp';

export const DEVICE_SCALE_FACTOR = 2;

/** In points. */
export interface Phone {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
}

export const STANDARD_PHONE: Phone = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE: Phone = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

/** Signal, Wi-Fi and battery, ending at x = 0 and centred on y = 0. */
const STATUS_ICONS = `
  <path d="M-70 4V2M-65.5 4V0M-61 4v-6.5M-56.5 4v-9" stroke-width="3"/>
  <path d="M-47-2.5q6.5-5.5 13 0M-44.2 0.8q3.700-3 7.400 0M-41 4h1" stroke-width="2.2"/>
  <rect x="-27" y="-6" width="23" height="12" rx="3.5" opacity=".5"/>
  <rect x="-25" y="-4" width="19" height="8" rx="2" fill="currentColor" stroke="none"/>
  <path d="M-2-1.5v3" opacity=".5"/>`;

/**
 * Draws the status bar and the home indicator. A browser has no status bar style to read, so each
 * takes the colour that contrasts with the pixels behind it.
 */
export async function drawSystemBars(screenshot: Buffer, phone: Phone): Promise<Buffer> {
  const { width, height, insets } = phone;
  const luminances = await sharp(screenshot).greyscale().raw().toBuffer();
  const getContrastColor = (luminance = 0) => (luminance > 140 ? 'black' : 'white');
  const hasNotch = insets.bottom > 0;
  const centerY = hasNotch ? 25 : insets.top / 2;

  const homeIndicator = `<rect x="${width / 2 - 67}" y="${height - 13}" width="134" height="5"
    rx="2.5" fill="${getContrastColor(luminances.at(-1))}"/>`;
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${width * DEVICE_SCALE_FACTOR}" height="${height * DEVICE_SCALE_FACTOR}">
    <g color="${getContrastColor(luminances.at(0))}" transform="translate(0 ${centerY})">
      <text x="${hasNotch ? 36 : 16}" y="5" font-family="Inter, sans-serif" font-weight="600"
        font-size="${hasNotch ? 16 : 13}" fill="currentColor">9:41</text>
      <g transform="translate(${width - (hasNotch ? 24 : 16)}) scale(${hasNotch ? 1 : 0.85})"
        fill="none" stroke="currentColor" stroke-linecap="round">${STATUS_ICONS}</g>
    </g>
    ${hasNotch ? homeIndicator : ''}
  </svg>`;
  return sharp(screenshot)
    .composite([{ input: Buffer.from(overlay) }])
    .toBuffer();
}
