export interface Formats {
  /** '8.4 MB', in decimal units as the phones' own storage screens use. */
  formatFileSize(bytes: number): string;
  /** '09:38' */
  formatTime(date: Date): string;
  /** '8 Jan 2027' */
  formatShortDate(date: Date): string;
  /** '8 January 2027' */
  formatLongDate(date: Date): string;
}

/** Creating an `Intl` formatter is slow on Hermes, so callers create these once for a locale. */
export function createFormats(locale: string): Formats {
  const sizeFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const timeFormat = new Intl.DateTimeFormat(locale, { timeStyle: 'short' });
  const shortDateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium' });
  const longDateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'long' });
  // French counts in octets.
  const [kilo, mega, giga] = locale.startsWith('fr') ? ['ko', 'Mo', 'Go'] : ['KB', 'MB', 'GB'];

  function formatFileSize(bytes: number): string {
    const kilobytes = Math.ceil(bytes / 1e3);
    if (kilobytes < 1000) return `${sizeFormat.format(kilobytes)} ${kilo}`;
    if (bytes < 999.95e6) return `${sizeFormat.format(bytes / 1e6)} ${mega}`;
    return `${sizeFormat.format(bytes / 1e9)} ${giga}`;
  }

  return {
    formatFileSize,
    formatTime: (date) => timeFormat.format(date),
    formatShortDate: (date) => shortDateFormat.format(date),
    formatLongDate: (date) => longDateFormat.format(date),
  };
}
