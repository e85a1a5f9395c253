import { DEFAULT_SAMPLING } from '../llm';
import { createLlamaLlm } from './llamaLlm';

function loadVisionModel(isProjectorValid) {
  const context = {
    model: { chatTemplates: { jinja: { toolUse: true } } },
    initMultimodal: jest.fn(async () => isProjectorValid),
    completion: jest.fn(async () => ({ timings: {} })),
    release: jest.fn(),
  };
  const loading = createLlamaLlm({ openContext: async () => context }).loadModel({
    absolutePath: '/model.gguf',
    projectorPath: '/projector.gguf',
    contextLength: 4096,
    sampling: DEFAULT_SAMPLING,
    specialTokens: [],
  });
  return { context, loading };
}

it('passes an image as a part of its message, and escapes the media marker', async () => {
  const { context, loading } = loadVisionModel(true);

  await (
    await loading
  ).generateCompletion({
    messages: [{ role: 'user', content: '<__media__>', imagePaths: ['/a.jpg'] }],
    maxTokenCount: 1,
  });

  expect(context.completion.mock.calls[0][0].messages[0].content).toEqual([
    { type: 'image_url', image_url: { url: '/a.jpg' } },
    { type: 'text', text: '<\u200B__media__>' },
  ]);
});

it('releases the model when its projector does not load', async () => {
  const { context, loading } = loadVisionModel(false);

  await expect(loading).rejects.toMatchObject({ code: 'model_load_failed' });
  expect(context.release).toHaveBeenCalled();
});
