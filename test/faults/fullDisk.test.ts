import { DELETIONS } from './support/deletions';
import { findFaultProblems, type Trial } from './support/findFaultProblems';
import { findInconsistencies, findInvalidRows } from './support/findInconsistencies';
import { startFaultyRuntime } from './support/injectFault';
import { createInstall, listSavedRows } from './support/installs';
import { MCP_CALL } from './support/mcpCall';
import { OPERATIONS, type Operation } from './support/operations';
import { getOutcome, waitUntilIdle } from './support/runOperations';

// With an empty cache, Jest first transforms PDF.js and the other libraries that load on use.
jest.setTimeout(180_000);

/** Runs `operation` into the fault, frees space, repeats the operation, and then relaunches. */
async function findRecoveryProblems(
  operation: Operation,
  { phone, runtime, savedRows, freeSpace }: Trial
) {
  const outcome = await getOutcome(operation, runtime);

  freeSpace();
  // A recorder stays on screen until Done succeeds.
  await runtime.speech.transcripts.finishRecording();
  await waitUntilIdle(runtime);
  const invalidRows = await findInvalidRows(runtime);
  const retryOutcome = await getOutcome(operation, runtime);

  const relaunched = await phone.startRuntime(operation.overrides);
  await waitUntilIdle(relaunched);
  expect(await listSavedRows(relaunched)).toEqual(expect.arrayContaining(savedRows));
  return [
    ...(['disk_full', 'completed'].includes(outcome) ? [] : [`outcome "${outcome}"`]),
    ...invalidRows,
    ...(retryOutcome === 'completed' ? [] : [`retryOutcome "${retryOutcome}"`]),
    ...(await findInconsistencies(relaunched)),
  ];
}

describe.each([...OPERATIONS, MCP_CALL, ...DELETIONS])('$name', operation => {
  it.each([
    ['one write', 'failedWrite'],
    ['every write from some point on', 'fullDisk'],
  ] as const)(
    'reports a disk that refuses %s, destroys nothing, and works once there is room',
    async (_description, type) => {
      const problems = await findFaultProblems(operation, type, trial =>
        findRecoveryProblems(operation, trial)
      );

      expect(problems).toEqual([]);
    }
  );
});

it('deletes a model when the disk has room only after its files are gone', async () => {
  const deletion = DELETIONS.find(({ name }) => name === 'model deletion');
  const { phone } = await createInstall([deletion]);
  const { runtime, freeSpace } = await startFaultyRuntime(
    phone,
    { type: 'fullDisk', callIndex: 0 },
    ({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        async deletePath(path) {
          await fileSystem.deletePath(path);
          if (/^models\/\w+$/.test(path)) freeSpace();
        },
      },
    })
  );

  expect(await getOutcome(deletion, runtime)).toBe('completed');
});
