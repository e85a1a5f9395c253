import { findFaultProblems } from './support/findFaultProblems';
import { findInconsistencies, findInvalidRows } from './support/findInconsistencies';
import { listSavedRows } from './support/installs';
import { OPERATIONS } from './support/operations';
import { getOutcome, waitUntilIdle } from './support/runOperations';

// With an empty cache, Jest first transforms PDF.js and the other libraries that load on use.
jest.setTimeout(180_000);

/** When the write of a final status is what fails, only the next launch can repair that status. */
const STATUS_WRITE_PATTERN =
  /set "load_state"|update "transcripts" set "status" = \?, "duration_sec"/;

it.each(OPERATIONS)('reports a full disk during $name, and destroys nothing', async operation => {
  const problems = await findFaultProblems(
    operation,
    'fullDisk',
    async ({ phone, runtime, savedRows, callLabel }) => {
      const outcome = await getOutcome(operation, runtime);
      await waitUntilIdle(runtime);
      const stuckRows = STATUS_WRITE_PATTERN.test(callLabel) ? [] : await findInvalidRows(runtime);

      const relaunched = await phone.startRuntime(operation.overrides);
      await waitUntilIdle(relaunched);

      expect(await listSavedRows(relaunched)).toEqual(expect.arrayContaining(savedRows));
      const wrongOutcomes = ['disk_full', 'completed'].includes(outcome)
        ? []
        : [`outcome "${outcome}"`];
      return [...wrongOutcomes, ...stuckRows, ...(await findInconsistencies(relaunched))];
    }
  );

  expect(problems).toEqual([]);
});
