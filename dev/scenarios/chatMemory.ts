import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { models } from '../../src/database/schema/models';
import type { Prompt } from '../../src/inference';
import type { Runtime } from '../../src/runtime';
import { createFakeLlm } from '../fakes/fakeLlm';
import { createStoredSettings } from '../fakes/fakePhone';
import { buildSampleEmbeddingModel } from '../fakes/sampleModels';
import { importModelBytes } from '../node/importModelBytes';
import { seedConversation } from './chat';
import { importSizedModel } from './models';
import type { Scenario } from './scenario';

const LEASE_REPLY = `**Yes, your dog can move in.** The lease allows one dog under 25 kg if you tell the landlord in writing first.

| Charge | Amount | Refunded |
| --- | --- | --- |
| Pet deposit | $300 | Yes |
| Pet rent | $25 a month | No |`;

/** Each reply needs its fact to be in the newest message, so it shows that the fact arrived. */
const REPLIES_BY_FACT = {
  'under 25 kg': LEASE_REPLY,
  Rex: 'Your dog is **Rex**, the beagle.',
  'every hour':
    'Ferries leave **every hour** from 7:00 to 21:00, and the crossing takes 40 minutes.',
};

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#F6B87A"/><circle cx="560" cy="300" r="90" fill="#FFF1C9"/>
  <rect y="340" width="800" height="260" fill="#1F6F8B"/><path d="M0 345 160 190 300 290 420 345Z" fill="#34495E"/>
</svg>`;

export function buildSamplePhoto(): Promise<Buffer> {
  return sharp(Buffer.from(PHOTO_SVG)).jpeg().toBuffer();
}

function getReplyText({ messages }: Prompt): string {
  const { content, imagePaths = [] } = messages[messages.length - 1];
  if (imagePaths.length > 0) return 'A low sun over a calm sea, with a dark headland on the left.';
  return (
    Object.entries(REPLIES_BY_FACT).find(([fact]) => content.includes(fact))?.[1] ??
    'I can’t tell from what I have here.'
  );
}

async function seedLongChat(runtime: Runtime): Promise<void> {
  await importSizedModel(runtime, 'Sample 1.7B', 1.83e9);
  const laterMessages = Array.from({ length: 60 }, (_message, index) =>
    index % 2 === 0
      ? 'Give me one more tip for packing.'
      : 'Label every box by room, and keep heavy things in small boxes. '.repeat(6)
  );
  await seedConversation(runtime, 'Moving house', 1, [
    'My dog is Rex, a beagle who hates stairs.',
    'Then a ground floor flat would suit your dog best.',
    ...laterMessages,
  ]);
}

export const longChat: Scenario = {
  seedData: seedLongChat,
  phoneState: { storedValues: createStoredSettings({ isWebSearchEnabled: true }) },
  overrideServices: () => ({
    llm: createFakeLlm({
      sampleDelayMs: 5,
      getReply: prompt => ({ text: getReplyText(prompt), reasoning: '' }),
    }),
  }),
};

export const allModels: Scenario = {
  ...longChat,
  async seedData(runtime) {
    await seedLongChat(runtime);
    await importModelBytes(runtime, { 'memory.gguf': buildSampleEmbeddingModel('Sample memory') });
    await importSizedModel(runtime, 'Sample Vision', 1.2e9);
    await runtime.database
      .update(models)
      .set({ kind: 'vision' })
      .where(eq(models.name, 'Sample Vision'));
  },
};
