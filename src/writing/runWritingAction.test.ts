import { createRecordingLlm, startChatRuntime } from '../../test/support/chat';
import { listCorrections, runWritingAction } from '.';

async function runAction(request) {
  const { llm, prompts } = createRecordingLlm('Result');
  const { runtime } = await startChatRuntime({ llm });
  const output = await runWritingAction(
    runtime,
    { tone: 'clear', ...request },
    { signal: new AbortController().signal, onProgress: () => {} }
  );
  return { output, prompts };
}

it('shows the model every sentence of a long text, and returns one summary', async () => {
  const text = Array.from({ length: 2000 }, (_sentence, index) => `Fact ${index} matters.`).join(
    ' '
  );

  const { output, prompts } = await runAction({ action: 'summarize', text });

  expect(
    prompts
      .slice(0, -1)
      .map(prompt => prompt.messages[1].content)
      .join(' ')
  ).toBe(text);
  expect(output).toBe('Result');
});

it('names the language of the input', async () => {
  const { prompts } = await runAction({
    action: 'expand',
    text: 'Die Heizung ist seit Montag kaputt und wir haben kein warmes Wasser.',
  });

  expect(prompts[0].messages[0].content).toContain('Write in German');
});

it('refuses text above the limit', async () => {
  await expect(runAction({ action: 'grammar', text: 'a'.repeat(100_001) })).rejects.toMatchObject({
    code: 'text_too_long',
  });
});

it('marks the words that a correction changed', () => {
  const changes = listCorrections('She go home.', 'She goes home.').filter(
    span => span.type !== 'kept'
  );

  expect(changes).toEqual([
    { type: 'removed', text: 'go' },
    { type: 'added', text: 'goes' },
  ]);
});
