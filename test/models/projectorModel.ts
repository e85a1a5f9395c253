import { encodeGguf, type Metadata } from './ggufWriter';

/** Has the header of a vision projector. No engine can load it. */
export function buildProjector(metadata: Metadata = {}): Buffer {
  return encodeGguf(
    {
      'general.architecture': { type: 'string', value: 'clip' },
      'clip.has_vision_encoder': { type: 'bool', value: true },
      ...metadata,
    },
    [{ name: 'mm.0.bias', shape: [8], values: new Float32Array(8) }]
  );
}
