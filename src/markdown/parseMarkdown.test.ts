import { CODE_REPLY, DINNER_REPLY } from '../../dev/fakes/sampleReplies/chatReplies';
import { createSeededRandom } from '../../test/models/seededRandom';
import { createStreamingParser, getPlainText, joinTokenTexts, parseMarkdown } from '.';

function streamText(text) {
  const parseStream = createStreamingParser();
  return Array.from({ length: text.length }, (_character, index) =>
    parseStream(text.slice(0, index + 1))
  ).at(-1);
}

it.each([
  ['tables and lists', DINNER_REPLY],
  ['code with blank lines', CODE_REPLY],
  ['a loose ordered list', 'Intro\n\n1. One\n\n2. Two\n\n3. Three\n\nEnd'],
  ['CRLF line endings', '# Title\r\n\r\nOne\r\ntwo\r\n\r\nThree\r\n\r\nFour\r\n\r\nFive'],
])('streams %s to the same blocks as one parse', (_description, text) => {
  expect(streamText(text)).toEqual(parseMarkdown(text));
});

it('keeps the identity of finished blocks', () => {
  const parseStream = createStreamingParser();
  const [firstBlock] = parseStream('One\n\nTwo\n\nThree');

  expect(parseStream('One\n\nTwo\n\nThree and more')[0]).toBe(firstBlock);
});

it('hides the marker of unfinished emphasis', () => {
  expect(joinTokenTexts(createStreamingParser()('This is **bol'))).toBe('This is bol');
});

it('starts over when the text is replaced', () => {
  const parseStream = createStreamingParser();
  parseStream('One\n\nTwo\n\nThree');

  expect(joinTokenTexts(parseStream('Other'))).toBe('Other');
});

it('loses no word of 300 seeded mixes of markdown syntax', () => {
  const pieces = ['\n\n', '\n', '- ', '1. ', '> ', '# ', '**', '`', '    ', '---', ' word '];
  const getRandom = createSeededRandom(1, pieces.length);

  for (let iteration = 0; iteration < 300; iteration++) {
    const text = Array.from({ length: 40 }, () => pieces[Math.floor(Math.abs(getRandom()))]).join(
      ''
    );
    const streamedSource = streamText(text)
      .map(block => block.raw)
      .join('');
    expect(streamedSource.match(/word/g)).toEqual(text.match(/word/g));
  }
});

it('gives prose without syntax or code blocks', () => {
  expect(
    getPlainText('# Title\n\n- **Bold** &amp; [link](https://a.example)\n\n```\ncode\n```')
  ).toBe('Title\nBold & link');
});

it('streams a long list as one list with every item', () => {
  const text = `${Array.from({ length: 30 }, (_item, index) => `${index + 3}. Item ${index}\n    - Detail`).join('\n')}\n\nOne\n\nTwo`;

  const blocks = streamText(text);

  expect(blocks.map(block => block.start)).toEqual([3, undefined, undefined]);
  expect(joinTokenTexts(blocks, '\n')).toBe(getPlainText(text));
});
