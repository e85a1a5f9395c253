import { createFakeLlm, type FakeReply } from '../../dev/fakes/fakeLlm';
import { listConversationToolCalls, type ToolDecision } from '../../src/agent';
import type { Prompt } from '../../src/inference';
import type { HttpClient, HttpRequest, HttpResponse } from '../../src/native';
import type { Runtime } from '../../src/runtime';
import { CONVERSATION_ID, listMessages } from './chat';

export function createCallReply(name: string, toolArguments: unknown): FakeReply {
  return {
    text: '',
    reasoning: '',
    toolCall: { name, argumentsJson: JSON.stringify(toolArguments) },
  };
}

/** A fake that gives `replies` in order, then answers "Finished", and records each prompt. */
export function createScriptedLlm(replies: FakeReply[]) {
  const prompts: Prompt[] = [];
  const getReply = (prompt: Prompt) =>
    replies[prompts.push(prompt) - 1] ?? { text: 'Finished', reasoning: '' };
  return { llm: createFakeLlm({ getReply }), prompts };
}

/** A client that opens no socket, and records the URL of each request. */
export function createFakeHttpClient(
  getResponse: (
    request: HttpRequest
  ) => Partial<HttpResponse> | Promise<Partial<HttpResponse>> = () => ({})
) {
  const requestedUrls: string[] = [];
  const httpClient: HttpClient = {
    async sendRequest(request) {
      requestedUrls.push(request.url);
      return {
        status: 200,
        url: request.url,
        headers: {},
        body: Buffer.from('A page'),
        ...(await getResponse(request)),
      };
    },
    streamRequest: () => Promise.reject(new Error('The fake client does not stream')),
  };
  return { httpClient, requestedUrls };
}

/** Lets a test skip ahead with `jest.advanceTimersByTime`, while time also passes by itself. */
export function installAdvanceableTimers(): void {
  jest.useFakeTimers({
    advanceTimers: 1,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance', 'hrtime'],
  });
}

export function listCalls(runtime: Runtime) {
  return listConversationToolCalls(runtime.database, CONVERSATION_ID);
}

/** Resolves when the agent has answered or proposed a call. */
export async function askAgent(runtime: Runtime, text = 'Do it') {
  await (
    await runtime.chat.sendMessage({
      conversationId: CONVERSATION_ID,
      text,
      modelId: null,
      mode: 'agent',
    })
  ).finished;
}

/** Resolves when the agent has answered or proposed the next call. */
export async function decideLastCall(runtime: Runtime, decision: ToolDecision) {
  const reply = (await listMessages(runtime)).at(-1)!;
  const call = (await listCalls(runtime)).at(-1)!;
  await (
    await runtime.chat.decideToolCall(reply, call.id, decision, null)
  ).finished;
}
