import { z } from 'zod';

import { MAX_PORT, MIN_PORT } from './limits';

export const OCR_SCRIPTS = ['latin', 'chinese', 'japanese', 'korean', 'devanagari'] as const;
export const SCAN_QUALITIES = ['compact', 'standard', 'high'] as const;
export const PAPER_SIZES = ['a4', 'letter'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'de', 'es', 'fr', 'zh', 'ja', 'ko', 'hi'] as const;

const portSchema = z.int().min(MIN_PORT).max(MAX_PORT);

export const settingsSchema = z.object({
  ocrScript: z.enum(['auto', ...OCR_SCRIPTS]),
  port: portSchema,
  autoClearAfterTransfer: z.boolean(),
  scanQuality: z.enum(SCAN_QUALITIES),
  paperSize: z.enum(PAPER_SIZES),
  appearance: z.enum(APPEARANCES),
  language: z.enum(['system', ...LANGUAGES]),
});

export type Settings = z.infer<typeof settingsSchema>;
export type OcrScript = (typeof OCR_SCRIPTS)[number];
export type ScanQuality = Settings['scanQuality'];
export type PaperSize = Settings['paperSize'];
export type Language = (typeof LANGUAGES)[number];

/** The regions for which Unicode CLDR lists US Letter as the paper size. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function createDefaultSettings(regionCode: string | null | undefined): Settings {
  return {
    ocrScript: 'auto',
    port: 8080,
    autoClearAfterTransfer: false,
    scanQuality: 'standard',
    paperSize: LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4',
    appearance: 'system',
    language: 'system',
  };
}

/** Parses a typed port, with any surrounding spaces or full-width digits. Returns null if invalid. */
export function parsePortInput(input: string): number | null {
  const digits = input.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? (portSchema.safeParse(Number(digits)).data ?? null) : null;
}
