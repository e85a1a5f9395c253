import { writeSync } from 'node:fs';

/** The engines log to stdout, so the npm script sends that to stderr and passes the real one as 3. */
const RESULT_FILE_DESCRIPTOR = 3;

export function printJsonLine(row: object): void {
  writeSync(RESULT_FILE_DESCRIPTOR, `${JSON.stringify(row)}\n`);
}
