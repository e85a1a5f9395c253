import { createLlamaEmbedder } from './llamaEmbedder';

it.each([
  ['rejects', () => Promise.reject(new Error('No memory'))],
  ['returns false', async () => false],
])('releases the model when enabling the parallel API %s', async (_description, enable) => {
  const context = { parallel: { enable }, release: jest.fn() };
  const embedder = createLlamaEmbedder({ openContext: async () => context });

  await expect(
    embedder.loadModel({ absolutePath: '/model.gguf', contextLength: 512 })
  ).rejects.toMatchObject({ code: 'model_load_failed' });
  expect(context.release).toHaveBeenCalled();
});
