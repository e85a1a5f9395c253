import { getErrorCode } from '../../../src/common';
import { listJobs } from '../../../src/creations';
import type { Runtime } from '../../../src/runtime';
import { waitUntil } from '../../support/waitUntil';
import { selectRows } from './findInconsistencies';
import type { Operation } from './operations';

/** Also resolves when the status of a job waits for free space. */
export async function waitUntilIdle({ chat, database, mediaSearch }: Runtime) {
  await mediaSearch.photoIndexer.refreshIndex();
  await chat.waitUntilIdle();
  await waitUntil(
    async () =>
      database.hasDeferredWrites.getState() ||
      (await listJobs(database, ['queued', 'running'])).length === 0
  );
}

export async function runToEnd(operation: Operation, runtime: Runtime) {
  await operation.runOperation(runtime);
  await waitUntilIdle(runtime);
}

const ERROR_CODE_QUERIES = [
  'messages',
  'tool_calls',
  'creations',
  'transcripts',
  'vibe_projects',
].map(tableName => `select error_code from ${tableName} where error_code not null`);

/** Returns `completed`, or the error code that the user is shown. */
export async function getOutcome(operation: Operation, runtime: Runtime) {
  try {
    await runToEnd(operation, runtime);
  } catch (error) {
    return getErrorCode(error);
  }
  if ((await selectRows(runtime, [operation.resultQuery])).length > 0) return 'completed';
  if (runtime.database.hasDeferredWrites.getState()) return 'disk_full';
  const [errorCode] = (await selectRows(runtime, ERROR_CODE_QUERIES)).flat();
  return errorCode;
}
