import { createResourceTable, type Resource } from '../../src/platform/lighttpd/resources';
import type { ServerOptions } from '../../src/platform/transferServer';

interface RoutedRequest {
  method: string;
  /** The undecoded path, with any query string. */
  target: string;
  host: string | undefined;
}

/** Returns undefined for a request that gets a 404. */
export type FindResource = (request: RoutedRequest) => Resource | undefined;

/** The routing rules of the lighttpd config, for the servers that are written in JavaScript. */
export function createRouter({ ip, port, site }: ServerOptions): FindResource {
  const resources = createResourceTable(site);
  return ({ method, target, host }) => {
    const isAllowed = host === `${ip}:${port}` && ['GET', 'HEAD'].includes(method);
    return isAllowed ? resources.get(target.replace(/\?.*/, '')) : undefined;
  };
}
