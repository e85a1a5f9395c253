import { sql } from 'drizzle-orm';
import { seedConversation } from '../../dev/scenarios/chat';
import { createTestPhone } from '../../test/support/testPhone';
import { searchConversations } from '.';

async function searchChats(query) {
  const runtime = await createTestPhone().startRuntime();
  await seedConversation(runtime, 'Trip', 1, [
    'Where to?',
    `${'There is a lot to see. '.repeat(5)}Try the Café Luso in Lisbon.`,
  ]);
  await seedConversation(runtime, '100% Japanese', 2, ['私の犬はレックスです']);
  await runtime.memory.chunkMessages();
  return searchConversations(runtime.database, query, 10);
}

it.each([
  ['lisbon cafe', ['Trip']],
  ['lisb', ['Trip']],
  ['レックス', ['100% Japanese']],
  ['trip', ['Trip']],
  ['%', ['100% Japanese']],
  ['lisbon OR "', []],
])('finds %s in %j', async (query, expectedTitles) => {
  expect((await searchChats(query)).map(summary => summary.title)).toEqual(expectedTitles);
});

it('previews the text around the match', async () => {
  const [{ preview }] = await searchChats('Lisbon');

  expect(preview).toMatch(/^….{0,32}Lisbon\.$/);
});

describe('a word with 10,000 matches', () => {
  /** Stores one chat for each of `texts`, newest first, and repeats the chunk of the oldest. */
  async function searchCommonWord(texts) {
    const runtime = await createTestPhone().startRuntime();
    for (const [index, text] of texts.entries())
      await seedConversation(runtime, `Chat ${index}`, index, [text]);
    await runtime.memory.chunkMessages();
    await runtime.database.run(sql`
      with recursive copies(number) as (select 1 union all select number + 1 from copies limit 10000)
      insert into memory_chunks (source_message_id, text, search_text, created_at)
      select source_message_id, text, search_text, 0 from copies, memory_chunks
      where text = ${texts.at(-1)}`);
    return (await searchConversations(runtime.database, 'tea', 2)).map(({ preview }) => preview);
  }

  it('lists the newest chats that have it', async () => {
    const previews = await searchCommonWord(['Tea 0', 'Milk', 'Tea 2', 'Tea 3', 'Tea 4']);

    expect(previews).toEqual(['Tea 0', 'Tea 2']);
  });

  it('finds old chats when the recent ones do not fill the page', async () => {
    const previews = await searchCommonWord(['Tea 0', 'Milk', 'Milk', 'Milk', 'Tea 4']);

    expect(previews).toEqual(['Tea 0', 'Tea 4']);
  });
});
