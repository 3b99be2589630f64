import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, 'localhost');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Resolves with `preferredPort` if it is free on loopback, and otherwise with any free port. */
export function findFreePort(preferredPort = 0): Promise<number> {
  return probePort(preferredPort).catch(() => probePort(0));
}
