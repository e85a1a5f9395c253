import { importOcrModel } from '../node/importOcrModel';
import { importSampleChatModel } from './common';
import { importSampleMediaModels } from './create';
import { importSampleClipModel } from './mediaSearch';
import type { Scenario } from './scenario';
import { importSampleSpeechModel } from './speech';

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
