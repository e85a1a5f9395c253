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
