import { importModelBytes } from '../../dev/node/importModelBytes';
import { buildSampleEmbeddingModel } from '../../dev/fakes/sampleModels';
import { seedConversation } from '../../dev/scenarios/chat';
import { findConversation, listRecentMessages } from '../../src/chat';
import { setMessageForgotten } from '../../src/memory';
import { buildChatModel } from '../models/chatModel';
import { startChatRuntime } from '../support/chat';

const LATER_MESSAGES = Array.from(
  { length: 40 },
  (_message, index) => `Message ${index}, on the weather.`
);

/** llama.cpp runs a model that answers "Your dog is Rex." only when its prompt has that name. */
async function askAfterFortyMessages({ forgetsName = false } = {}) {
  const { runtime } = await startChatRuntime({}, buildChatModel({ contextLength: 1024 }));
  const { chat, database } = runtime;
  await importModelBytes(runtime, { 'memory.gguf': buildSampleEmbeddingModel('Memory') });
  const conversationId = await seedConversation(runtime, 'Chat', 0, [
    'my dog is Rex',
    'Noted.',
    ...LATER_MESSAGES,
  ]);
  await runtime.memory.updateIndex();
  const [nameMessage] = await listRecentMessages(database, conversationId, 1, 2);
  if (forgetsName) await setMessageForgotten(database, nameMessage.id, true);

  await (
    await chat.sendMessage({ conversationId, text: 'What is my dog’s name?', modelId: null })
  ).finished;

  const [reply] = await listRecentMessages(database, conversationId, 1);
  return { reply, conversation: await findConversation(database, conversationId) };
}

test('check 5, memory recall: the answer has a name from a message that left the prompt', async () => {
  const { reply, conversation } = await askAfterFortyMessages();

  expect(conversation.promptStartSequence).toBeGreaterThan(1);
  expect(reply.text).toContain('Rex');
});

test('check 5 fails when that message cannot be recalled', async () => {
  const { reply } = await askAfterFortyMessages({ forgetsName: true });

  expect(reply.text).toBe('I do not know.');
});
