import { readFileSync } from 'node:fs';
import { collectErrors, listMutations } from '../../../../test/support/mutateBytes';
import { encodeSentencePieces } from './sentencePiece';

it('throws only AppError for seeded mutations of the model', async () => {
  const mutations = listMutations(readFileSync('test/fixtures/create/tokenizer.model'), 300);

  const errors = await collectErrors(mutations, bytes =>
    encodeSentencePieces(bytes, 'Calm piano, 雨')
  );

  expect(errors.typed.length).toBeGreaterThan(50);
  expect(errors.untyped).toEqual([]);
});
