/** Every outside link opens Scan. Otherwise a web page could open Share and start the server. */
export function redirectSystemPath(): string {
  return '/';
}
