import { cpSync } from 'node:fs';
import { PREMIUM_PHONE_STATE, type FakePhoneState } from '../../../dev/fakes/fakePhone';
import { buildSampleChatModel, buildSampleEmbeddingModel } from '../../../dev/fakes/sampleModels';
import { buildSampleSpeechModel } from '../../../dev/fakes/fakeStt';
import { importModelBytes } from '../../../dev/node/importModelBytes';
import type { NodeServices } from '../../../dev/node/nodeServices';
import { seedConversation } from '../../../dev/scenarios/chat';
import type { Runtime } from '../../../src/runtime';
import { createSeededRandom } from '../../models/seededRandom';
import { createTestPhone, type ServiceOverrides, type TestPhone } from '../../support/testPhone';
import { selectRows } from './findInconsistencies';
import type { Fault } from './injectFault';
import type { Operation } from './operations';

/** What CI has time for in each operation. FAULT_POINT_COUNT=100 tries every point. */
const POINT_COUNTS = { kill: 3, failedWrite: 2, fullDisk: 1, none: 1 };
const FAULT_SEED = Number(process.env.FAULT_SEED ?? 1);

const COMMON_MODELS = [
  { 'chat.gguf': buildSampleChatModel('Sample model') },
  { 'speech.bin': buildSampleSpeechModel() },
  { 'memory.gguf': buildSampleEmbeddingModel('Memory') },
];

/** A closed install with an earlier conversation, and the models that `operations` need. */
export async function createInstall(operations: Operation[], state?: Partial<FakePhoneState>) {
  const phone = createTestPhone({ ...PREMIUM_PHONE_STATE, ...state });
  const runtime = await phone.startRuntime();
  for (const files of COMMON_MODELS) await importModelBytes(runtime, files);
  for (const operation of operations) await operation.installModels?.(runtime);
  await seedConversation(runtime, 'Earlier', 0, ['My dog is Rex.', 'Noted.']);
  await runtime.memory.updateIndex();
  const savedRows = await listSavedRows(runtime);
  for (const operation of operations) await operation.seedData?.(runtime);
  await runtime.close();
  return { phone, savedRows };
}

/** What a failure in a later operation must not destroy. */
export function listSavedRows(runtime: Runtime) {
  return selectRows(runtime, ['select id, text from messages', 'select id, status from models']);
}

export function applyOverrides(services: NodeServices, overrides?: ServiceOverrides): NodeServices {
  return { ...services, ...(typeof overrides === 'function' ? overrides(services) : overrides) };
}

export function copyInstall(original: TestPhone) {
  const phone = createTestPhone(original.state.getState());
  cpSync(original.rootDirectory, phone.rootDirectory, { recursive: true });
  return phone;
}

/** Returns distinct seeded indexes below `callCount`. */
export function selectCallIndexes(callCount: number, type: Fault['type']) {
  const getRandom = createSeededRandom(FAULT_SEED, 1);
  return Array.from({ length: callCount }, (_value, index) => ({ index, rank: getRandom() }))
    .sort((left, right) => left.rank - right.rank)
    .slice(0, Number(process.env.FAULT_POINT_COUNT ?? POINT_COUNTS[type]))
    .map(({ index }) => index);
}
