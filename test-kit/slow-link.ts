import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { Transform } from 'node:stream';

const PACKET_BYTES = 1460;

export type SlowLink = { url: string; close(): void };

/** A relay to a local port, whose connections all share one uplink of this speed. */
export async function startSlowLink(port: number, bitsPerSecond: number): Promise<SlowLink> {
  const sockets = new Set<Socket>();
  // Bursts of about 2 ms, since timers are no finer. Connections take turns.
  const burstBytes = Math.max(PACKET_BYTES, Math.floor(bitsPerSecond / 8 / 500));
  const waiting: (() => number)[] = [];
  let creditBytes = 0;
  let lastTick = performance.now();
  const clock = setInterval(() => {
    const now = performance.now();
    creditBytes += ((now - lastTick) * bitsPerSecond) / 8000;
    lastTick = now;
    while (creditBytes > 0 && waiting.length > 0) creditBytes -= waiting.shift()?.() ?? 0;
    creditBytes = Math.min(creditBytes, 0);
  }, 1);

  const throttle = (): Transform =>
    new Transform({
      transform(chunk: Buffer, _encoding, done) {
        const sendFrom = (start: number) => (): number => {
          const burst = chunk.subarray(start, start + burstBytes);
          this.push(burst);
          if (start + burstBytes < chunk.length) waiting.push(sendFrom(start + burstBytes));
          else done();
          return burst.length;
        };
        waiting.push(sendFrom(0));
      },
    });

  const relay = createServer({ noDelay: true }, (client) => {
    const server = connect({ port, host: '127.0.0.1', noDelay: true });
    for (const socket of [client, server]) {
      sockets.add(socket);
      socket.on('error', () => [client, server].forEach((each) => each.destroy()));
    }
    client.pipe(throttle()).pipe(server).pipe(client);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    close() {
      clearInterval(clock);
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
