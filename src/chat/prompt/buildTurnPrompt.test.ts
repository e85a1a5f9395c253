import { REFUSED_WORD } from '../../../dev/fakes/fakeWebSearch';
import { buildChatModel } from '../../../test/models/chatModel';
import {
  completeTurn,
  CONVERSATION_ID,
  createRecordingLlm,
  listMessages,
  startChatRuntime,
} from '../../../test/support/chat';

async function startChat(settings = {}, modelBytes?) {
  const { llm, prompts } = createRecordingLlm();
  const { runtime } = await startChatRuntime({ llm }, modelBytes);
  await runtime.settings.updateSettings(settings);
  return { runtime, prompts };
}

async function completeSearchTurn(runtime, text) {
  await (
    await runtime.chat.sendMessage({
      conversationId: CONVERSATION_ID,
      text,
      modelId: null,
      usesWebSearch: true,
    })
  ).finished;
  return (await listMessages(runtime)).at(-1);
}

it('puts the custom instructions into the system prompt', async () => {
  const { runtime, prompts } = await startChat({ customInstructions: 'Answer in haiku.' });

  await completeTurn(runtime, 'Hello');

  expect(prompts[0].messages[0]).toMatchObject({
    role: 'system',
    content: expect.stringContaining('Answer in haiku.'),
  });
});

it('drops history in blocks', async () => {
  const { runtime, prompts } = await startChat({}, buildChatModel({ contextLength: 1024 }));

  for (let index = 0; index < 40; index++)
    await completeTurn(runtime, `${index} ${'x'.repeat(80)}`);

  const firstMessageTexts = new Set(prompts.map(prompt => prompt.messages[1].content));
  expect(firstMessageTexts.size).toBeGreaterThan(1);
  expect(firstMessageTexts.size).toBeLessThan(8);
});

it('answers an edit of a message that has left the prompt', async () => {
  const { runtime, prompts } = await startChat({}, buildChatModel({ contextLength: 512 }));
  for (let index = 0; index < 8; index++)
    await completeTurn(runtime, `${index} ${'x'.repeat(200)}`);
  const replacedMessage = (await listMessages(runtime))[2];

  await (
    await runtime.chat.sendMessage({
      conversationId: CONVERSATION_ID,
      text: 'Edited',
      modelId: null,
      replacedMessage,
    })
  ).finished;

  expect(
    prompts
      .at(-1)
      .messages.slice(2)
      .map(message => message.content)
  ).toEqual(['An answer', 'Edited']);
});

describe('web search', () => {
  it('puts the results before the question', async () => {
    const { runtime, prompts } = await startChat({ isWebSearchEnabled: true });

    await completeSearchTurn(runtime, 'When is the ferry?');

    expect(prompts[0].messages.at(-1).content).toMatch(/every hour[^]*When is the ferry\?$/);
  });

  it('does not stop the reply when it is refused', async () => {
    const { runtime } = await startChat({ isWebSearchEnabled: true });

    expect(await completeSearchTurn(runtime, REFUSED_WORD)).toMatchObject({
      status: 'complete',
      hasWebSearchFailed: true,
    });
  });

  it('does not run while the setting is off', async () => {
    const { runtime } = await startChat();

    expect((await completeSearchTurn(runtime, 'When is the ferry?')).webResults).toBeNull();
  });

  it('does not run while the toggle is off', async () => {
    const { runtime } = await startChat({ isWebSearchEnabled: true });

    expect((await completeTurn(runtime, 'When is the ferry?')).webResults).toBeNull();
  });
});
