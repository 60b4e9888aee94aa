// The worker's entry. It answers each message with one reply.
import * as runtime from 'onnxruntime-web/wasm-core';

import { loadModels } from '../models';
import type { Models } from '../types';
import type { ToWorker } from './protocol';
import { replyWith } from './replies';
import { perform, type Answer } from './tasks';

let models: Models | undefined;

async function handle(message: ToWorker): Promise<Answer | null> {
  if ('task' in message) {
    if (!models) throw new Error('The models are not loaded');
    return perform(message.task, message.pictures, models);
  }
  const { files } = message;
  // The runtime takes its WebAssembly only from `fetch`. This also keeps it off the network.
  globalThis.fetch = async () =>
    new Response(files.runtime, { headers: { 'Content-Type': 'application/wasm' } });
  models = await loadModels(runtime, {
    detector: new Uint8Array(files.detector),
    recogniser: new Uint8Array(files.recogniser),
    alphabet: new TextDecoder().decode(files.alphabet),
  });
  globalThis.fetch = () => Promise.reject(new Error('The scanner does not use the network'));
  return null;
}

onmessage = async ({ data }: MessageEvent<ToWorker>) => postMessage(await replyWith(handle(data)));
