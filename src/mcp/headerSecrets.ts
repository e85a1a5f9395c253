import { parseJson } from '../common';
import type { SecretStore } from '../native';
import { serverFormSchema, type ServerHeader } from './serverForm';

function getSecretName(serverId: string): string {
  return `mcp-headers-${serverId}`;
}

export async function loadHeaders(
  secretStore: SecretStore,
  serverId: string
): Promise<ServerHeader[]> {
  return (
    parseJson(
      await secretStore.getSecret(getSecretName(serverId)),
      serverFormSchema.shape.headers
    ) ?? []
  );
}

export function deleteHeaders(secretStore: SecretStore, serverId: string): Promise<void> {
  return secretStore.deleteSecret(getSecretName(serverId));
}

export function saveHeaders(
  secretStore: SecretStore,
  serverId: string,
  headers: ServerHeader[]
): Promise<void> {
  return headers.length === 0
    ? deleteHeaders(secretStore, serverId)
    : secretStore.setSecret(getSecretName(serverId), JSON.stringify(headers));
}
