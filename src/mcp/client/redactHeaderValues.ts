import type { ServerHeader } from '../serverForm';

/** A shorter word, such as "Bearer" or a version, is no secret and occurs in ordinary text. */
const MIN_SECRET_LENGTH = 10;

/** Results are stored, and a server may quote a key in one, as in "Invalid key …". */
export function redactHeaderValues(text: string, headers: ServerHeader[]): string {
  return headers
    .flatMap(({ value }) => value.split(' '))
    .filter(word => word.length >= MIN_SECRET_LENGTH)
    .reduce((redactedText, secret) => redactedText.replaceAll(secret, '[redacted]'), text);
}
