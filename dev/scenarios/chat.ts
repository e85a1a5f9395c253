import { appendMessage, type Message } from '../../src/chat';
import { createId } from '../../src/common';
import { conversations } from '../../src/database/schema/chat';
import type { Runtime } from '../../src/runtime';
import { createFakeLlm } from '../fakes/fakeLlm';
import { CODE_REPLY, DINNER_REPLY } from '../fakes/sampleReplies/chatReplies';
import { importSizedModel } from './models';
import type { Scenario } from './scenario';

const HOUR_MS = 60 * 60 * 1000;

/** Stores a conversation whose messages alternate between the user and the assistant. */
export async function seedConversation(
  { database }: Runtime,
  title: string,
  ageHours: number,
  messages: (string | Partial<Message>)[]
): Promise<string> {
  const conversationId = createId();
  await database.transaction(async transaction => {
    await transaction
      .insert(conversations)
      .values({ id: conversationId, title, updatedAt: new Date(Date.now() - ageHours * HOUR_MS) });
    for (const [index, message] of messages.entries()) {
      const role = index % 2 === 0 ? 'user' : 'assistant';
      await appendMessage(transaction, {
        conversationId,
        role,
        text: '',
        ...(typeof message === 'string' ? { text: message } : message),
      });
    }
  });
  return conversationId;
}

async function seedModels(runtime: Runtime): Promise<void> {
  await importSizedModel(runtime, 'Sample 1.7B', 1.83e9);
  await importSizedModel(runtime, 'Sample 4B', 2.5e9);
}

async function seedConversations(runtime: Runtime): Promise<void> {
  await seedConversation(runtime, 'Dinners this week', 0.2, [
    'Plan three easy dinners for this week',
    {
      text: DINNER_REPLY,
      reasoning: 'Three quick meals that share ingredients keep the shopping short.',
      reasoningMs: 3100,
      tokensPerSecond: 21,
    },
  ]);
  await seedConversation(runtime, 'Rename photos', 26, [
    'Write a Python script that renames photos',
    { text: CODE_REPLY, tokensPerSecond: 19 },
  ]);
  await seedConversation(runtime, 'Bike repair', 75, [
    'My chain skips in the highest gear. What should I check?',
    {
      text: 'Start with the **cable tension**. Shift to the smallest cog, then turn the barrel',
      status: 'interrupted',
    },
  ]);
  await seedConversation(runtime, 'Cover letter', 200, [
    'Make my opening line stronger',
    { status: 'failed', errorCode: 'model_crashed' },
  ]);
  await seedConversation(runtime, 'Weekend in Lisbon', 400, [
    'What should I see in two days?',
    {
      text: 'Spend the first morning in Alfama, and take the tram to',
      status: 'truncated',
      tokensPerSecond: 20,
    },
    'Go on',
    { status: 'stopped' },
    'And where should I eat?',
    { status: 'failed', errorCode: 'model_load_failed' },
  ]);
  await seedConversation(
    runtime,
    'Greetings in Japanese and Arabic, with a title that is far too long',
    900,
    ['「おはよう」はアラビア語で何と言いますか？', 'صباح الخير، وتقال في بداية اليوم.']
  );
}

export const history: Scenario = {
  async seedData(runtime) {
    await seedModels(runtime);
    await seedConversations(runtime);
  },
};

export const historyWithoutModel: Scenario = { seedData: seedConversations };

export const longConversation: Scenario = {
  async seedData(runtime) {
    await seedModels(runtime);
    await seedConversation(
      runtime,
      'Long chat',
      1,
      Array.from({ length: 200 }, (_message, index) => `Message number ${index + 1}`)
    );
  },
};

function createStalledScenario(stallAfterTokenCount: number): Scenario {
  return {
    seedData: seedModels,
    overrideServices: () => ({ llm: createFakeLlm({ stallAfterTokenCount }) }),
  };
}

export const stalledReasoning = createStalledScenario(10);
export const stalledAnswer = createStalledScenario(90);

export const stalledLoad: Scenario = {
  seedData: seedModels,
  overrideServices: () => ({ llm: { loadModel: () => new Promise(() => undefined) } }),
};
