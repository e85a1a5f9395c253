import { buildChatModel } from '../../test/models/chatModel';
import {
  completeTurn,
  CONVERSATION_ID,
  createRecordingLlm,
  listMessages,
  sendMessage,
  startChatRuntime,
} from '../../test/support/chat';
import { waitUntil } from '../../test/support/waitUntil';
import { clearCrashMarker, listModels } from '../models';
import { findConversation } from '.';

const neverLoadingLlm = { loadModel: () => new Promise(() => {}) };

function createStalledLlm() {
  return createRecordingLlm('The first words and the rest', { stallAfterTokenCount: 1 }).llm;
}

describe('on llama.cpp', () => {
  it('stores the reply with its speed', async () => {
    const { runtime } = await startChatRuntime();

    const reply = await completeTurn(runtime, 'my dog is Rex');

    expect(reply).toMatchObject({ text: 'Your dog is Rex.', status: 'complete' });
    expect(reply.tokensPerSecond).toBeGreaterThan(0);
  });

  it('stores reasoning apart from the answer', async () => {
    const { runtime } = await startChatRuntime();

    expect(await completeTurn(runtime, 'REASON')).toMatchObject({
      reasoning: 'step one',
      text: 'The answer is 4.',
    });
  });

  it('keeps answering after the conversation outgrows the context', async () => {
    const { runtime } = await startChatRuntime({}, buildChatModel({ contextLength: 512 }));

    for (let turnIndex = 0; turnIndex < 12; turnIndex++) {
      expect(await completeTurn(runtime, 'word '.repeat(20))).toMatchObject({ status: 'complete' });
    }
  });

  it('refuses a message that exceeds the context, and stores nothing', async () => {
    const { runtime } = await startChatRuntime({}, buildChatModel({ contextLength: 512 }));

    await expect(sendMessage(runtime, 'word '.repeat(100))).rejects.toMatchObject({
      code: 'message_too_long',
    });
    expect(await findConversation(runtime.database, CONVERSATION_ID)).toBeNull();
  });
});

describe('sendMessage', () => {
  it('stores the message before the model has loaded', async () => {
    const { runtime } = await startChatRuntime({ llm: neverLoadingLlm });

    await sendMessage(runtime, 'Hello');

    expect(await listMessages(runtime)).toMatchObject([{ text: 'Hello' }, { status: 'streaming' }]);
  });

  it('refuses a huge message without loading the model', async () => {
    const { runtime } = await startChatRuntime({ llm: neverLoadingLlm });

    await expect(sendMessage(runtime, 'x'.repeat(5_000_000))).rejects.toMatchObject({
      code: 'message_too_long',
    });
  });

  it('sends once when called twice at the same time', async () => {
    const { runtime } = await startChatRuntime({ llm: neverLoadingLlm });

    await Promise.allSettled([sendMessage(runtime, 'Hello'), sendMessage(runtime, 'Hello')]);

    expect(await listMessages(runtime)).toHaveLength(2);
  });

  it('replaces an edited message and everything after it', async () => {
    const { runtime } = await startChatRuntime({ llm: createRecordingLlm().llm });
    await completeTurn(runtime, 'First');
    await completeTurn(runtime, 'Second');
    const [replacedMessage] = await listMessages(runtime);

    const turn = await runtime.chat.sendMessage({
      conversationId: CONVERSATION_ID,
      text: 'Edited',
      modelId: null,
      replacedMessage,
    });
    await turn.finished;

    expect((await listMessages(runtime)).map(message => message.text)).toEqual([
      'Edited',
      'An answer',
    ]);
  });

  it('marks a reply without text as failed', async () => {
    const { runtime } = await startChatRuntime({ llm: createRecordingLlm('').llm });

    expect(await completeTurn(runtime, 'Hello')).toMatchObject({
      status: 'failed',
      errorCode: 'reply_empty',
    });
  });

  it('reports a model file that has disappeared', async () => {
    const { runtime, model } = await startChatRuntime();
    await runtime.services.fileSystem.deletePath(model.localPath);

    expect(await completeTurn(runtime, 'Hello')).toMatchObject({
      status: 'failed',
      errorCode: 'model_file_missing',
    });
  });

  it.each([
    ['the first question', 0, ['system', 'user', 'assistant', 'user']],
    ['the first answer', 1, ['system', 'user', 'assistant', 'user']],
    ['the second question', 2, ['system', 'user', 'assistant', 'user']],
  ])('alternates roles after deleting %s', async (_description, index, expectedRoles) => {
    const { llm, prompts } = createRecordingLlm();
    const { runtime } = await startChatRuntime({ llm });
    await completeTurn(runtime, 'First');
    await completeTurn(runtime, 'Second');
    await runtime.chat.deleteMessage((await listMessages(runtime))[index]);

    await completeTurn(runtime, 'Third');

    expect(prompts.at(-1).messages.map(message => message.role)).toEqual(expectedRoles);
  });
});

