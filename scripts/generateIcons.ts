import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const MARK_SVG = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
const VIEW_BOX_SIZE = 1024;

const WHITE = '#FFFFFF';
const PRIMARY = '#3E51FB';
const PRIMARY_ON_DARK = '#A5B0FF';

/** A launcher shows 72 of an adaptive icon's 108 dp, and may mask that to a circle. */
const ADAPTIVE_SCALE = 0.6;

interface IconVariant {
  fileName: string;
  sizePx: number;
  markColor: string;
  markScale?: number;
  backgroundColor?: string;
}

const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', sizePx: 1024, markColor: WHITE, backgroundColor: PRIMARY },
  { fileName: 'mark-on-dark.png', sizePx: 1024, markColor: PRIMARY_ON_DARK },
  { fileName: 'icon-adaptive.png', sizePx: 1024, markColor: WHITE, markScale: ADAPTIVE_SCALE },
  { fileName: 'mark-on-light.png', sizePx: 1024, markColor: PRIMARY },
  { fileName: 'logo.png', sizePx: 288, markColor: WHITE, backgroundColor: PRIMARY },
];

function createIconSvg({ sizePx, markColor, markScale = 1 }: IconVariant): string {
  const offset = (VIEW_BOX_SIZE * (1 - markScale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}">
    <g transform="translate(${offset} ${offset}) scale(${markScale})">
      ${MARK_SVG.replace(WHITE, markColor)}
    </g>
  </svg>`;
}

async function writeIcon(variant: IconVariant): Promise<void> {
  const { fileName, backgroundColor } = variant;
  await sharp(Buffer.from(createIconSvg(variant)))
    // Flattening also removes the alpha channel, which the App Store rejects in the main icon.
    .flatten(backgroundColor ? { background: backgroundColor } : false)
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSETS_DIRECTORY, fileName));
  console.log(`Wrote assets/${fileName}`);
}

void Promise.all(VARIANTS.map(writeIcon));
