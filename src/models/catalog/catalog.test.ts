import { ggufFormat, listHubOffers, listStarterChoices, suggestModels } from '..';

const REPOSITORY = { id: 'test/Model-GGUF', name: 'Model-GGUF', license: null, isGated: false };

function listOffers(sizeBytesByName, totalMemoryBytes = 8e9) {
  const files = Object.entries(sizeBytesByName).map(([name, sizeBytes]) => ({ name, sizeBytes }));
  return listHubOffers([ggufFormat], REPOSITORY, files, totalMemoryBytes);
}

it('ranks the largest fitting model first, and models that may not run last', () => {
  expect(suggestModels([ggufFormat], 'chat', 5.6e9).map(entry => entry.name)).toEqual([
    'Qwen3 1.7B',
    'Qwen3 0.6B',
    'Qwen3 4B',
    'Qwen3 8B',
  ]);
});

it('suggests an entry only when a format covers its kind', () => {
  expect(suggestModels([ggufFormat], 'ocr', 8e9)).toEqual([]);
  expect(suggestModels([{ ...ggufFormat, kinds: ['ocr'] }], 'ocr', 8e9)).toHaveLength(1);
});

it.each([
  [3e9, 'Qwen3 0.6B'],
  [3.7e9, 'Qwen3 0.6B'],
  [5.6e9, 'Qwen3 1.7B'],
  [7.5e9, 'Qwen3 4B'],
  [16e9, 'Qwen3 4B'],
])('recommends for %d bytes of memory the starter %s', (totalMemoryBytes, name) => {
  expect(listStarterChoices(totalMemoryBytes)[0].entries[0].name).toBe(name);
});

it.each([
  [8e9, 'Q4_K_M'],
  [4e9, 'Q2_K'],
  [1e9, undefined],
])('recommends for %d bytes of memory the quantization %s', (totalMemoryBytes, quant) => {
  const offers = listOffers(
    { 'm-q8_0.gguf': 4e9, 'm.Q4_K_M.gguf': 2.5e9, 'm_Q2_K.gguf': 1.5e9 },
    totalMemoryBytes
  );

  expect(offers.find(offer => offer.isRecommended)?.quant).toBe(quant);
});

it('offers a model with the smallest projector, and no part or other file', () => {
  const offers = listOffers({
    'm-Q4_0.gguf': 9,
    'mmproj-F16.gguf': 4,
    'mmproj-Q8_0.gguf': 2,
    'm-F16-00001-of-00002.gguf': 9,
    'imatrix.gguf': 1,
    'README.md': 1,
  });

  expect(offers).toMatchObject([
    { expectedKind: 'vision', fileNames: ['m-Q4_0.gguf', 'mmproj-Q8_0.gguf'] },
  ]);
});
