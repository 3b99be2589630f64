import { once } from 'node:events';
import { statSync } from 'node:fs';
import { createServer, type Server, type ServerResponse } from 'node:http';
import express, { type Express, type Response } from 'express';

import type { FileSystem } from '../../src/platform/fileSystem';
import { COMMON_HEADERS, HTML_CONTENT_TYPE } from '../../src/platform/lighttpd/headers';
import type { Resource } from '../../src/platform/lighttpd/resources';
import { createServerEvents } from '../../src/platform/lighttpd/serverEvents';
import type { ServerOptions, TransferServer } from '../../src/platform/transferServer';
import { reportResponse } from './reportResponse';
import { createRouter } from './router';

/** The transfer server on express, for machines that have no C compiler. */
export function createNodeTransferServer(fileSystem: FileSystem): TransferServer {
  const { emitEvent, onEvent } = createServerEvents();
  const openResponses = new Set<ServerResponse>();
  let httpServer: Server | null = null;
  let nextConnectionId = 1;

  /** Null if the file is missing. Express's own ETag is weak, and resuming needs a strong one. */
  function getEtag({ filePath }: Resource): string | null {
    const stats = statSync(fileSystem.resolveAbsolutePath(filePath), { throwIfNoEntry: false });
    return stats ? `"${stats.ino}-${stats.size}-${stats.mtimeMs}"` : null;
  }

  function sendResource(response: Response, resource: Resource, etag: string): void {
    const identity = {
      connectionId: nextConnectionId++,
      clientIp: response.req.ip ?? '',
      route: resource.route,
    };
    // `sendFile` pipes a body only into a 200 or 206 response to GET.
    response.once('pipe', (body) => reportResponse(response, body, identity, emitEvent));
    response
      .set({ ...resource.headers, 'Content-Type': resource.contentType, ETag: etag })
      .sendFile(fileSystem.resolveAbsolutePath(resource.filePath), { dotfiles: 'allow' });
  }

  function createApp(options: ServerOptions, notFoundPage: string): Express {
    const findResource = createRouter(options);
    return express().use(({ method, originalUrl, headers }, response) => {
      openResponses.add(response);
      response.on('close', () => openResponses.delete(response));
      response.set(COMMON_HEADERS);
      const resource = findResource({ method, target: originalUrl, host: headers.host });
      const etag = resource && getEtag(resource);
      if (etag) sendResource(response, resource, etag);
      else response.status(404).type(HTML_CONTENT_TYPE).send(notFoundPage);
    });
  }

  return {
    onEvent,
    async start(options) {
      if (httpServer) throw new Error('The transfer server is already running');
      const notFoundPage = await fileSystem.readText(options.site.notFoundPagePath);
      const server = createServer(createApp(options, notFoundPage));
      await once(server.listen(options.port, options.ip), 'listening');
      httpServer = server;
    },
    async stop() {
      if (!httpServer) return;
      const closeEvents = [httpServer, ...openResponses].map((emitter) => once(emitter, 'close'));
      httpServer.close().closeAllConnections();
      httpServer = null;
      await Promise.all(closeEvents);
    },
  };
}
