import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

const PACKET_BYTES = 1400;

/** A proxy before a local server. As on a radio, all connections share one rate in each direction. */
export async function startSlowLink(serverUrl) {
  const link = { kbitPerSecond: Infinity, bytes: { up: 0, down: 0 } };
  const freeAt = { up: 0, down: 0 };
  const sockets = new Set();

  const carry = (direction) =>
    async function* (chunks) {
      for await (const chunk of chunks) {
        for (let start = 0; start < chunk.length; start += PACKET_BYTES) {
          const packet = chunk.subarray(start, start + PACKET_BYTES);
          const now = performance.now();
          freeAt[direction] = Math.max(freeAt[direction], now) + (8 * packet.length) / link.kbitPerSecond;
          if (freeAt[direction] > now) await sleep(freeAt[direction] - now);
          link.bytes[direction] += packet.length;
          yield packet;
        }
      }
    };

  const proxy = createServer((phone) => {
    const server = connect(new URL(serverUrl).port, '127.0.0.1');
    sockets.add(phone).add(server);
    pipeline(phone, carry('up'), server, () => undefined);
    pipeline(server, carry('down'), phone, () => undefined);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(link, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    close() {
      for (const socket of sockets) socket.destroy();
      proxy.close();
    },
  });
}
