import { AppError, type ErrorTexts } from '../common';

export type HubErrorCode =
  'access_denied' | 'not_on_hub' | 'hub_unavailable' | 'invalid_response' | 'invalid_token';

export class HubError extends AppError<HubErrorCode> {}

export const HUB_ERROR_TEXTS: ErrorTexts<
  HubErrorCode | 'offline' | 'connection_failed' | 'timeout'
> = {
  access_denied: "Accept the model's terms on the hub first",
  not_on_hub: 'This model is no longer on the hub.',
  hub_unavailable: 'The hub is busy. Try again in a few minutes.',
  invalid_response:
    'The hub sent an unexpected answer. If this Wi-Fi has a sign-in page, sign in first.',
  invalid_token: 'That doesn’t look like a token. Copy it again from the hub.',
  offline: 'Needs internet',
  connection_failed: 'The hub couldn’t be reached. Check your connection.',
  timeout: 'The hub stopped answering. Check your connection.',
};

/** The hub hides a gated repository behind 404. */
export function createStatusError(status: number, isGated: boolean): HubError {
  const message = `The hub answered with status ${status}`;
  if (status === 401 || status === 403 || (status === 404 && isGated))
    return new HubError('access_denied', message);
  if (status === 404) return new HubError('not_on_hub', message);
  return new HubError(
    status === 429 || status >= 500 ? 'hub_unavailable' : 'invalid_response',
    message
  );
}
