import { createFakeLlm, type FakeLlmOptions } from '../../dev/fakes/fakeLlm';
import { importModelBytes } from '../../dev/node/importModelBytes';
import { listRecentMessages } from '../../src/chat';
import type { Prompt } from '../../src/inference';
import type { Runtime } from '../../src/runtime';
import { buildChatModel } from '../models/chatModel';
import { createTestPhone, type ServiceOverrides } from './testPhone';

export const CONVERSATION_ID = 'conversation';

/** Starts an install with one chat model, which llama.cpp runs unless `overrides` replaces it. */
export async function startChatRuntime(
  overrides?: ServiceOverrides,
  modelBytes = buildChatModel()
) {
  const phone = createTestPhone();
  const runtime = await phone.startRuntime(overrides);
  const model = await importModelBytes(runtime, { 'model.gguf': modelBytes });
  return { phone, runtime, model };
}

/** A fake that answers `text` and records each prompt. */
export function createRecordingLlm(text = 'An answer', options?: FakeLlmOptions) {
  const prompts: Prompt[] = [];
  function getReply(prompt: Prompt) {
    prompts.push(prompt);
    return { text, reasoning: '' };
  }
  return { llm: createFakeLlm({ getReply, ...options }), prompts };
}

export function sendMessage(runtime: Runtime, text: string) {
  return runtime.chat.sendMessage({ conversationId: CONVERSATION_ID, text, modelId: null });
}

export function listMessages(runtime: Runtime) {
  return listRecentMessages(runtime.database, CONVERSATION_ID, 1000);
}

/** Sends `text`, and returns the finished reply. */
export async function completeTurn(runtime: Runtime, text: string) {
  await (
    await sendMessage(runtime, text)
  ).finished;
  return (await listMessages(runtime)).at(-1)!;
}
