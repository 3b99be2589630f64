export const MAX_TITLE_LENGTH = 80;
export const MAX_PAGES_PER_DOCUMENT = 100;
export const MAX_PAGES_PER_BATCH = 2000;
export const MIN_FREE_BYTES_FOR_CAPTURE = 50_000_000;
export const MIN_PORT = 1024;
export const MAX_PORT = 65535;
export const AUTO_CLEAR_COUNTDOWN_SECONDS = 30;
