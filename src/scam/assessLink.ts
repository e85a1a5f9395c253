import type { Brand } from './brands';
import {
  BAIT_WORD_PATTERN,
  FREE_HOST_DOMAINS,
  MESSENGER_DOMAINS,
  SERVICE_DOMAINS,
  SHORTENER_DOMAINS,
  THROWAWAY_SUFFIXES,
} from './domainLists';
import type { Link } from './findLinks';
import { isNamedInProse } from './linkOwner';
import type { Finding, SignalName } from './signals';

const RESTRICTED_SUFFIX_PATTERN = /^(gov|mil|edu|bank)$|(^|\.)(gov|nhs|gouv|gob|bank)\.\w\w$/;
const USER_CONTENT_HOST_PATTERN = /^(sites|docs|forms|script|storage)\./;
const RANDOM_NAME_PATTERN = /[a-z]\d+[a-z]+\d|\d[a-z]+\d+[a-z]|[a-z]\d{3,}/;
/** Random, or else the abbreviation that a real sender uses for short links. */
const VOWELLESS_NAME_PATTERN = /[bcdfghj-np-tv-xz]{6}|^[^aeiou-]{6,}\.$/;
/** Endings such as .boutique and .financial. */
const NOVELTY_SUFFIX_PATTERN = /^[a-z]{5,}$/;
/** Shorter labels, such as "ups" and "chase", also occur inside ordinary words. */
const MIN_EMBEDDED_LABEL_LENGTH = 6;
const PAYEE_PREFIX_PATTERN = /\d\S* (\w+ )?(for|at|to|from|on) $/;
/** A code with no readable word, directly after a host that is too long to be a shortener's. */
const OPAQUE_ADDRESS_PATTERN =
  /[a-z]{6}\.(com|net|org|info|co|us|me)\/\w*([a-z\d][A-Z]|[A-Za-z]\d+[A-Za-z])/;

/** Undoes the substitutions that make a name look like another. */
function normalizeGlyphs(name: string): string {
  return name
    .replace(/rn/g, 'm')
    .replace(/vv/g, 'w')
    .replace(/0/g, 'o')
    .replace(/[1i]/g, 'l')
    .replace(/3/g, 'e')
    .replace(/5/g, 's');
}

function isImitating(
  { hostname }: Link,
  { label, namePattern }: Brand,
  prose: string,
  isNamed: boolean
): boolean {
  const words = hostname.split(/[.-]/).map(normalizeGlyphs);
  const name = normalizeGlyphs(label);
  if (namePattern.test(prose)) return words.join('').includes(name);
  if (label.length >= MIN_EMBEDDED_LABEL_LENGTH) {
    // The sender's own name can hold a brand by chance, as mintmobile.com holds "tmobile".
    return isNamed ? words.some(word => word.startsWith(name)) : words.join('').includes(name);
  }
  return (
    label.length > 2 &&
    (words.includes(name) || (label.length === 4 && words.some(word => word.startsWith(name))))
  );
}

/** Whether the message only mentions `brand` as the other party of a payment. */
function isPayee({ namePattern }: Brand, prose: string): boolean {
  const before = prose.slice(0, prose.search(namePattern));
  return PAYEE_PREFIX_PATTERN.test(before);
}

export function isOfficialLink({ hostname, domain, suffix }: Link, brands: Brand[]): boolean {
  if (USER_CONTENT_HOST_PATTERN.test(hostname) && domain === 'google.com') return false;
  return (
    RESTRICTED_SUFFIX_PATTERN.test(suffix) ||
    SERVICE_DOMAINS.has(domain) ||
    brands.some(brand => brand.domains.includes(domain))
  );
}

/** `prose` is the message without its links. */
export function assessLink(link: Link, prose: string, brands: Brand[]): Finding[] {
  const { startIndex, endIndex, hostname, domain, suffix } = link;
  function createFinding(signal: SignalName, brand?: Brand): Finding {
    return { signal, startIndex, endIndex, officialDomain: brand?.domains[0] };
  }

  if (link.isDisguised || /xn--|[^ -~]/.test(hostname)) return [createFinding('disguised_link')];
  if (MESSENGER_DOMAINS.has(domain) || MESSENGER_DOMAINS.has(hostname))
    return [createFinding('messenger_link')];
  if (isOfficialLink(link, brands)) return [];
  if (SHORTENER_DOMAINS.has(domain)) return [createFinding('shortened_link')];

  const findings: Finding[] = [];
  const isNamed = isNamedInProse(link, prose);
  const imitatedBrand = brands.find(brand => isImitating(link, brand, prose, isNamed));
  const namedBrand = brands.find(brand => brand.namePattern.test(prose) && !isPayee(brand, prose));
  // A shop may name its carrier and still link to its own site.
  if (imitatedBrand) findings.push(createFinding('look_alike_link', imitatedBrand));
  else if (namedBrand && !isNamed) findings.push(createFinding('brand_mismatch', namedBrand));

  const name = domain.slice(0, -suffix.length);
  const isThrowaway =
    THROWAWAY_SUFFIXES.has(suffix) ||
    link.isSharedHost ||
    FREE_HOST_DOMAINS.has(domain) ||
    (!isNamed && (RANDOM_NAME_PATTERN.test(name) || NOVELTY_SUFFIX_PATTERN.test(suffix)));
  if (isThrowaway) findings.push(createFinding('throwaway_link'));
  const hyphenCount = name.split('-').length - 1;
  if (hyphenCount >= 2 || (BAIT_WORD_PATTERN.test(name) && (hyphenCount === 1 || !isNamed)))
    findings.push(createFinding('bait_link'));
  if (findings.length === 0 && !isNamed) {
    const isOpaque =
      VOWELLESS_NAME_PATTERN.test(name) || OPAQUE_ADDRESS_PATTERN.test(domain + link.path);
    findings.push(createFinding(isOpaque ? 'opaque_link' : 'unknown_link'));
  }
  return findings;
}
