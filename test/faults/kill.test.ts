import { findFaultProblems } from './support/findFaultProblems';
import { findInconsistencies } from './support/findInconsistencies';
import { listSavedRows } from './support/installs';
import { OPERATIONS, runToEnd, waitUntilIdle } from './support/operations';

it.each(OPERATIONS)(
  'relaunches with consistent data after a kill during $name',
  async operation => {
    const problems = await findFaultProblems(
      operation,
      'kill',
      async ({ phone, runtime, killed, savedRows }) => {
        await Promise.race([killed, runToEnd(operation, runtime)]);

        const relaunched = await phone.startRuntime(operation.overrides);
        await waitUntilIdle(relaunched);

        expect(await listSavedRows(relaunched)).toEqual(expect.arrayContaining(savedRows));
        return findInconsistencies(relaunched);
      }
    );

    expect(problems).toEqual([]);
  }
);
