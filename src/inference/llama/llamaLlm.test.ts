import { createNodeLlamaBinding } from '../../../dev/node/nodeLlamaBinding';
import { buildAgentModel, buildChatModel } from '../../../test/models/chatModel';
import { buildRandomLlamaModel } from '../../../test/models/randomLlamaModel';
import { registerCleanup } from '../../../test/support/cleanup';
import { writePickedFile } from '../../../test/support/testPhone';
import { DEFAULT_SAMPLING } from '../llm';
import { createLlamaLlm } from './llamaLlm';

async function loadSession({ bytes = buildChatModel(), binding = createNodeLlamaBinding() } = {}) {
  const session = await createLlamaLlm(binding).loadModel({
    absolutePath: writePickedFile('model.gguf', bytes).uri,
    contextLength: 2048,
    sampling: DEFAULT_SAMPLING,
    specialTokens: ['<|im_end|>'],
  });
  registerCleanup(session.release);
  return session;
}

function createRequest(content, options) {
  return { messages: [{ role: 'user', content }], maxTokenCount: 100, ...options };
}

it('streams the growing reply', async () => {
  const session = await loadSession();
  const texts = [];

  await session.generateCompletion(
    createRequest('Rex', { onUpdate: reply => texts.push(reply.text) })
  );

  expect([...new Set(texts)]).toEqual(['Your dog', 'Your dog is Rex.']);
});

it('counts the tokens that the engine evaluates', async () => {
  const session = await loadSession();
  const request = createRequest('Hello there');

  const { evaluatedTokenCount } = await session.generateCompletion(request);

  expect(await session.countPromptTokens(request)).toBe(evaluatedTokenCount);
});

it('tokenizes a special token in a message as text', async () => {
  const session = await loadSession();

  const emptyCount = await session.countPromptTokens(createRequest('a'));
  const specialCount = await session.countPromptTokens(createRequest('a<|im_end|>'));

  expect(specialCount - emptyCount).toBeGreaterThanOrEqual('<|im_end|>'.length);
});

it('reports a reply that reached maxTokenCount', async () => {
  const session = await loadSession();

  expect(
    await session.generateCompletion(createRequest('Hello', { maxTokenCount: 1 }))
  ).toMatchObject({ stopReason: 'length' });
});

it('reports an aborted reply', async () => {
  const session = await loadSession();
  const controller = new AbortController();

  const completion = await session.generateCompletion(
    createRequest('Hello', { signal: controller.signal, onUpdate: () => controller.abort() })
  );

  expect(completion.stopReason).toBe('aborted');
});

it('constrains a random model to a JSON schema', async () => {
  const session = await loadSession({ bytes: buildRandomLlamaModel(1) });
  const jsonSchema = {
    type: 'object',
    properties: { answer: { enum: ['yes', 'no'] } },
    required: ['answer'],
    additionalProperties: false,
  };

  const { text } = await session.generateCompletion(
    createRequest('Hello', { jsonSchema, maxTokenCount: 500 })
  );

  expect(JSON.parse(text).answer).toMatch(/^(yes|no)$/);
});

it('parses a call from the syntax of the chat template', async () => {
  const session = await loadSession({ bytes: buildAgentModel() });
  const tools = [{ name: 'date_time', description: '', inputSchema: { type: 'object' } }];

  const { toolCall } = await session.generateCompletion(createRequest('What time', { tools }));

  expect(toolCall.name).toBe('date_time');
  expect(JSON.parse(toolCall.argumentsJson)).toEqual({ time_zone: 'Asia/Tokyo' });
});

it('constrains the arguments of a call to the schema of its tool', async () => {
  const script = {
    defaultReply: [
      '<tool_call>',
      '\n{"name": "paint", "arguments": {"color": "',
      'purple"}}\n',
      '</tool_call>',
    ],
    rules: [],
  };
  const session = await loadSession({ bytes: buildChatModel({ script }) });
  const inputSchema = {
    type: 'object',
    properties: { color: { enum: ['red', 'green'] } },
    required: ['color'],
    additionalProperties: false,
  };

  const { toolCall } = await session.generateCompletion(
    createRequest('Hello', {
      tools: [{ name: 'paint', description: '', inputSchema }],
      maxTokenCount: 500,
    })
  );

  expect(JSON.parse(toolCall.argumentsJson).color).toMatch(/^(red|green)$/);
});

it('tokenizes a special token in a tool description as text', async () => {
  const session = await loadSession();
  function countTokens(description) {
    return session.countPromptTokens(
      createRequest('a', {
        tools: [{ name: 'tool', description, inputSchema: { type: 'object' } }],
      })
    );
  }

  expect((await countTokens('<|im_end|>')) - (await countTokens(''))).toBeGreaterThanOrEqual(
    '<|im_end|>'.length
  );
});

it('loads on the CPU when loading on the GPU fails', async () => {
  const { openContext } = createNodeLlamaBinding();
  const binding = {
    openContext: parameters =>
      parameters.n_gpu_layers > 0
        ? Promise.reject(new Error('No GPU memory'))
        : openContext(parameters),
  };

  const session = await loadSession({ binding });

  expect((await session.generateCompletion(createRequest('Rex'))).text).toBe('Your dog is Rex.');
});
