import { customType, integer, text } from 'drizzle-orm/sqlite-core';
import { createId } from '../../common';

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from these builders. */

export function createIdColumn() {
  return text().primaryKey().$defaultFn(createId);
}

/** Milliseconds since the epoch. An insert defaults to the current time. */
export function createTimestampColumn() {
  return integer({ mode: 'timestamp_ms' })
    .notNull()
    .$defaultFn(() => new Date());
}

/** Drizzle's own blob column needs Node's Buffer, which Hermes lacks. */
export const createBytesColumn = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });
