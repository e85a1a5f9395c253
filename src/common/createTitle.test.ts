import { createTitle } from './createTitle';

it.each([
  ['the first sentence', 'Can I bring my dog? The lease is unclear.', 'Can I bring my dog?'],
  ['the first line', '# Trip plan\nDay one', 'Trip plan'],
  ['whole words of a long message', 'word '.repeat(30), `${'word '.repeat(9).trim()}…`],
  ['whole characters of text without spaces', '😀'.repeat(60), `${'😀'.repeat(48)}…`],
  ['a fallback for markup alone', '***', 'New chat'],
])('uses %s', (_description, text, expectedTitle) => {
  expect(createTitle(text)).toBe(expectedTitle);
});
