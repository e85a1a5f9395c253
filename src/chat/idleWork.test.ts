import { existsSync, readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeLlm } from '../../dev/fakes/fakeLlm';
import { importModelBytes } from '../../dev/node/importModelBytes';
import { buildChatModel } from '../../test/models/chatModel';
import {
  completeTurn,
  CONVERSATION_ID,
  listMessages,
  startChatRuntime,
} from '../../test/support/chat';
import { waitUntil } from '../../test/support/waitUntil';
import { getKvStatePath } from './kvStates';

const LONG_TEXT = `my dog is Rex. ${'word '.repeat(100)}`;
/** A short message with its template. */
const NEW_TOKEN_COUNT = 40;

/** Records how many prompt tokens each reply evaluated. */
function createCountingOverrides(tokenCounts) {
  return ({ llm }) => ({
    llm: {
      async loadModel(options) {
        const session = await llm.loadModel(options);
        async function generateCompletion(request) {
          const completion = await session.generateCompletion(request);
          tokenCounts.push(completion.evaluatedTokenCount);
          return completion;
        }
        return { ...session, generateCompletion };
      },
    },
  });
}

async function startSavedChat() {
  const tokenCounts = [];
  const overrides = createCountingOverrides(tokenCounts);
  const { phone, runtime, model } = await startChatRuntime(overrides);
  await completeTurn(runtime, LONG_TEXT);
  await runtime.chat.waitUntilIdle();
  const statePath = join(phone.rootDirectory, getKvStatePath(CONVERSATION_ID));
  return {
    phone,
    runtime,
    model,
    tokenCounts,
    statePath,
    relaunchApp: () => phone.startRuntime(overrides),
  };
}

it('leaves only the new tokens to Send', async () => {
  const { runtime, tokenCounts } = await startSavedChat();

  await completeTurn(runtime, 'Next');

  expect(tokenCounts.at(-1)).toBeLessThan(NEW_TOKEN_COUNT);
});

it('does not run in the background', async () => {
  const { phone, runtime } = await startChatRuntime();
  phone.state.setState({ isForeground: false });

  await completeTurn(runtime, 'Hello');
  await runtime.chat.waitUntilIdle();

  expect(existsSync(join(phone.rootDirectory, getKvStatePath(CONVERSATION_ID)))).toBe(false);
});

it('yields to Send during a prefill', async () => {
  const session = await createFakeLlm().loadModel({ contextLength: 4096 });
  let isPrefilling = false;
  function prefillPrompt(_prompt, signal) {
    isPrefilling = true;
    return new Promise(resolve => signal.addEventListener('abort', resolve));
  }
  const { runtime } = await startChatRuntime({
    llm: { loadModel: async () => ({ ...session, prefillPrompt }) },
  });
  await completeTurn(runtime, 'First');
  await waitUntil(() => isPrefilling);

  expect((await completeTurn(runtime, 'Second')).status).toBe('complete');
});

describe('the saved KV state', () => {
  it('spares the history after a restart', async () => {
    const { relaunchApp, tokenCounts } = await startSavedChat();

    const reply = await completeTurn(await relaunchApp(), 'Next');

    expect(reply.text).toBe('Your dog is Rex.');
    expect(tokenCounts.at(-1)).toBeLessThan(NEW_TOKEN_COUNT);
  });

  it.each([
    ['truncated', path => truncateSync(path, 1000)],
    ['overwritten', path => writeFileSync(path, readFileSync(path).fill(7))],
  ])('is discarded when %s', async (_description, damageFile) => {
    const { relaunchApp, tokenCounts, statePath } = await startSavedChat();
    damageFile(statePath);

    const reply = await completeTurn(await relaunchApp(), 'Next');

    expect(reply.text).toBe('Your dog is Rex.');
    expect(tokenCounts.at(-1)).toBeGreaterThan(LONG_TEXT.length);
  });

  it('is not loaded into another model', async () => {
    const { runtime, model, tokenCounts } = await startSavedChat();
    await runtime.modelLibrary.deleteModel(model.id);
    await importModelBytes(runtime, { 'other.gguf': buildChatModel({ name: 'Other' }) });

    await completeTurn(runtime, 'Next');

    expect(tokenCounts.at(-1)).toBeGreaterThan(LONG_TEXT.length);
  });

  it('is deleted with a message', async () => {
    const { runtime, statePath } = await startSavedChat();

    await runtime.chat.deleteMessage((await listMessages(runtime))[0]);

    expect(existsSync(statePath)).toBe(false);
  });

  it('is kept for the last three conversations', async () => {
    const { phone, runtime } = await startChatRuntime();

    for (const conversationId of ['a', 'b', 'c', 'd']) {
      await (
        await runtime.chat.sendMessage({ conversationId, text: 'Hello', modelId: null })
      ).finished;
      await runtime.chat.waitUntilIdle();
    }

    expect(readdirSync(join(phone.rootDirectory, 'kv-states'))).toEqual(['b', 'c', 'd']);
  });
});
