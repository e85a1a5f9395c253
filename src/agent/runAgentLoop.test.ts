import { PREMIUM_PHONE_STATE } from '../../dev/fakes/fakePhone';
import { importSampleChatModel } from '../../dev/scenarios/common';
import { buildAgentModel, buildChatModel } from '../../test/models/chatModel';
import {
  askAgent,
  createCallReply,
  createFakeHttpClient,
  createScriptedLlm,
  decideLastCall,
  installAdvanceableTimers,
  listCalls,
} from '../../test/support/agent';
import { CONVERSATION_ID, listMessages, startChatRuntime } from '../../test/support/chat';
import { createTestPhone } from '../../test/support/testPhone';
import { waitUntil } from '../../test/support/waitUntil';
import { mcpServers } from '../database/schema/agent';
import { executeToolCall, MAX_STEP_COUNT, TOOL_TIMEOUT_MS } from '.';

const PAGE_URL = 'https://example.com/page';
const FETCH_REPLY = createCallReply('web_fetch', { url: PAGE_URL });

afterEach(() => jest.useRealTimers());

async function startAgent(replies = [FETCH_REPLY], getResponse?) {
  const { llm, prompts } = createScriptedLlm(replies);
  const { httpClient, requestedUrls } = createFakeHttpClient(getResponse);
  const overrides = { llm, httpClient };
  const { phone, runtime } = await startChatRuntime(overrides);
  await askAgent(runtime);
  return { runtime, prompts, requestedUrls, restartRuntime: () => phone.startRuntime(overrides) };
}

async function getReply(runtime) {
  return (await listMessages(runtime)).at(-1);
}

it('gives llama.cpp the result of an approved call', async () => {
  const { runtime } = await startChatRuntime({}, buildAgentModel());
  await askAgent(runtime, 'What time is it?');

  await decideLastCall(runtime, 'approved');

  expect(await getReply(runtime)).toMatchObject({
    status: 'complete',
    text: 'I checked the clock.',
  });
});

it('refuses a model whose template has no tools', async () => {
  const template = '{% for message in messages %}{{ message.content }}{% endfor %}';
  const { runtime } = await startChatRuntime(
    {},
    buildChatModel({ metadata: { 'tokenizer.chat_template': { type: 'string', value: template } } })
  );

  await askAgent(runtime);

  expect(await getReply(runtime)).toMatchObject({
    status: 'failed',
    errorCode: 'tools_unsupported',
  });
});

it('refuses to execute a call that is only proposed', async () => {
  const { runtime, requestedUrls } = await startAgent();
  const [call] = await listCalls(runtime);

  await expect(
    executeToolCall(runtime, call.id, new AbortController().signal)
  ).rejects.toMatchObject({ code: 'call_not_approved' });
  expect(requestedUrls).toEqual([]);
});

it('returns "User denied" to the model', async () => {
  const { runtime, prompts } = await startAgent();

  await decideLastCall(runtime, 'denied');

  expect(prompts[1].messages.at(-1)).toMatchObject({ role: 'tool', content: 'User denied' });
});

it('runs a call once after a double tap', async () => {
  const { runtime, requestedUrls } = await startAgent();

  await Promise.allSettled([
    decideLastCall(runtime, 'approved'),
    decideLastCall(runtime, 'approved'),
  ]);

  expect(requestedUrls).toEqual([PAGE_URL]);
});

it('continues from a pending call after a restart', async () => {
  const runtime = await (await startAgent()).restartRuntime();

  await decideLastCall(runtime, 'approved');

  expect(await listCalls(runtime)).toMatchObject([
    { status: 'done', resultJson: { text: 'A page' } },
  ]);
});

it.each([
  ['Stop', runtime => runtime.chat.stopReply(CONVERSATION_ID)],
  ['a new message', runtime => askAgent(runtime)],
])('denies a pending call on %s', async (_name, interruptReply) => {
  const { runtime } = await startAgent();

  await interruptReply(runtime);

  expect(await listCalls(runtime)).toMatchObject([{ status: 'denied' }]);
});

it('fails a call after 30 seconds', async () => {
  const { runtime, requestedUrls } = await startAgent(
    [FETCH_REPLY],
    () => new Promise(() => undefined)
  );
  installAdvanceableTimers();
  const finished = decideLastCall(runtime, 'approved');
  await waitUntil(() => requestedUrls.length > 0);

  jest.advanceTimersByTime(TOOL_TIMEOUT_MS);
  await finished;

  expect(await listCalls(runtime)).toMatchObject([{ status: 'error', errorCode: 'timeout' }]);
});

it.each([
  ['arguments that break the schema', createCallReply('web_fetch', { url: 5 }), /url/],
  ['arguments that are no object', createCallReply('web_fetch', [1]), /not a JSON object/],
  ['an unknown tool', createCallReply('send_mail', {}), /No tool/],
])('tells the model about %s without asking the user', async (_name, reply, expectedPattern) => {
  const { prompts } = await startAgent([reply]);

  expect(prompts[1].messages.at(-1).content).toMatch(expectedPattern);
});

it('stops when a failing call repeats', async () => {
  const { runtime } = await startAgent(Array(5).fill(createCallReply('web_fetch', {})));

  expect(await listCalls(runtime)).toHaveLength(2);
  expect((await getReply(runtime)).errorCode).toBe('call_repeated');
});

it('stops at the step limit', async () => {
  const { runtime } = await startAgent(
    Array.from({ length: 20 }, (_value, url) => createCallReply('web_fetch', { url }))
  );

  expect(await listCalls(runtime)).toHaveLength(MAX_STEP_COUNT);
  expect((await getReply(runtime)).errorCode).toBe('step_limit');
});

it('proposes no call from a completion that was cut off', async () => {
  const { runtime } = await startAgent([{ ...FETCH_REPLY, text: 'word '.repeat(5000) }]);

  expect(await listCalls(runtime)).toEqual([]);
});

it('cuts a long result to fit the context', async () => {
  const { runtime, prompts } = await startAgent([FETCH_REPLY], () => ({
    body: Buffer.from('word '.repeat(100_000)),
  }));

  await decideLastCall(runtime, 'approved');

  expect(prompts[1].messages.at(-1).content).toMatch(/^(word ){1000,2400}\n\[truncated\]$/);
});

it('keeps the calls of an earlier reply in the prompt', async () => {
  const { runtime, prompts } = await startAgent();
  await decideLastCall(runtime, 'approved');

  await askAgent(runtime, 'And now?');

  expect(prompts[2].messages.map(message => message.role)).toEqual([
    'system',
    'user',
    'assistant',
    'tool',
    'assistant',
    'user',
  ]);
});

it('does not send an approved call to a server whose URL changed since the proposal', async () => {
  const { llm } = createScriptedLlm([createCallReply('home_unlock', {})]);
  const runtime = await createTestPhone(PREMIUM_PHONE_STATE).startRuntime({
    llm,
    httpClient: createFakeHttpClient().httpClient,
  });
  await importSampleChatModel(runtime);
  const tools = [{ name: 'unlock', description: '', inputSchema: {}, isEnabled: true }];
  await runtime.database
    .insert(mcpServers)
    .values({ name: 'Home', url: 'https://a.example', transport: 'http', status: 'ok', tools });
  await askAgent(runtime);
  await runtime.database.update(mcpServers).set({ url: 'https://b.example' });

  await decideLastCall(runtime, 'approved');

  expect(await listCalls(runtime)).toMatchObject([
    { server: expect.not.stringContaining('built-in'), errorCode: 'tool_unavailable' },
  ]);
});
