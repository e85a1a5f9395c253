import { z } from 'zod';
import { parseHttpUrl } from '../network';

const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]+$/;
const HEADER_VALUE_PATTERN = /^[ -~]+$/;

function hasNoCredentials(text: string): boolean {
  const url = parseHttpUrl(text);
  return !url?.username && !url?.password;
}

const headerSchema = z.object({
  name: z.string().trim().regex(HEADER_NAME_PATTERN, 'Enter a name without spaces or colons.'),
  value: z
    .string()
    .trim()
    .regex(HEADER_VALUE_PATTERN, 'Enter a value in plain letters, digits and symbols.'),
});

/** The rules of the form and of the service. Messages are shown beside their fields. */
export const serverFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.').max(40, 'Use at most 40 characters.'),
  url: z
    .string()
    .trim()
    .refine(
      text => parseHttpUrl(text) !== null,
      'Enter a URL that starts with https:// or http://.'
    )
    .refine(hasNoCredentials, 'Put the user name and password in a header instead.'),
  transport: z.enum(['http', 'sse']),
  headers: z.array(headerSchema),
});

export type ServerForm = z.infer<typeof serverFormSchema>;
export type ServerHeader = ServerForm['headers'][number];
