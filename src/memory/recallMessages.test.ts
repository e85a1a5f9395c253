import { createFakeEmbedder } from '../../dev/fakes/fakeEmbedder';
import { buildSampleEmbeddingModel } from '../../dev/fakes/sampleModels';
import { importModelBytes } from '../../dev/node/importModelBytes';
import { seedConversation } from '../../dev/scenarios/chat';
import { buildRandomBertModel } from '../../test/models/randomBertModel';
import { createTestPhone } from '../../test/support/testPhone';
import { waitUntil } from '../../test/support/waitUntil';
import { appendMessage, listRecentMessages } from '../chat';
import { memoryChunks } from '../database/schema/memory';
import { findTaskModel, setTaskDefault } from '../models';
import { recallMessages, setMessageForgotten } from '.';

const MESSAGES = [
  'My locker code is 4417',
  'Noted',
  '私の犬はレックスです',
  'わかりました',
  'It is what it is',
  'Indeed',
];

async function startMemory({ hasEmbeddingModel = false, texts = MESSAGES } = {}) {
  const runtime = await createTestPhone().startRuntime();
  if (hasEmbeddingModel)
    await importModelBytes(runtime, { 'memory.gguf': buildSampleEmbeddingModel('Memory') });
  const conversationId = await seedConversation(runtime, 'Chat', 0, texts);
  await runtime.memory.updateIndex();

  async function recallTexts(text, endSequence = 1000) {
    const embedding = await runtime.memory.embedQuery(text);
    return (
      await recallMessages(runtime.database, { conversationId, endSequence, text, embedding })
    ).map(chunk => chunk.text);
  }
  return {
    runtime,
    recallTexts,
    messages: await listRecentMessages(runtime.database, conversationId, 1000),
  };
}

describe('without an embedding model', () => {
  it.each([
    ['What opens the lockers?', MESSAGES.slice(0, 2)],
    ['犬の名前は？', MESSAGES.slice(2, 4)],
    ['locker" OR NEAR(* AND -text:^', MESSAGES.slice(0, 2)],
    ['What is it?', []],
    ['"*', []],
  ])('recalls the exchange for %s', async (text, expected) => {
    const { recallTexts } = await startMemory();

    expect(await recallTexts(text)).toEqual(expected);
  });

  it('skips messages that are still in the prompt', async () => {
    const { recallTexts } = await startMemory();

    expect(await recallTexts('犬', 3)).toEqual([]);
  });

  it('skips other conversations', async () => {
    const { runtime, recallTexts } = await startMemory();
    await seedConversation(runtime, 'Other', 0, ['A secret']);
    await runtime.memory.updateIndex();

    expect(await recallTexts('secret')).toEqual([]);
  });

  it('skips another conversation that was indexed between its messages', async () => {
    const { runtime, recallTexts, messages } = await startMemory();
    await seedConversation(runtime, 'Other', 0, ['A secret']);
    await runtime.memory.updateIndex();
    const { conversationId } = messages[0];
    await appendMessage(runtime.database, { conversationId, role: 'user', text: 'My secret' });
    await runtime.memory.updateIndex();

    expect(await recallTexts('secret')).toEqual(['My secret']);
  });

  it('skips a forgotten message', async () => {
    const { runtime, recallTexts, messages } = await startMemory();

    await setMessageForgotten(runtime.database, messages[0].id, true);

    expect(await recallTexts('locker')).toEqual([]);
  });

  it('skips a deleted message', async () => {
    const { runtime, recallTexts, messages } = await startMemory();

    await runtime.chat.deleteMessage(messages[0]);

    expect(await recallTexts('locker')).toEqual([]);
  });
});

describe('with an embedding model', () => {
  it('recalls only chunks with a similarity of 0.3 or more', async () => {
    const { recallTexts } = await startMemory({ hasEmbeddingModel: true });

    expect(await recallTexts('What is it?')).toEqual(['It is what it is']);
  });

  it('recalls at most eight chunks', async () => {
    const { recallTexts } = await startMemory({
      hasEmbeddingModel: true,
      texts: Array(30).fill('My locker'),
    });

    expect(await recallTexts('locker')).toHaveLength(8);
  });

  it('embeds every chunk again after a change of model, and after the change back', async () => {
    const { runtime, recallTexts } = await startMemory({ hasEmbeddingModel: true });
    const first = await findTaskModel(runtime.database, 'memory');
    const other = await importModelBytes(runtime, { 'b.gguf': buildSampleEmbeddingModel('Other') });

    for (const model of [other, first]) {
      await setTaskDefault(runtime.database, 'memory', model.id);
      await runtime.memory.updateIndex();

      expect(await recallTexts('What is it?')).toEqual(['It is what it is']);
    }
  });

  it('does not compare the vectors of another model', async () => {
    const { runtime, recallTexts } = await startMemory({ hasEmbeddingModel: true });
    const other = await importModelBytes(runtime, { 'other.gguf': buildRandomBertModel(2) });

    await setTaskDefault(runtime.database, 'memory', other.id);

    expect(await recallTexts('What is it?')).toEqual([]);
  });
});

it('resumes embedding after a kill', async () => {
  const phone = createTestPhone();
  const session = await createFakeEmbedder().loadModel();
  let callCount = 0;
  const embedText = text => (++callCount > 2 ? new Promise(() => {}) : session.embedText(text));
  const runtime = await phone.startRuntime({
    embedder: { loadModel: async () => ({ ...session, embedText }) },
  });
  await importModelBytes(runtime, { 'memory.gguf': buildSampleEmbeddingModel('Memory') });
  await seedConversation(runtime, 'Chat', 0, MESSAGES);
  runtime.memory.updateIndex();
  await waitUntil(() => callCount > 2);

  const relaunched = await phone.startRuntime();
  await relaunched.chat.waitUntilIdle();

  const chunks = await relaunched.database.select().from(memoryChunks);
  expect(chunks.map(chunk => chunk.embedding !== null)).toEqual(MESSAGES.map(() => true));
});

describe('on llama.cpp', () => {
  async function startEmbedder() {
    const runtime = await createTestPhone().startRuntime();
    await importModelBytes(runtime, { 'memory.gguf': buildRandomBertModel(1) });
    return runtime.memory;
  }

  it('gives a text the same vector after other texts', async () => {
    const { embedQuery } = await startEmbedder();

    const [first, other, repeated] = [
      await embedQuery('dog'),
      await embedQuery('a cat'),
      await embedQuery('dog'),
    ];

    expect(repeated).toEqual(first);
    expect(other).not.toEqual(first);
  });

  it('embeds a text that is longer than the context', async () => {
    const { embedQuery } = await startEmbedder();

    expect(await embedQuery('犬'.repeat(480))).not.toBeNull();
  });
});
