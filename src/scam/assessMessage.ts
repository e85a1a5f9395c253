import { assessLink, isOfficialLink } from './assessLink';
import { listBrands } from './brands';
import { findLinks, type Link } from './findLinks';
import { ROUTINE_NOTICE_PATTERN, SENDER_PATTERN } from './noticePatterns';
import { SIGNALS, type Finding, type SignalName } from './signals';
import { listWordingPatterns, NEGATION_PATTERN } from './wordingPatterns';

const PHONE_OR_EMAIL_PATTERN = /\d(?:[ ().-]{0,2}\d){8}|\w@\w+\.\w/;
/** A path in readable words, as in an article that a friend shares. */
const ARTICLE_PATH_PATTERN = /[a-z]{3,}[-_/][a-z]{3,}[-_/][a-z]{3,}/;
const NEGATABLE_SIGNALS: SignalName[] = ['code_request', 'untraceable_payment', 'credentials'];
/** Loyalty schemes give rewards too, so a prize that leads only to an official site is a pretext. */
const PRETEXTS_WITH_OFFICIAL_LINK: SignalName[] = ['prize', 'easy_money'];
/** A routine notice often has these, and nothing else that a scam would need. */
const ROUTINE_SIGNALS: SignalName[] = [
  'unknown_link',
  'opaque_link',
  'surprise_charge',
  'sensitive_subject',
  'unrecognized_activity',
];

/** How much a pretext counts, by the way that the message offers to respond. */
const PRETEXT_FACTORS = {
  suspiciousLink: 1,
  contact: 0.9,
  namedLink: 0.65,
  none: 0.5,
  officialLink: 0.25,
};

export interface Assessment {
  score: number;
  /** Strongest first. */
  findings: Finding[];
  /** Every link goes to a known company or a government. */
  hasOnlyOfficialLinks: boolean;
}

/** Keeps every index valid, so that evidence can be highlighted in the original. */
function blankLinks(text: string, links: Link[]): string {
  return links.reduce(
    (prose, { startIndex, endIndex }) =>
      prose.slice(0, startIndex) + ' '.repeat(endIndex - startIndex) + prose.slice(endIndex),
    text
  );
}

function findWording(prose: string): Finding[] {
  return listWordingPatterns().flatMap(({ signal, pattern }) => {
    const match = Array.from(prose.matchAll(pattern)).find(
      ({ index }) =>
        !(
          NEGATABLE_SIGNALS.includes(signal) &&
          NEGATION_PATTERN.test(prose.slice(Math.max(0, index - 60), index))
        )
    );
    return match
      ? { signal, startIndex: match.index, endIndex: match.index + match[0].length }
      : [];
  });
}

/** Scores a message from 0 to 100 by explainable signals, with no model. */
export function assessMessage(text: string): Assessment {
  const brands = listBrands();
  const links = findLinks(text);
  const prose = blankLinks(text, links);
  const isRoutine = ROUTINE_NOTICE_PATTERN.test(prose);
  const [linkFindings, wordingFindings] = [
    links.flatMap(link => assessLink(link, prose, brands)),
    findWording(prose),
  ].map(found => found.filter(({ signal }) => !(isRoutine && ROUTINE_SIGNALS.includes(signal))));
  // Nearly every message with a link asks to open it, so that counts only beside a reason to.
  const hasLure = wordingFindings.some(({ signal }) => signal !== 'call_to_action');
  const isAnonymous =
    !isRoutine &&
    !SENDER_PATTERN.test(prose) &&
    !links.some(link => ARTICLE_PATH_PATTERN.test(link.path));
  if (linkFindings.length > 0 && isAnonymous)
    linkFindings.push({ signal: 'anonymous_sender', startIndex: 0, endIndex: 0 });
  const hasOnlyOfficialLinks =
    links.length > 0 &&
    linkFindings.length === 0 &&
    links.every(link => isOfficialLink(link, brands));

  function getPretextFactor(): number {
    if (linkFindings.length > 0) return PRETEXT_FACTORS.suspiciousLink;
    if (PHONE_OR_EMAIL_PATTERN.test(prose))
      return hasOnlyOfficialLinks ? PRETEXT_FACTORS.none : PRETEXT_FACTORS.contact;
    if (hasOnlyOfficialLinks) return PRETEXT_FACTORS.officialLink;
    return links.length > 0 ? PRETEXT_FACTORS.namedLink : PRETEXT_FACTORS.none;
  }
  function getPoints({ signal }: Finding): number {
    const { weight, isPretext } = SIGNALS[signal];
    const isDiscounted =
      isPretext || (hasOnlyOfficialLinks && PRETEXTS_WITH_OFFICIAL_LINK.includes(signal));
    return isDiscounted ? weight * getPretextFactor() : weight;
  }

  const findingBySignal = new Map(
    [...linkFindings, ...(hasLure ? wordingFindings : [])].map(finding => [finding.signal, finding])
  );
  const findings = [...findingBySignal.values()].sort(
    (left, right) => getPoints(right) - getPoints(left)
  );
  const points = findings.reduce((total, finding) => total + getPoints(finding), 0);
  return { score: Math.min(100, Math.round(points)), findings, hasOnlyOfficialLinks };
}
