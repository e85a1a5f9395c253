import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export interface LoopbackListener {
  port: number;
  getContactCount(): number;
  close(): void;
}

/** Counts connections and closes each at once, so it also serves as a proxy that rejects. */
export async function listenOnTcp(): Promise<LoopbackListener> {
  let contactCount = 0;
  const server = createServer(socket => {
    contactCount++;
    socket.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    getContactCount: () => contactCount,
    close: () => server.close(),
  };
}

export async function listenOnUdp(): Promise<LoopbackListener> {
  let contactCount = 0;
  const socket = createSocket('udp4', () => contactCount++);
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  return {
    port: socket.address().port,
    getContactCount: () => contactCount,
    close: () => socket.close(),
  };
}
