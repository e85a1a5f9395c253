import { APP_LINK_DOMAINS, BAIT_WORD_PATTERN } from './domainLists';
import type { Link } from './findLinks';

const MIN_NAME_LENGTH = 4;
const MIN_ABBREVIATION_LENGTH = 3;
/** An abbreviation keeps at least this share of a name's letters. */
const MIN_ABBREVIATION_RATIO = 0.5;

/** Returns each capitalized word, and each pair of them written as one, in lowercase. */
function listNames(prose: string): string[] {
  const phrases = prose.match(/\b[A-Z][A-Za-z]+( [A-Z][A-Za-z]+)*/g) ?? [];
  return phrases.flatMap(phrase =>
    phrase
      .toLowerCase()
      .split(' ')
      .filter(word => !BAIT_WORD_PATTERN.test(word))
      .flatMap((word, index, words) => (index === 0 ? [word] : [word, words[index - 1] + word]))
  );
}

function isSubsequence(letters: string, text: string): boolean {
  let matchedCount = 0;
  for (const character of text) if (character === letters[matchedCount]) matchedCount++;
  return matchedCount === letters.length;
}

/** Branded short links drop letters from the name, as kotk.in does from Kotak. */
function isAbbreviation(label: string, name: string): boolean {
  return (
    /^[a-z]+$/.test(label) &&
    label.length >= Math.max(MIN_ABBREVIATION_LENGTH, MIN_ABBREVIATION_RATIO * name.length) &&
    label[0] === name[0] &&
    isSubsequence(label, name)
  );
}

/** Whether the message introduces the link's owner, as "Maple Dental" does for mapledental.com. */
export function isNamedInProse({ hostname, domain }: Link, prose: string): boolean {
  const label = (APP_LINK_DOMAINS.has(domain) ? hostname : domain)
    .split('.')[0]
    .replaceAll('-', '');
  return listNames(prose).some(
    name =>
      label === name ||
      isAbbreviation(label, name) ||
      (name.length >= MIN_NAME_LENGTH && label.includes(name))
  );
}
