import { splitText } from './splitText';

it('splits after a sentence', () => {
  expect(splitText('The first sentence. The second one.', 28)).toEqual([
    'The first sentence. ',
    'The second one.',
  ]);
});

it('keeps surrogate pairs whole', () => {
  expect(splitText('😀😀😀', 3)).toEqual(['😀', '😀', '😀']);
});
