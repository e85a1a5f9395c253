import type { LlamaBinding } from '../inference/llama';

export function createPhoneLlamaBinding(): LlamaBinding {
  return {
    async openContext(parameters) {
      const { initLlama } = await import('llama.rn');
      return initLlama(parameters);
    },
  };
}
