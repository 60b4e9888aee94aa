import type * as Onnx from 'onnxruntime-web';

import { takingAnyHeight } from './any-height';
import type { Models } from './types';

export type Runtime = Pick<typeof Onnx, 'env' | 'InferenceSession' | 'Tensor'>;

export type ModelFiles = {
  detector: Uint8Array;
  recogniser: Uint8Array;
  /** The text of the recogniser's key file: one character a line. */
  alphabet: string;
};

export async function loadModels(runtime: Runtime, files: ModelFiles): Promise<Models> {
  // More threads need shared memory, which a web view on file:// does not have.
  runtime.env.wasm.numThreads = 1;

  async function load(bytes: Uint8Array): Promise<Models['detect']> {
    const session = await runtime.InferenceSession.create(bytes);
    return async (planes, { width, height }) => {
      const x = new runtime.Tensor('float32', planes, [1, 3, height, width]);
      const [output] = Object.values(await session.run({ x }));
      return output?.data as Float32Array;
    };
  }

  return {
    detect: await load(files.detector),
    recognise: await load(takingAnyHeight(files.recogniser)),
    alphabet: ['', ...files.alphabet.replace(/\r?\n$/, '').split(/\r?\n/), ' '],
  };
}
