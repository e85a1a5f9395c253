import { existsSync, readdirSync } from 'node:fs';
import { join, relative } from 'node:path';
import { sql } from 'drizzle-orm';
import { getKvStatePath } from '../../../src/chat/kvStates';
import { DATABASE_FILE_NAME } from '../../../src/database';
import { getFramePath } from '../../../src/mediaSearch/videos/videoCache';
import type { Runtime } from '../../../src/runtime';

/** Each query selects the rows that must not exist while no work is running. */
const INVALID_ROW_QUERIES = [
  "select 'streaming message', id from messages where status = 'streaming'",
  "select 'extracting attachment', id from attachments where status = 'extracting'",
  "select 'unfinished model', id from models where load_state = 'loading' or status = 'downloading'",
  "select 'unfinished creation', id from creations where status in ('queued', 'running')",
  "select 'unfinished transcript', id from transcripts where status in ('recording', 'transcribing')",
  "select 'generating project', id from vibe_projects where pending_prompt not null and error_code is null",
  "select 'model without files', id from models where status = 'ready' and id not in (select model_id from model_files)",
  "select 'conversation without messages', id from conversations where id not in (select conversation_id from messages)",
  "select 'repeated segment', transcript_id from transcript_segments group by transcript_id, start_sec having count(*) > 1",
  "select 'repeated chunk', text from memory_chunks group by source_message_id, attachment_id, page_number, text having count(*) > 1",
  "select 'unfinished tool call', id from tool_calls where status in ('approved', 'running')",
  "select 'unindexed chunk', id from memory_chunks where id not in (select id from memory_search_docsize)",
  "select 'stale index entry', id from memory_search_docsize where id not in (select id from memory_chunks)",
  "select 'photo without its vector', id from photos where (status = 'indexed') != (id in (select photo_id from photo_vectors))",
  // libsql's SQLite 3.45 calls an FTS5 index malformed after a secure delete. The phone's 3.55 does not.
  "select 'integrity_check', * from pragma_integrity_check where integrity_check != 'ok' and integrity_check not like '%FTS5%'",
  "select 'foreign_key_check', * from pragma_foreign_key_check",
];

const REFERENCED_PATH_QUERIES = [
  'select local_path from model_files',
  'select local_path from attachments',
  'select audio_path from transcripts',
  'select source_path from creations',
  "select output_path from creations where status = 'done'",
  "select thumbnail_path from creations where status = 'done'",
];

/** The files that no row refers to by design. */
const UNREFERENCED_PATH_PATTERN = /^(atoll\.sqlite|workspace\/)/;

export async function selectRows({ database }: Runtime, queries: string[]) {
  const results = await Promise.all(
    queries.map(query => database.values<string[]>(sql.raw(query)))
  );
  return results.flat();
}

export function listFilePaths(rootDirectory: string) {
  return readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => relative(rootDirectory, join(entry.parentPath, entry.name)));
}

/** Lists every file but the database. */
export function listContentPaths({ rootDirectory }: { rootDirectory: string }) {
  return listFilePaths(rootDirectory).filter(path => !path.startsWith(DATABASE_FILE_NAME));
}

export async function findInvalidRows(runtime: Runtime) {
  return (await selectRows(runtime, INVALID_ROW_QUERIES)).map(row => row.join(' '));
}

export async function findInvalidFiles(runtime: Runtime) {
  const { rootDirectory } = runtime.services.fileSystem;
  const referencedPaths = [
    ...(await selectRows(runtime, REFERENCED_PATH_QUERIES)).flat().filter(Boolean),
    ...(await selectRows(runtime, ['select conversation_id from kv_states']))
      .flat()
      .map(getKvStatePath),
    ...(await selectRows(runtime, ['select video_id, time_sec from video_frames'])).map(
      ([videoId, timeSec]) => getFramePath(videoId, Number(timeSec))
    ),
  ];
  return [
    ...referencedPaths
      .filter(path => !existsSync(join(rootDirectory, path)))
      .map(path => `missing file ${path}`),
    ...listFilePaths(rootDirectory)
      .filter(path => !referencedPaths.includes(path) && !UNREFERENCED_PATH_PATTERN.test(path))
      .map(path => `orphan file ${path}`),
  ];
}

/** Describes each stuck status, broken reference, missing file and orphan file. */
export async function findInconsistencies(runtime: Runtime) {
  return [...(await findInvalidRows(runtime)), ...(await findInvalidFiles(runtime))];
}
