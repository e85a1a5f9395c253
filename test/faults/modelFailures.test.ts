import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { getTemporaryGraphPath } from '../../src/inference/onnx/temporaryGraphPath';
import { models } from '../../src/database/schema/models';
import { findInconsistencies, selectRows } from './support/findInconsistencies';
import { createInstall, listSavedRows } from './support/installs';
import { OPERATIONS } from './support/operations';
import { getOutcome, waitUntilIdle } from './support/runOperations';

const MODEL_OPERATIONS = OPERATIONS.filter(({ name }) =>
  /chat|Vibecode|image|video|music|transcription|indexing|sampling/.test(name)
);

/** What the Try again button of each feature calls. */
const RETRIES = {
  'Vibecode generation': (runtime, operation) => operation.runOperation(runtime),
  async 'music creation'(runtime) {
    const [[id]] = await selectRows(runtime, ['select id from creations']);
    await runtime.creations.retryJob(id);
  },
  async 'WAV import and transcription'(runtime) {
    const [[id]] = await selectRows(runtime, ['select id from transcripts']);
    await runtime.speech.transcripts.runTranscription(id);
  },
};

it.each(MODEL_OPERATIONS)(
  'names a missing model file in $name, and keeps the data',
  async operation => {
    const { phone, savedRows } = await createInstall([operation]);
    rmSync(join(phone.rootDirectory, 'models'), { recursive: true });
    const runtime = await phone.startRuntime(operation.overrides);

    expect(await getOutcome(operation, runtime)).toBe('model_file_missing');
    expect(await listSavedRows(runtime)).toEqual(expect.arrayContaining(savedRows));
  }
);

it.each(OPERATIONS.filter(({ name }) => name in RETRIES))(
  'reports a load that ran out of memory in $name, and loads again on a retry',
  async operation => {
    const { phone } = await createInstall([operation]);
    await (await phone.startRuntime()).database.update(models).set({ loadState: 'loading' });
    const runtime = await phone.startRuntime(operation.overrides);
    expect(await getOutcome(operation, runtime)).toBe('model_crashed');

    await RETRIES[operation.name](runtime, operation);
    await waitUntilIdle(runtime);

    expect(await selectRows(runtime, [operation.resultQuery])).toHaveLength(1);
  }
);

it('deletes the graph of a session that was opening at a kill', async () => {
  const { phone } = await createInstall([]);
  const runtime = await phone.startRuntime();
  const [[weightsPath]] = await selectRows(runtime, ['select local_path from model_files']);
  await runtime.services.fileSystem.writeText(getTemporaryGraphPath(weightsPath), 'graph');

  expect(await findInconsistencies(await phone.startRuntime())).toEqual([]);
});
