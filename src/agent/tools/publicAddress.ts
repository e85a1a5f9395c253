import ipaddr from 'ipaddr.js';
import { parse as parseDomain } from 'tldts';
import { parseHttpUrl } from '../../network';
import { ToolError } from '../agentErrors';

const GLOBAL_IPV6_RANGE = '2000::/3';
/** The system's resolver maps other characters, such as full-width digits, after this check. */
const ASCII_HOST_PATTERN = /^[a-z\d._-]+$/;

function isPublicHost(hostname: string): boolean {
  const host = hostname.replace(/^\[|\]$|\.$/g, '');
  if (ipaddr.isValid(host)) {
    // An IPv4-mapped address is judged as its IPv4 address.
    const address = ipaddr.process(host);
    return (
      address.range() === 'unicast' &&
      (!(address instanceof ipaddr.IPv6) || address.match(ipaddr.IPv6.parseCIDR(GLOBAL_IPV6_RANGE)))
    );
  }
  // Names such as localhost, router, nas.local and printer.home.arpa resolve on the local network.
  const { isIcann, domain } = parseDomain(host);
  return (
    ASCII_HOST_PATTERN.test(host) && isIcann === true && domain !== null && !host.endsWith('.arpa')
  );
}

/** Returns the normalized URL. Request that and not `text`, which a native parser may read differently. */
export function parsePublicUrl(text: string): URL {
  const url = parseHttpUrl(text);
  if (!url || url.username || url.password)
    throw new ToolError(
      'arguments_invalid',
      'url must begin with https:// or http://, and have no credentials'
    );
  if (!isPublicHost(url.hostname))
    throw new ToolError('address_blocked', 'The address is not on the public internet');
  return url;
}
