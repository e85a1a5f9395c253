// Each correction applies only where the text as read could not be part of a working link, so that
// a look-alike name such as amaz0n.com stays as it is.

/** The last label of a host, with the label of a second-level registry such as co.uk before it. */
const SUFFIX_PATTERN =
  /([a-z][\w-]+\.)((?:(?:c0m?|0rg|g0v|com?|org|gov)\.)?(?:[a-z][a-z0]{1,4}|0[a-z]{2,4}))(?=[/\s]|$)/g;
/** No top-level domain continues these with an l or an I. */
const MISREAD_SLASH_PATTERN =
  /((?:https?:\/\/|www\.)[\w.-]+\.(?:com|org|net))[lI](?=[\w-]+(?:[/?\s]|$))/g;
const SINGLE_SLASH_PATTERN = /(https?:)\/(?=\w)/g;
/** A space within a query's key or a page's file name. */
const MISSED_UNDERSCORE_PATTERN =
  /(\.\w+\/(?:\S*[?&/])?[a-z]+) (?=[a-z]+(?:=\w|\.(?:html?|php)\b))/gi;
const SPACED_EQUALS_PATTERN = /(\.\w+\/\S*[?&]\w+) (?==\w)/g;

export function correctLinks(text: string): string {
  return text
    .replace(SINGLE_SLASH_PATTERN, '$1//')
    .replace(
      SUFFIX_PATTERN,
      (_match, name: string, suffix: string) => name + suffix.replaceAll('0', 'o')
    )
    .replace(MISREAD_SLASH_PATTERN, '$1/')
    .replace(MISSED_UNDERSCORE_PATTERN, '$1_')
    .replace(SPACED_EQUALS_PATTERN, '$1');
}
