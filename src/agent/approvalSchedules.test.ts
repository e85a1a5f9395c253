import { setImmediate as yieldToEventLoop, setTimeout as waitMs } from 'node:timers/promises';
import { createFakeLlm } from '../../dev/fakes/fakeLlm';
import { createSeededRandom } from '../../test/models/seededRandom';
import {
  askAgent,
  createCallReply,
  createFakeHttpClient,
  installAdvanceableTimers,
  listCalls,
} from '../../test/support/agent';
import { CONVERSATION_ID, listMessages, startChatRuntime } from '../../test/support/chat';
import { waitUntil } from '../../test/support/waitUntil';
import { executeToolCall, TOOL_TIMEOUT_MS } from '.';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const ACTION_COUNT = 80;

afterEach(() => jest.useRealTimers());

/** Starts random actions without waiting for them, so that they overlap the agent's work. */
async function runSchedule(seed) {
  const getRandom = createSeededRandom(seed, 0.5);
  const pickItem = items => items[Math.floor((getRandom() + 0.5) * items.length)];
  let proposalCount = 0;
  const llm = createFakeLlm({
    getReply: () => createCallReply('web_fetch', { url: `https://example.com/${++proposalCount}` }),
  });
  const approvedUrls = new Set();
  const deniedUrls = new Set();
  const unapprovedUrls = [];
  const { httpClient, requestedUrls } = createFakeHttpClient(({ url }) => {
    if (!approvedUrls.has(url)) unapprovedUrls.push(url);
    // Every third page never answers.
    return Number(url.split('/').at(-1)) % 3 === 0 ? new Promise(() => undefined) : {};
  });
  let { phone, runtime } = await startChatRuntime({ llm, httpClient });
  installAdvanceableTimers();

  async function decideCall(decision, pickCall) {
    const call = pickCall(await listCalls(runtime));
    if (!call) return;
    const { url } = JSON.parse(call.argsJson);
    const reply = (await listMessages(runtime)).find(message => message.id === call.messageId);
    if (decision === 'approved') approvedUrls.add(url);
    await runtime.chat.decideToolCall(reply, call.id, decision, null);
    if (decision === 'denied') deniedUrls.add(url);
  }
  const approveLastCall = () => decideCall('approved', calls => calls.at(-1));
  const actions = [
    () => askAgent(runtime),
    () => askAgent(runtime),
    approveLastCall,
    approveLastCall,
    () => Promise.all([approveLastCall(), approveLastCall()]),
    () => Promise.all([decideCall('denied', calls => calls.at(-1)), approveLastCall()]),
    () => decideCall('denied', calls => calls.at(-1)),
    () => decideCall('approved', pickItem),
    async () =>
      executeToolCall(runtime, pickItem(await listCalls(runtime)).id, new AbortController().signal),
    () => runtime.chat.stopReply(CONVERSATION_ID),
    async () => jest.advanceTimersByTime(TOOL_TIMEOUT_MS),
    'restart',
  ];
  // One call always runs, however slow the machine is.
  await askAgent(runtime);
  await approveLastCall();
  await waitUntil(() => requestedUrls.length > 0);
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
    const action = pickItem(actions);
    // Refusals are expected, and a killed process never settles its promises.
    if (action === 'restart') runtime = await phone.startRuntime({ llm, httpClient });
    else action().catch(() => undefined);
    await pickItem([yieldToEventLoop, () => waitMs(5), () => waitMs(25)])();
  }
  const calls = await listCalls(await phone.startRuntime({ llm, httpClient }));
  return { calls, requestedUrls, unapprovedUrls, deniedUrls };
}

it.each(SEEDS)('runs only approved calls, and each once, with seed %i', async seed => {
  const { calls, requestedUrls, unapprovedUrls, deniedUrls } = await runSchedule(seed);

  expect(unapprovedUrls).toEqual([]);
  expect(requestedUrls.filter(url => deniedUrls.has(url))).toEqual([]);
  expect(requestedUrls).toEqual([...new Set(requestedUrls)]);
  expect(calls.filter(({ status }) => status === 'approved' || status === 'running')).toEqual([]);
});
