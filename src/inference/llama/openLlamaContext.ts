import { AppError } from '../../common';
import type { LlmErrorCode } from '../llm';
import type { LlamaBinding, LlamaContext, LlamaContextParameters } from './llamaBinding';

const ALL_LAYERS = 99;

/** Offloads to the GPU where the device has one, and retries on the CPU when that fails. */
export async function openLlamaContext(
  binding: LlamaBinding,
  parameters: Omit<LlamaContextParameters, 'n_gpu_layers'>
): Promise<LlamaContext> {
  try {
    return await binding
      .openContext({ ...parameters, n_gpu_layers: ALL_LAYERS })
      .catch(() => binding.openContext({ ...parameters, n_gpu_layers: 0 }));
  } catch (cause) {
    throw new AppError<LlmErrorCode>(
      'model_load_failed',
      `Cannot load ${parameters.model}: ${cause}`,
      { cause }
    );
  }
}
