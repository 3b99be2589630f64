import { COMMON_HEADERS, HTML_CONTENT_TYPE } from './headers';
import type { Resource, ResourceTable } from './resources';

/** Each resource is one condition, and lighttpd aborts the whole process above 4,095 of them. */
const MAX_RESOURCE_COUNT = 4000;

/** A client that reads nothing for this long is disconnected, and its download ends. */
const WRITE_TIMEOUT_SECONDS = 120;

/** Excludes the dot segments, repeated slashes and escapes that lighttpd would resolve to a route. */
const CANONICAL_TARGET_PATTERN = String.raw`^/(?:(?:\w+/)?[\w-]+\.\w+)?(?:\?|$)`;

/** Any path without a resource would do. */
const NOT_FOUND_PATH = '/not-found';

interface ConfigOptions {
  /** The only Host header that gets content. */
  host: string;
  resources: ResourceTable;
  logPath: string;
  /** Contains `404.html`. */
  errorPageDirectory: string;
  /** Absolute. Every other path is relative to it. */
  rootPath: string;
}

/** `\"` is the only escape sequence in a lighttpd string; every other character is literal. */
export function escapeConfigString(value: string): string {
  if (value.endsWith('\\')) {
    throw new RangeError(`value must not end with a backslash, received ${value}`);
  }
  return value.replaceAll('"', '\\"');
}

function quoteString(value: string): string {
  return `"${escapeConfigString(value)}"`;
}

function formatTable(table: Record<string, string>): string {
  const rows = Object.entries(table).map((row) => row.map(quoteString).join(' => '));
  return `(${rows.join(', ')})`;
}

/**
 * The directives that follow the static server's own. They expect a document root without files:
 * only an alias inside an exact URL condition maps a request to a file.
 */
export function buildExtraConfig(options: ConfigOptions): string {
  const { host, resources, logPath, errorPageDirectory, rootPath } = options;
  if (resources.size > MAX_RESOURCE_COUNT) {
    throw new RangeError(
      `resources must have at most ${MAX_RESOURCE_COUNT} entries, received ${resources.size}`,
    );
  }

  const formatResource = ([urlPath, resource]: [string, Resource]) => `
    $HTTP["url"] == ${quoteString(urlPath)} {
      alias.url = ${formatTable({ [urlPath]: `${rootPath}/${resource.filePath}` })}
      mimetype.assign = ${formatTable({ '': resource.contentType })}
      setenv.add-response-header = ${formatTable(resource.headers)}
    }`;

  return `
server.modules += ("mod_rewrite", "mod_alias", "mod_setenv")
server.tag = ""
server.errorlog = ${quoteString(`${rootPath}/${logPath}`)}
server.max-write-idle = ${WRITE_TIMEOUT_SECONDS}
# The patch logs only HTTP/1.x responses. Stopping would wait 8 s for a download by default.
server.feature-flags = ("server.h2proto" => "disable", "server.graceful-shutdown-timeout" => 1)
# The cache would keep serving a deleted file.
server.stat-cache-engine = "disable"
setenv.set-response-header = ${formatTable(COMMON_HEADERS)}

server.http-parseopts = ("url-normalize" => "disable")
url.rewrite-once = ${formatTable({ [CANONICAL_TARGET_PATTERN]: '', '^': NOT_FOUND_PATH })}

# The error handler restarts the request, which drops the headers of a deleted file's route.
server.error-handler = ${quoteString(NOT_FOUND_PATH)}
server.errorfile-prefix = ${quoteString(`${rootPath}/${errorPageDirectory}/`)}
mimetype.assign = ${formatTable({ '': HTML_CONTENT_TYPE })}

# The == operator would also accept the host without its port.
$HTTP["host"] =~ ${quoteString(`^${host.replaceAll('.', '\\.')}$`)} {
  $HTTP["request-method"] =~ "^(?:GET|HEAD)$" {${[...resources].map(formatResource).join('')}
  }
}
`;
}
