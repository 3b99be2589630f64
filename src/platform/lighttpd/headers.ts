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

function encodeAsciiCharacter(character: string): string {
  return `%${character.charCodeAt(0).toString(16).toUpperCase()}`;
}

/** RFC 8187. `encodeURIComponent` throws on a lone surrogate and leaves `!'()*` unencoded. */
function encodeExtendedValue(value: string): string {
  const wellFormedValue = value.replace(/\p{Cs}/gu, '\ufffd');
  return encodeURIComponent(wellFormedValue).replace(/[!'()*]/g, encodeAsciiCharacter);
}

/** The result is printable ASCII for any `fileName`. */
export function formatContentDisposition(fileName: string): string {
  return [
    'attachment',
    `filename="${toAsciiFileName(fileName)}"`,
    `filename*=UTF-8''${encodeExtendedValue(fileName)}`,
  ].join('; ');
}
