import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { decode, encode } from '@msgpack/msgpack';
import express, { raw, type RequestHandler, static as serveStatic } from 'express';

import { LOOPBACK_ADDRESS, type NodeAdapters } from '../node/createNodeAdapters';
import { SAMPLES_DIRECTORY } from '../samples/readSample';
import { createMethodTable } from './methods';
import type { BrowserOptions, CompanionEvent, CompanionMethods, RpcResponse } from './protocol';

interface CompanionOptions {
  adapters: NodeAdapters;
  browserOptions: BrowserOptions;
  /** Either another server's origin serves the app, or the companion serves its static export. */
  app: { origin: string } | { exportDirectory: string };
}

export interface Companion {
  origin: string;
  close(): Promise<void>;
}

/** Any web page can send requests to loopback, directly or through DNS rebinding. */
function allowOnlyOrigin(appOrigin: string, ownHost: string): RequestHandler {
  return ({ headers }, response, next) => {
    // An image request has a Referer and no Origin. A page that hides both still has Sec-Fetch-Site.
    const source = headers.origin ?? headers.referer;
    const isAllowed = source
      ? `${source}/`.startsWith(`${appOrigin}/`)
      : (headers['sec-fetch-site'] ?? 'none') === 'none';
    if (!isAllowed || headers.host !== ownHost) {
      response.sendStatus(403);
      return;
    }
    response.set('Access-Control-Allow-Origin', appOrigin);
    next();
  };
}

async function callMethod(
  methods: CompanionMethods,
  name: string,
  body: Buffer,
): Promise<RpcResponse> {
  try {
    if (!Object.hasOwn(methods, name)) throw new Error(`method ${name} does not exist`);
    const method = methods[name as keyof CompanionMethods];
    return { result: await Reflect.apply(method, methods, decode(body) as unknown[]) };
  } catch (error) {
    return { errorMessage: String(error) };
  }
}

/** Exposes `adapters` to the dev entry, on a free loopback port. */
export async function startCompanion({
  adapters,
  browserOptions,
  app,
}: CompanionOptions): Promise<Companion> {
  const events = new EventEmitter();
  const sendEvent = (event: CompanionEvent) => events.emit('message', JSON.stringify(event));
  adapters.transferServer.onEvent((serverEvent) => sendEvent({ type: 'server', serverEvent }));
  adapters.appLifecycle.onForegroundChange((isForeground) =>
    sendEvent({ type: 'foreground', isForeground }),
  );
  const { methods, releaseResources } = createMethodTable(adapters, browserOptions, sendEvent);

  const routes = express();
  const server = createServer(routes);
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const host = `${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
  const origin = `http://${host}`;

  routes.use(allowOnlyOrigin('origin' in app ? app.origin : origin, host));
  routes.post(
    '/rpc/:name',
    raw({ type: () => true, limit: '200mb' }),
    async (request, response) => {
      const rpcResponse = await callMethod(methods, request.params.name, request.body);
      response.end(encode(rpcResponse, { ignoreUndefined: true }));
    },
  );
  routes.get('/events', (_request, response) => {
    const writeMessage = (message: string) => response.write(`data: ${message}\n\n`);
    response.type('text/event-stream').flushHeaders();
    events.on('message', writeMessage);
    response.on('close', () => {
      events.off('message', writeMessage);
      void releaseResources();
    });
  });
  routes.use('/files', serveStatic(adapters.fileSystem.resolveAbsolutePath('.')));
  routes.use('/samples', serveStatic(SAMPLES_DIRECTORY));
  if ('exportDirectory' in app) {
    routes.use(serveStatic(app.exportDirectory));
    routes.use((_request, response) =>
      response.sendFile('index.html', { root: app.exportDirectory }),
    );
  }

  return {
    origin,
    async close() {
      server.close().closeAllConnections();
      await releaseResources();
    },
  };
}
