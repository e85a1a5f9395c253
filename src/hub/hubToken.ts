import type { SecretStore } from '../native';
import { HubError } from './hubErrors';

const SECRET_NAME = 'hubToken';
/** The token goes into two headers, one of them a cookie. */
const TOKEN_PATTERN = /^[\w.~+/=-]{1,2048}$/;

export function getHubToken(secretStore: SecretStore): Promise<string | null> {
  return secretStore.getSecret(SECRET_NAME);
}

export async function saveHubToken(secretStore: SecretStore, text: string): Promise<void> {
  const token = text.trim();
  if (!TOKEN_PATTERN.test(token))
    throw new HubError('invalid_token', `token does not match ${TOKEN_PATTERN}`);
  await secretStore.setSecret(SECRET_NAME, token);
}

export function deleteHubToken(secretStore: SecretStore): Promise<void> {
  return secretStore.deleteSecret(SECRET_NAME);
}
