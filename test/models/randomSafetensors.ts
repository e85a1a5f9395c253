import { createNoiseSource } from '../../src/inference/onnx/seededNoise';
import type { TensorShapes } from './diffusionShapes';
import { countElements } from './tensor';

/** All tensors repeat these values from different offsets, which is fast. The count is a prime. */
const NOISE = createNoiseSource(0)(4099);
const patternsByDistribution = new Map<string, Buffer>();

/** Truncates, and flushes subnormal values to zero. */
function convertToFloat16(values: Float32Array): Uint16Array {
  return Uint16Array.from(new Int32Array(values.buffer), bits => {
    const exponent = ((bits >>> 23) & 0xff) - 112;
    return exponent <= 0
      ? 0
      : ((bits >>> 16) & 0x8000) | (exponent << 10) | ((bits >>> 13) & 0x3ff);
  });
}

function createTensorBytes(key: string, shape: number[], seed: number): Buffer {
  const mean = shape.length === 1 && key.endsWith('.weight') ? 1 : 0;
  const deviation = shape.length === 1 ? 0.1 : 0.6 / Math.sqrt(countElements(shape.slice(1)));
  const distribution = `${mean} ${deviation}`;
  const pattern =
    patternsByDistribution.get(distribution) ??
    Buffer.from(convertToFloat16(NOISE.map(value => mean + deviation * value)).buffer);
  patternsByDistribution.set(distribution, pattern);
  const offset = 2 * ((seed * 577) % NOISE.length);
  return Buffer.alloc(
    2 * countElements(shape),
    Buffer.concat([pattern.subarray(offset), pattern.subarray(0, offset)])
  );
}

/** Returns a float16 safetensors file with the same random weights on every call. */
export function buildRandomSafetensors(shapes: TensorShapes): Buffer {
  let offset = 0;
  const entries = Object.entries(shapes).map(([key, shape]) => {
    const start = offset;
    offset += 2 * countElements(shape);
    return [key, { dtype: 'F16', shape, data_offsets: [start, offset] }];
  });
  const json = JSON.stringify(Object.fromEntries(entries));
  const header = Buffer.from(json.padEnd(8 * Math.ceil(json.length / 8)));
  const prefix = Buffer.alloc(8);
  prefix.writeBigUInt64LE(BigInt(header.length));
  const tensors = Object.entries(shapes).map(([key, shape], index) =>
    createTensorBytes(key, shape, index)
  );
  return Buffer.concat([prefix, header, ...tensors]);
}
