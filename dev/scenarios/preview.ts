import { checkMessage } from '../../src/scam';
import { PREMIUM_PHONE_STATE } from '../fakes/fakePhone';
import { SAMPLE_APP_FILES } from '../fakes/sampleReplies/vibecodeReplies';
import { importOcrModel } from '../node/importOcrModel';
import { seedConversation } from './chat';
import { importSampleChatModel } from './common';
import { importSampleMediaModels, seedOlderImages } from './create';
import { importSampleClipModel } from './mediaSearch';
import type { Scenario } from './scenario';
import { importSampleSpeechModel, seedTranscript } from './speech';
import { seedProject } from './vibecode';

const HOUR_MS = 60 * 60 * 1000;
const TOPICS = ['Dinner ideas', 'Letter to the landlord about the boiler', 'Lisbon', 'Tax return'];

/** What `npm run dev` opens first: a model for every feature, and no user data. */
export const everyModel: Scenario = {
  async seedData(runtime) {
    await importSampleChatModel(runtime);
    await importSampleSpeechModel(runtime);
    await importSampleClipModel(runtime);
    await importSampleMediaModels(runtime);
    await importOcrModel(runtime);
  },
};

/** Three years of daily use. */
export const yearsOfData: Scenario = {
  phoneState: PREMIUM_PHONE_STATE,
  async seedData(runtime) {
    await everyModel.seedData?.(runtime);
    await seedOlderImages(runtime, 10_000);
    for (let index = 0; index < 1000; index++) {
      const title = `${TOPICS[index % TOPICS.length]} ${1000 - index}`;
      const ageHours = index * 26;
      const date = new Date(Date.now() - ageHours * HOUR_MS);
      await seedConversation(runtime, title, ageHours, [
        `Help me with this: ${title}`,
        'Start with a short list of what you already know.',
      ]);
      if (index % 25 !== 0) continue;
      await checkMessage(runtime.database, `Your parcel ${index} is on hold: parcel-fee.example`);
      await seedTranscript(runtime, { title, status: 'done', createdAt: date }, ['Let’s begin.']);
      await seedProject(runtime, { name: title, createdAt: date }, { Create: SAMPLE_APP_FILES });
    }
  },
};
