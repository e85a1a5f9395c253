import { BUILT_IN_SERVER, type NewToolCall } from '../../src/agent';
import { appendMessage, type Message } from '../../src/chat';
import { createId } from '../../src/common';
import { mcpServers, toolCalls } from '../../src/database/schema/agent';
import { conversations } from '../../src/database/schema/chat';
import { HttpError } from '../../src/native';
import type { Runtime } from '../../src/runtime';
import { PREMIUM_PHONE_STATE } from '../fakes/fakePhone';
import { importSampleChatModel } from './common';
import type { Scenario } from './scenario';

type SeededCall = Partial<NewToolCall> &
  Pick<NewToolCall, 'tool' | 'status'> & { toolArguments: object };

const HOME_SERVER = { server: 'home', serverName: 'Home', serverUrl: 'https://home.example/mcp' };
const FERRY_CALL = { tool: 'web_fetch', toolArguments: { url: 'https://ferry.example.com/times' } };

async function seedConversation(
  { database }: Runtime,
  title: string,
  question: string,
  reply: Partial<Message>,
  calls: SeededCall[]
): Promise<void> {
  const conversationId = createId();
  await database.insert(conversations).values({ id: conversationId, title, mode: 'agent' });
  await appendMessage(database, { conversationId, role: 'user', text: question });
  const { id: messageId } = await appendMessage(database, {
    conversationId,
    role: 'assistant',
    text: '',
    ...reply,
  });
  for (const [stepIndex, { toolArguments, ...call }] of calls.entries()) {
    await database.insert(toolCalls).values({
      messageId,
      stepIndex,
      server: BUILT_IN_SERVER,
      functionName: call.tool,
      argsJson: JSON.stringify(toolArguments),
      ...call,
    });
  }
}

async function seedConversations(runtime: Runtime): Promise<void> {
  await seedConversation(
    runtime,
    'Trip budget',
    'Split 1,284 euros between six of us and check the ferry times.',
    { status: 'awaiting_approval' },
    [
      {
        tool: 'calculator',
        toolArguments: { expression: '1284 / 6' },
        status: 'done',
        resultJson: { text: '214' },
      },
      {
        ...FERRY_CALL,
        status: 'proposed',
        precedingText: 'Each of you pays **€214**. Next I need the ferry timetable.',
      },
    ]
  );
  await seedConversation(
    runtime,
    'Evening lights',
    'Dim the living room.',
    { status: 'awaiting_approval' },
    [
      {
        ...HOME_SERVER,
        tool: 'set_lights',
        toolArguments: { room: 'Living room', brightness: 30, lamps: ['Floor', 'Shelf'] },
        status: 'proposed',
      },
    ]
  );
  await seedConversation(
    runtime,
    'Ferry times',
    'When is the last ferry?',
    { status: 'failed', errorCode: 'call_repeated' },
    [
      { tool: 'read_file', toolArguments: { name: 'Tickets.pdf' }, status: 'denied' },
      {
        ...HOME_SERVER,
        tool: 'list_events',
        toolArguments: { day: 'today' },
        status: 'error',
        errorCode: 'server_disconnected',
      },
      { ...FERRY_CALL, status: 'error', errorCode: 'timeout' },
      { ...FERRY_CALL, status: 'error', errorCode: 'timeout' },
    ]
  );
  await seedConversation(runtime, 'Meeting notes', 'Save my notes.', { status: 'interrupted' }, [
    {
      tool: 'write_file',
      toolArguments: { name: 'Notes.md', text: 'Call Ana' },
      status: 'running',
    },
  ]);
  await seedConversation(
    runtime,
    'Older model',
    'What time is it?',
    { status: 'failed', errorCode: 'tools_unsupported' },
    []
  );
}

async function seedServers({ database }: Runtime): Promise<void> {
  const tools = [
    ['set_lights', 'Turns the lights of a room on or off, or dims them.'],
    ['get_temperature', 'Reads the thermostat of a room.'],
    ['list_events', 'Lists the events in the family calendar for one day.'],
    ['unlock_door', 'Unlocks a door for five minutes.'],
  ].map(([name, description], index) => ({
    name,
    description,
    inputSchema: { type: 'object' },
    isEnabled: index < 3,
  }));
  const servers = [
    { id: 'home', name: 'Home', url: HOME_SERVER.serverUrl, status: 'ok', tools },
    {
      name: 'Work wiki',
      url: 'https://wiki.example/sse',
      transport: 'sse',
      status: 'unreachable',
      errorCode: 'server_unauthorized',
    },
    { name: 'Recipes', url: 'https://recipes.example/mcp' },
    {
      name: 'Music library',
      url: 'https://music.example/mcp',
      status: 'ok',
      tools,
      enabled: false,
    },
  ] as const;
  for (const [index, server] of servers.entries())
    await database
      .insert(mcpServers)
      .values({ transport: 'http', createdAt: new Date(index), ...server });
}

/** The sample addresses are fictional, so a request hangs until it is aborted, and nothing is sent. */
function waitForAbort({ signal }: { signal?: AbortSignal }): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () =>
      reject(new HttpError('aborted', 'The request was aborted by its signal'))
    )
  );
}

export const premium: Scenario = {
  seedData: runtime => importSampleChatModel(runtime),
  phoneState: PREMIUM_PHONE_STATE,
};

export const history: Scenario = {
  phoneState: PREMIUM_PHONE_STATE,
  overrideServices: () => ({
    httpClient: { sendRequest: waitForAbort, streamRequest: waitForAbort },
  }),
  async seedData(runtime) {
    await importSampleChatModel(runtime);
    await seedConversations(runtime);
    await seedServers(runtime);
  },
};

export const lapsed: Scenario = { ...history, phoneState: {} };
