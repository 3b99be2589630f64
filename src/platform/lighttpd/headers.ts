export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Sent with every response, including a 404. */
export const COMMON_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'X-Content-Type-Options': 'nosniff',
};

/** Some clients unescape `%` and `\`, or split at `;`, even inside a quoted `filename`. */
function toAsciiFileName(fileName: string): string {
  return fileName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]|["%;\\]/gu, '_');
}

function encodeByte(byte: number): string {
  return `%${byte.toString(16).toUpperCase().padStart(2, '0')}`;
}

/** RFC 8187. `encodeURIComponent` throws on a lone surrogate and leaves `'()*` unencoded. */
function encodeExtendedValue(value: string): string {
  return value.replace(/[^\w.~-]+/g, (text) =>
    Array.from(new TextEncoder().encode(text), encodeByte).join(''),
  );
}

/** The result is printable ASCII for any `fileName`. */
export function formatContentDisposition(fileName: string): string {
  return [
    'attachment',
    `filename="${toAsciiFileName(fileName)}"`,
    `filename*=UTF-8''${encodeExtendedValue(fileName)}`,
  ].join('; ');
}
