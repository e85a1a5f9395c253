import { correctLinks } from './correctLinks';

it.each([
  ['a 0 in a top-level domain', 'rewards85.0rg/a', 'rewards85.org/a'],
  ['a 0 in a second-level registry', 'postal.c0.uk/a', 'postal.co.uk/a'],
  ['a scheme with one slash', 'https:/t.co/a', 'https://t.co/a'],
  ['a slash read as l', 'https://mobile.orglgo', 'https://mobile.org/go'],
  ['an underscore read as a space', 'shop.com/a?order id=7', 'shop.com/a?order_id=7'],
  ['a space before "="', 'shop.com/a?id =7', 'shop.com/a?id=7'],
])('corrects %s', (_description, text, expectedText) => {
  expect(correctLinks(`Open ${text} now`)).toBe(`Open ${expectedText} now`);
});

it.each(['amaz0n.com/x0', 'https://my.netlify.app/a', 'shop.com/sale today', 'version 2.0'])(
  'keeps %s',
  text => {
    expect(correctLinks(text)).toBe(text);
  }
);
