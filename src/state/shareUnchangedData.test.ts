import { shareUnchangedData } from './shareUnchangedData';

it('keeps the identity of an equal row that moved', () => {
  const row = { id: 'a', createdAt: new Date(0) };

  const shared = shareUnchangedData([row], [{ id: 'b' }, { id: 'a', createdAt: new Date(0) }]);

  expect(shared[1]).toBe(row);
});
