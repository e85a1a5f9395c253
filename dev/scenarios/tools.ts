import { AppError } from '../../src/common';
import { checkMessage } from '../../src/scam';
import { createFakeLlm } from '../fakes/fakeLlm';
import { createFakeStt } from '../fakes/fakeStt';
import { importOcrModel } from '../node/importOcrModel';
import { importSampleChatModel } from './common';
import type { Scenario } from './scenario';
import { importSampleSpeechModel } from './speech';

export const ready: Scenario = {
  async seedData(runtime) {
    await importSampleChatModel(runtime);
    await importSampleSpeechModel(runtime);
    await importOcrModel(runtime);
  },
};

export const stalled: Scenario = {
  ...ready,
  overrideServices: ({ imageCodec }) => ({
    llm: createFakeLlm({ stallAfterTokenCount: 5 }),
    imageCodec: { ...imageCodec, decodeImage: () => new Promise(() => undefined) },
  }),
};

/** No model ever answers. */
export const waiting: Scenario = {
  ...ready,
  overrideServices: () => ({
    llm: createFakeLlm({ stallAfterTokenCount: 0 }),
    stt: createFakeStt({ stallAfterChunkCount: 0 }),
  }),
};

export const failingModel: Scenario = {
  ...ready,
  overrideServices: () => ({
    llm: createFakeLlm({ getReply: () => ({ text: '', reasoning: '' }) }),
  }),
};

export const unloadableModel: Scenario = {
  ...ready,
  overrideServices: () => ({
    llm: { loadModel: () => Promise.reject(new AppError('model_load_failed', 'initLlama failed')) },
  }),
};

export const scamHistory: Scenario = {
  async seedData({ database }) {
    await checkMessage(database, 'Hola mamá, este es mi nuevo número, escríbeme cuando puedas');
    await checkMessage(
      database,
      'Maple Dental: your appointment is on Tuesday at 3:30 PM. Reply C to confirm.'
    );
    await checkMessage(
      database,
      'Hi Mum, I dropped my phone and this is my new number. Can you text me back?'
    );
    await checkMessage(
      database,
      'USPS: Your parcel is on hold. Pay a $1.99 fee within 12 hours or it goes back: usps-redeliver.example'
    );
  },
};
