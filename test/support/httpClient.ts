import { once } from 'node:events';
import { request, type IncomingMessage, type RequestOptions } from 'node:http';
import { createServer, type Server } from 'node:net';

export const LOOPBACK_IP = '127.0.0.1';

/** Resolves when the headers arrive, with the body unread. `path` is sent without normalization. */
export async function openHttpResponse(options: RequestOptions): Promise<IncomingMessage> {
  const clientRequest = request({ ...options, host: LOOPBACK_IP, agent: false }).end();
  const [response] = await once(clientRequest, 'response');
  // A later socket error also fails the response stream, where its reader sees it.
  clientRequest.on('error', () => {});
  return response;
}

export async function listenOnPort(port: number, ip = LOOPBACK_IP): Promise<Server> {
  const server = createServer().listen(port, ip);
  await once(server, 'listening');
  return server;
}

export async function isPortInUse(port: number, ip = LOOPBACK_IP): Promise<boolean> {
  try {
    const server = await listenOnPort(port, ip);
    await once(server.close(), 'close');
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
  }
}
