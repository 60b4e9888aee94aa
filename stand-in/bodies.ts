// Bodies that are made as the client takes them, so that none is ever held whole.
import { setTimeout as sleep } from 'node:timers/promises';

const TRICKLE_STEP_MS = 20;
const FLOOD_CHUNK_BYTES = 65_536;

function streamOf(chunks: AsyncGenerator<Uint8Array>): ReadableStream<Uint8Array> {
  return new ReadableStream({
    async pull(controller) {
      const { done, value } = await chunks.next();
      if (done) controller.close();
      else controller.enqueue(value);
    },
  });
}

export function counted(reply: Response, onBytes: (count: number) => void): Response {
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      onBytes(chunk.length);
      controller.enqueue(chunk);
    },
  });
  return reply.body ? new Response(reply.body.pipeThrough(counter), reply) : reply;
}

/** The same reply at this speed. It hangs once `stallAfterBytes` have gone. */
export async function trickled(
  reply: Response,
  bitsPerSecond: number,
  stallAfterBytes = Infinity,
): Promise<Response> {
  if (!reply.body) return reply;
  const whole = new Uint8Array(await reply.arrayBuffer());
  const bytes = whole.subarray(0, stallAfterBytes);
  const bytesPerMs = bitsPerSecond / 8000;
  const step = Math.ceil(bytesPerMs * TRICKLE_STEP_MS);

  async function* drops(): AsyncGenerator<Uint8Array> {
    const startedAt = performance.now();
    for (let sent = 0; sent < bytes.length; sent += step) {
      const drop = bytes.subarray(sent, sent + step);
      await sleep(Math.max(0, startedAt + (sent + drop.length) / bytesPerMs - performance.now()));
      yield drop;
    }
    if (bytes.length < whole.length) await new Promise(() => undefined);
  }
  return new Response(streamOf(drops()), reply);
}

/** A well-formed list of exactly this size, whose items would fit any of the lists. */
export function floodOf(totalBytes: number, announcesLength: boolean): Response {
  const item = JSON.stringify({ id: '1', code: '1', name: 'x', label: 'x', kind: 'monetary' });
  const items = Buffer.from(`${item},`.repeat(FLOOD_CHUNK_BYTES / (item.length + 1)));

  async function* chunks(): AsyncGenerator<Uint8Array> {
    yield Buffer.from('[');
    let left = totalBytes - 1;
    for (; left > items.length + item.length; left -= items.length) yield items;
    yield Buffer.from(`${item}]`.padEnd(left));
  }
  const length = announcesLength ? { 'Content-Length': `${totalBytes}` } : undefined;
  return new Response(streamOf(chunks()), {
    headers: { 'Content-Type': 'application/json', ...length },
  });
}
