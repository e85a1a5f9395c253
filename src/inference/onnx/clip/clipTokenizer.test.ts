import { buildClipTokenizerFiles } from '../../../../test/models/diffusionModel';
import { collectErrors, listMutations } from '../../../../test/support/mutateBytes';
import { createClipTokenizer } from './clipTokenizer';

const files = buildClipTokenizerFiles();
const vocabulary = JSON.parse(files['vocab.json']);
const tokenizeText = createClipTokenizer(files['vocab.json'], files['merges.txt']);

it('merges lowercased words between the special tokens', () => {
  const { tokenIds, endIndex } = tokenizeText('RED  kite');

  expect([...tokenIds.slice(0, endIndex + 1)]).toEqual(
    ['<|startoftext|>', 'red</w>', 'kite</w>', '<|endoftext|>'].map(token => vocabulary[token])
  );
});

it('ends text that is too long with the end token', () => {
  const { tokenIds, endIndex } = tokenizeText('red '.repeat(100));

  expect([endIndex, tokenIds[76]]).toEqual([76, vocabulary['<|endoftext|>']]);
});

it.each(['vocab.json', 'merges.txt'])(
  'throws only AppError for seeded mutations of %s',
  async fileName => {
    const mutations = [...listMutations(Buffer.from(files[fileName]), 300), Buffer.from('null')];

    const errors = await collectErrors(mutations, bytes => {
      const mutated = { ...files, [fileName]: String(bytes) };
      createClipTokenizer(mutated['vocab.json'], mutated['merges.txt'])('A red kite, 雨');
    });

    expect(errors.untyped).toEqual([]);
  }
);
