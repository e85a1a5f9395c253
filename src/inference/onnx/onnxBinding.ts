import type { InferenceSession, Tensor } from 'onnxruntime-common';

export type TensorData = Float32Array | Int32Array | BigInt64Array | Uint8Array;

/** The class of `data` gives the element type. */
export interface OnnxTensor<Data extends TensorData = TensorData> {
  data: Data;
  shape: readonly number[];
}

export interface BindingSessionOptions {
  graphOptimizationLevel?: 'disabled' | 'all';
  enableCpuMemArena?: boolean;
  enableMemPattern?: boolean;
  /** Runs the supported nodes on Core ML or XNNPACK. Both need constant weights. */
  useAccelerator?: boolean;
}

export interface BindingSession {
  inputNames: readonly string[];
  /** Null stands for a dynamic dimension. */
  inputShapes: (number | null)[][];
  /** Returns the outputs in the order that the model declares. */
  run(inputs: Record<string, OnnxTensor>): Promise<OnnxTensor[]>;
  release(): Promise<void>;
}

/** ONNX Runtime over plain data. Use it through `openOnnxSession`. */
export interface OnnxBinding {
  /** `model` is an absolute path or an encoded model. */
  createSession(
    model: string | Uint8Array,
    options: BindingSessionOptions
  ): Promise<BindingSession>;
}

interface OnnxPlatform {
  /** onnxruntime-react-native and onnxruntime-node export the same API. */
  importRuntime(): Promise<{ InferenceSession: typeof InferenceSession; Tensor: typeof Tensor }>;
  accelerator?: 'coreml' | 'xnnpack';
  threadCount?: number;
}

const LOG_ERRORS_ONLY = 3;

function getInputShapes(session: InferenceSession): (number | null)[][] {
  return session.inputMetadata.map(input =>
    input.isTensor ? input.shape.map(size => (typeof size === 'number' ? size : null)) : []
  );
}

function getElementType(data: TensorData): 'float32' | 'int32' | 'int64' | 'uint8' {
  if (data instanceof Float32Array) return 'float32';
  if (data instanceof Int32Array) return 'int32';
  return data instanceof Uint8Array ? 'uint8' : 'int64';
}

export function createOnnxBinding({
  importRuntime,
  accelerator,
  threadCount,
}: OnnxPlatform): OnnxBinding {
  return {
    async createSession(model, { useAccelerator, ...options }) {
      const runtime = await importRuntime();
      const sessionOptions: InferenceSession.SessionOptions = {
        ...options,
        // The CPU is the implicit fallback. Listing it would turn its arena off on the phone.
        executionProviders: useAccelerator && accelerator ? [accelerator] : [],
        intraOpNumThreads: threadCount ?? 0,
        logSeverityLevel: LOG_ERRORS_ONLY,
      };
      // Each branch selects another overload.
      const session = await (typeof model === 'string'
        ? runtime.InferenceSession.create(model, sessionOptions)
        : runtime.InferenceSession.create(model, sessionOptions));

      return {
        inputNames: session.inputNames,
        inputShapes: getInputShapes(session),
        async run(inputs) {
          const feeds = Object.entries(inputs).map(([name, { data, shape }]) => [
            name,
            new runtime.Tensor(getElementType(data), data, shape),
          ]);
          const outputs = await session.run(Object.fromEntries(feeds));
          return session.outputNames.map(name => ({
            data: outputs[name].data as TensorData,
            shape: outputs[name].dims,
          }));
        },
        release: () => session.release(),
      };
    },
  };
}
