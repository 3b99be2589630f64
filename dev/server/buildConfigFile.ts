import type { LaunchOptions } from '../../src/platform/lighttpd/createLighttpdServer';

/**
 * The config file that the static server writes on the phone. The library does not export its
 * generator, so the native adapter's test compares the two.
 */
export function buildConfigFile(options: LaunchOptions, uploadDirectory: string): string {
  return [
    `server.document-root = "${options.fileDir}"`,
    `server.bind = "${options.hostname}"`,
    `server.upload-dirs = ( "${uploadDirectory}" )`,
    `server.port = ${options.port}`,
    'index-file.names += ("index.xhtml", "index.html", "index.htm", "default.htm", "index.php")',
    options.extraConfig,
  ].join('\n');
}
