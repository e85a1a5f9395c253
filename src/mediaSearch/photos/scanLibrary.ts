import { sql, type SQL } from 'drizzle-orm';
import { assertNotAborted } from '../../common';
import type { Queryable } from '../../database';
import { photos } from '../../database/schema/mediaSearch';
import type { LibraryPhoto, PhotoLibrary } from '../../native';

/**
 * Queues new and edited photos, and writes nothing for the others. A page is one JSON parameter,
 * which is much faster to build than rows.
 */
async function storePage(database: Queryable, page: LibraryPhoto[]): Promise<void> {
  await database.run(sql`insert into photos (asset_id, taken_at, modified_at)
    select value ->> 'assetId', value ->> 'takenAtMs', value ->> 'modifiedAtMs'
    from json_each(${JSON.stringify(page)}) where true
    on conflict (asset_id) do update
    set taken_at = excluded.taken_at, modified_at = excluded.modified_at, status = 'pending'
    where modified_at != excluded.modified_at`);
}

/** Returns the id of every listed asset. */
async function storePages(
  database: Queryable,
  library: PhotoLibrary,
  signal: AbortSignal
): Promise<string[]> {
  const assetIds: string[] = [];
  let cursor: string | null = null;
  do {
    assertNotAborted(signal);
    const page = await library.listPhotos(cursor);
    await storePage(database, page.photos);
    for (const photo of page.photos) assetIds.push(photo.assetId);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return assetIds;
}

function selectIsUnlisted(assetIds: string[]): SQL {
  return sql`${photos.assetId} not in (select value from json_each(${JSON.stringify(assetIds)}))`;
}

/** Makes the `photos` table match the library. */
export async function scanLibrary(
  database: Queryable,
  library: PhotoLibrary,
  signal: AbortSignal
): Promise<void> {
  const assetIds = await storePages(database, library, signal);
  if ((await database.$count(photos, selectIsUnlisted(assetIds))) === 0) return;

  // A listing can omit photos if the library changes meanwhile, so a second one confirms each deletion.
  const confirmedIds = await storePages(database, library, signal);
  await database.delete(photos).where(selectIsUnlisted(assetIds.concat(confirmedIds)));
}
