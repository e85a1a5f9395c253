import { readFileSync } from 'node:fs';
import { assessMessage } from './assessMessage';

/** Model-written and model-labelled. */
const MESSAGES = readFileSync('test/fixtures/scam-messages.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));

function listSignals(text) {
  return assessMessage(text).findings.map(finding => finding.signal);
}

it('flags none of the legitimate messages', () => {
  expect(
    MESSAGES.filter(({ label, text }) => label === 'legitimate' && assessMessage(text).score >= 30)
  ).toEqual([]);
});

it('flags every smishing message', () => {
  expect(
    MESSAGES.filter(({ label, text }) => label === 'smishing' && assessMessage(text).score < 30)
  ).toEqual([]);
});

it.each([
  ['a brand as a subdomain', 'See https://usps.com.track.example/a', 'look_alike_link'],
  ['a digit for a letter', 'See paypa1.com', 'look_alike_link'],
  ['punycode', 'See https://xn--pple-43d.com', 'disguised_link'],
  ['a name before "@"', 'See https://chase.com@host.example/a', 'disguised_link'],
  ['a brand with another site', 'Netflix: see https://watching.com/a', 'brand_mismatch'],
  ['a random code on an unnamed site', 'See marblefern.com/Q7xT2a', 'opaque_link'],
  ['a shortener', 'See bit.ly/abc', 'shortened_link'],
  ['a country ending that resembles an academic one', 'See https://parcels.ac/a', 'bait_link'],
])('recognizes %s', (_description, text, expectedSignal) => {
  expect(listSignals(text)).toContain(expectedSignal);
});

it.each([
  ['an abbreviation', 'Meridian: see https://mrdn.in/a'],
  ['a subdomain of an app link service', 'Corner Slice: see https://cornerslice.app.link/a'],
  ['a name that holds a brand by chance', 'Mint: see https://mintmobile.com/a'],
])('accepts %s as the address of the sender', (_description, text) => {
  expect(listSignals(text)).toEqual([]);
});

it('does not take a domain of repeated letters for an abbreviation that it almost is', () => {
  const text = `A${'a'.repeat(79)}: see https://${'a'.repeat(40)}b.com`;

  expect(listSignals(text)).toContain('unknown_link');
});

it('does not take a warning for a request', () => {
  expect(listSignals('We will never ask you to send us your code.')).not.toContain('code_request');
});

it('does not take a missing space for a link', () => {
  expect(listSignals('Got home.love you')).toEqual([]);
});

it('locates the evidence in the message', () => {
  const text = 'See bit.ly/abc. Act now';

  expect(
    assessMessage(text).findings.map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex))
  ).toEqual(expect.arrayContaining(['bit.ly/abc', 'Act now']));
});