describe('a reply in progress', () => {
  it('keeps its text when stopped', async () => {
    const { runtime } = await startChatRuntime({ llm: createStalledLlm() });
    await sendMessage(runtime, 'Hello');
    await waitUntil(() => runtime.chat.activeReplies.getState()[CONVERSATION_ID].text);

    await runtime.chat.stopReply(CONVERSATION_ID);

    expect((await listMessages(runtime))[1]).toMatchObject({ text: 'The ', status: 'stopped' });
  });

  it('is interrupted, with its saved text, after a kill', async () => {
    const { phone, runtime } = await startChatRuntime({ llm: createStalledLlm() });
    await sendMessage(runtime, 'Hello');
    await waitUntil(async () => (await listMessages(runtime))[1].text);

    const relaunched = await phone.startRuntime();

    expect((await listMessages(relaunched))[1]).toMatchObject({
      text: 'The ',
      status: 'interrupted',
    });
  });

  it('stops when its model is deleted', async () => {
    const { runtime, model } = await startChatRuntime({ llm: createStalledLlm() });
    const turn = await sendMessage(runtime, 'Hello');
    await waitUntil(() => runtime.chat.activeReplies.getState()[CONVERSATION_ID].text);

    await runtime.modelLibrary.deleteModel(model.id);
    await turn.finished;

    expect((await listMessages(runtime))[1].status).toBe('stopped');
  });
});

describe('a model that crashed the app while loading', () => {
  async function relaunchAfterCrash() {
    const { phone, runtime, model } = await startChatRuntime({ llm: neverLoadingLlm });
    await sendMessage(runtime, 'Hello');
    await waitUntil(async () => (await listModels(runtime.database))[0].loadState === 'loading');
    return { runtime: await phone.startRuntime(), model };
  }

  it('is not loaded again', async () => {
    const { runtime } = await relaunchAfterCrash();

    expect(await completeTurn(runtime, 'Again')).toMatchObject({
      status: 'failed',
      errorCode: 'model_crashed',
    });
  });

  it('is loaded once the user agrees', async () => {
    const { runtime, model } = await relaunchAfterCrash();

    await clearCrashMarker(runtime.database, model.id);

    expect((await completeTurn(runtime, 'Again')).status).toBe('complete');
  });
});

it('keeps an answer whose question was deleted when asked to regenerate it', async () => {
  const { runtime } = await startChatRuntime({ llm: createRecordingLlm().llm });
  const reply = await completeTurn(runtime, 'Hello');
  await runtime.chat.deleteMessage((await listMessages(runtime))[0]);

  await expect(runtime.chat.regenerateReply(reply, null)).rejects.toMatchObject({
    code: 'question_missing',
  });
  expect(await listMessages(runtime)).toEqual([reply]);
});

it('deletes the messages with their conversation', async () => {
  const { runtime } = await startChatRuntime({ llm: createRecordingLlm().llm });
  await completeTurn(runtime, 'Hello');

  await runtime.chat.deleteConversation(CONVERSATION_ID);

  expect(await listMessages(runtime)).toEqual([]);
});
