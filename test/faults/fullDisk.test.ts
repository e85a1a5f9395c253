import { DELETIONS } from './support/deletions';
import { findFaultProblems, type Trial } from './support/findFaultProblems';
import { findInconsistencies, findInvalidRows } from './support/findInconsistencies';
import { listSavedRows } from './support/installs';
import { OPERATIONS, type Operation } from './support/operations';
import { getOutcome, waitUntilIdle } from './support/runOperations';

// With an empty cache, Jest first transforms PDF.js and the other libraries that load on use.
jest.setTimeout(180_000);

/** These statuses are not stored with `writeFinalStatus`, so a retry or a launch repairs them. */
const UNDEFERRED_STATUS_PATTERN = /^(unfinished model|generating project)/;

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
    ...invalidRows.filter(row => !UNDEFERRED_STATUS_PATTERN.test(row)),
    ...(retryOutcome === 'completed' ? [] : [`retryOutcome "${retryOutcome}"`]),
    ...(await findInconsistencies(relaunched)),
  ];
}

describe.each([...OPERATIONS, ...DELETIONS])('$name', operation => {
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
