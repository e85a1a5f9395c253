import type { Model } from '../../src/models';
import type { Runtime } from '../../src/runtime';
import { buildSampleChatModel } from '../fakes/sampleModels';
import { importModelBytes } from '../node/importModelBytes';
import type { Scenario } from './scenario';

export function importSampleChatModel(
  runtime: Runtime,
  name: string = 'Sample model'
): Promise<Model> {
  return importModelBytes(runtime, { 'sample.gguf': buildSampleChatModel(name) });
}

export const freshInstall: Scenario = {};

export const sampleModels: Scenario = { seedData: runtime => importSampleChatModel(runtime) };

export const stalledLaunch: Scenario = {
  overrideServices: () => ({ sqlDriver: { openConnection: () => new Promise(() => undefined) } }),
};

export const unreadableDatabase: Scenario = {
  overrideServices: () => ({
    sqlDriver: { openConnection: () => Promise.reject(new Error('SQLITE_CANTOPEN')) },
  }),
};

/** Reading the default model fails, which reaches the error boundary. */
export const failingQuery: Scenario = {
  overrideServices: ({ sqlDriver }) => ({
    sqlDriver: {
      async openConnection(fileName) {
        const connection = await sqlDriver.openConnection(fileName);
        return {
          ...connection,
          executeSql: (sql, parameters) =>
            sql.includes('from "task_defaults"')
              ? Promise.reject(new Error('SQLITE_IOERR'))
              : connection.executeSql(sql, parameters),
        };
      },
    },
  }),
};
