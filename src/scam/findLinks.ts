import { parse } from 'tldts';
import { COMMON_SUFFIXES, THROWAWAY_SUFFIXES } from './domainLists';

const LINK_PATTERN =
  /(h[tx]{2}ps?:\/\/?(?:[^\s/@]{1,100}@)?)?((?:[a-z\d\u00c0-\u052f_-]{1,63}\.){1,8}[a-z\d\u0400-\u052f-]{1,24})(?::\d+)?([/?#][^\s<>"]*)?/gi;

export interface Link {
  startIndex: number;
  endIndex: number;
  hostname: string;
  path: string;
  /** The registered domain, such as example.co.uk. */
  domain: string;
  suffix: string;
  /** An IP address, or a name in front of "@" that poses as the host. */
  isDisguised: boolean;
  /** The host is one of many under a hosting or dynamic DNS service. */
  isSharedHost: boolean;
}

/** Finds web addresses with or without a scheme. They are only parsed, never requested. */
export function findLinks(text: string): Link[] {
  return Array.from(text.matchAll(LINK_PATTERN)).flatMap(match => {
    const [matchedText, scheme, host, path] = match;
    const hostname = host.toLowerCase();
    const { domain, publicSuffix, isIcann } = parse(hostname);
    const isIp = /^(\d+\.){3}\d+$/.test(hostname);
    const ending = hostname.slice(hostname.lastIndexOf('.') + 1);
    const isEmailAddress =
      text[match.index - 1] === '@' || text[match.index + matchedText.length] === '@';
    const hasLinkShape =
      path?.startsWith('/') ||
      hostname.startsWith('www.') ||
      hostname.includes('-') ||
      (THROWAWAY_SUFFIXES.has(ending) && host === hostname);
    const isBareLink = COMMON_SUFFIXES.has(ending) || (hasLinkShape && (isIcann || (isIp && path)));
    if (!scheme && (isEmailAddress || !isBareLink)) return [];

    return {
      startIndex: match.index,
      endIndex: match.index + matchedText.replace(/[.,!?)]+$/, '').length,
      hostname,
      path: path ?? '',
      domain: domain ?? hostname,
      suffix: publicSuffix ?? '',
      isDisguised: Boolean(isIp || scheme?.includes('@')),
      isSharedHost: parse(hostname, { allowPrivateDomains: true }).isPrivate === true,
    };
  });
}
