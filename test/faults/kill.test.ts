import { sql } from 'drizzle-orm';
import { createTestPhone } from '../support/testPhone';
import { DELETIONS } from './support/deletions';
import { findFaultProblems } from './support/findFaultProblems';
import { findInconsistencies } from './support/findInconsistencies';
import { listSavedRows } from './support/installs';
import { MCP_CALL } from './support/mcpCall';
import { OPERATIONS } from './support/operations';
import { runToEnd, waitUntilIdle } from './support/runOperations';

// With an empty cache, Jest first transforms PDF.js and the other libraries that load on use.
jest.setTimeout(180_000);

it.each([...OPERATIONS, MCP_CALL, ...DELETIONS])(
  'relaunches with consistent data after a kill during $name',
  async operation => {
    const problems = await findFaultProblems(
      operation,
      'kill',
      async ({ phone, runtime, faultReached, savedRows }) => {
        await Promise.race([faultReached, runToEnd(operation, runtime)]);

        const relaunched = await phone.startRuntime(operation.overrides);
        await waitUntilIdle(relaunched);

        expect(await listSavedRows(relaunched)).toEqual(expect.arrayContaining(savedRows));
        return findInconsistencies(relaunched);
      }
    );

    expect(problems).toEqual([]);
  }
);

it('relaunches after a kill that left a transaction open', async () => {
  const phone = createTestPhone();
  const { database } = await phone.startRuntime();
  await database.run(sql`begin immediate`);

  expect(await findInconsistencies(await phone.startRuntime())).toEqual([]);
});
