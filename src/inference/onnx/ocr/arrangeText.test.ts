import { arrangeText } from './arrangeText';

const BOX = { centerX: 100, centerY: 10, width: 200, height: 20, angle: 0 };

it('corrects a 0 in a top-level domain, and keeps one in a look-alike name', () => {
  expect(arrangeText([{ ...BOX, text: 'Open amaz0n.c0m/x0 now' }])).toBe('Open amaz0n.com/x0 now');
});

function arrangeLines(...lines) {
  return arrangeText(lines.map((line, index) => ({ ...BOX, centerY: 28 * index, ...line })));
}

it('keeps a line without tall letters in its paragraph', () => {
  expect(arrangeLines({ text: 'Please reply' }, { text: 'or move on', height: 14 })).toBe(
    'Please reply or move on'
  );
});

it.each([
  ['a hyphen', 'Open dental-', 'bank.com/a', 'Open dental-bank.com/a'],
  [
    'a dot of its host',
    'Open https://support.',
    'portal.info/a',
    'Open https://support.portal.info/a',
  ],
  [
    'the end of a full line',
    'https://shop.com/view.ht',
    'ml now',
    'https://shop.com/view.html now',
  ],
])('joins a link that wraps at %s', (_description, text, nextText, expectedText) => {
  expect(arrangeLines({ text }, { text: nextText })).toBe(expectedText);
});

it('does not join a word to a link that fills its line', () => {
  expect(arrangeLines({ text: 'https://shop.com/view' }, { text: 'to pay' })).toBe(
    'https://shop.com/view to pay'
  );
});
