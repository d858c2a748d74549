import type {InferenceSession, Tensor} from 'onnxruntime-node';
import {serializeModel, type OnnxModel} from './onnx-model.ts';

export interface FloatTensor {
  data: Float32Array;
  dims: readonly number[];
}

/** Runs a model on the calling thread, which it blocks until the outputs are ready. */
export type RunModel = (inputs: Record<string, FloatTensor>) => Promise<Record<string, Tensor>>;

const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
  // A memory pattern is cached for each input shape, and nearly every input has a new shape.
  enableMemPattern: false,
};

export async function createSession(model: OnnxModel): Promise<RunModel> {
  // ONNX Runtime reads this variable while it loads, so the import cannot be static.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const runtime = await import('onnxruntime-node');
  const session = await runtime.InferenceSession.create(serializeModel(model), SESSION_OPTIONS);
  return (inputs) => {
    const feeds = Object.entries(inputs).map(([name, {data, dims}]) => [name, new runtime.Tensor(data, dims)]);
    return session.run(Object.fromEntries(feeds));
  };
}
