import { createFakeLlm } from '../../dev/fakes/fakeLlm';
import { buildChatModel } from '../../test/models/chatModel';
import { startChatRuntime } from '../../test/support/chat';
import { detectLanguage, findLanguage, LANGUAGES, searchLanguages, translateText } from '.';

async function translateWith(transformPiece, text, contextLength = 4096) {
  const llm = createFakeLlm({
    getReply: ({ messages }) => ({
      reasoning: '',
      text: transformPiece(messages[0].content.replace(/^.*\n\n/, '')),
    }),
  });
  const { runtime } = await startChatRuntime(
    transformPiece ? { llm } : {},
    buildChatModel({ contextLength })
  );
  return translateText(
    runtime,
    { text, source: findLanguage('es'), target: findLanguage('en') },
    { signal: new AbortController().signal, onProgress: () => {} }
  );
}

it('translates each paragraph on llama.cpp', async () => {
  expect(await translateWith(null, 'Mi perro es Rex.\n\n42\n\n\nHola')).toBe(
    'Your dog is Rex.\n\n42\n\n\nI do not know.'
  );
});

it('drops nothing of a text that is longer than the context', async () => {
  const text = Array.from({ length: 150 }, (_sentence, index) => `Frase número ${index}.`).join(
    ' '
  );

  expect(await translateWith(piece => piece.toUpperCase(), text, 400)).toBe(text.toUpperCase());
});

it('splits a piece whose output is cut off', async () => {
  const text = 'Una frase bastante corta. '.repeat(10).trim();

  const translation = await translateWith(
    piece => (piece.length > 200 ? 'x'.repeat(2000) : piece),
    text,
    400
  );

  expect(translation).toBe(text);
});

it('fails when the model gives nothing for a paragraph', async () => {
  await expect(
    translateWith(piece => (piece === 'Dos' ? '' : piece), 'Uno\n\nDos')
  ).rejects.toMatchObject({ code: 'output_empty' });
});

it.each([
  ['¿A qué hora sale el último tren a Valencia?', 'es'],
  ['明日の天気はどうですか', 'ja'],
  ['ok', null],
  ['Harry Potter', null],
])('detects the language of "%s" as %s', async (text, expectedCode) => {
  expect(await detectLanguage(text)).toBe(expectedCode);
});

it('offers more than 50 languages', () => {
  expect(LANGUAGES.length).toBeGreaterThan(50);
});

it.each(['espanol', 'SPANISH'])('finds Spanish by "%s"', query => {
  expect(searchLanguages(query)).toEqual([findLanguage('es')]);
});
