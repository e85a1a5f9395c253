import { assertNotAborted } from '../common';
import type { SecretStore } from '../native';
import type { Network } from '../network';
import type { McpConnection } from './client/openConnection';
import { loadHeaders } from './headerSecrets';
import type { McpServer } from './serverQueries';

/** Keeps one session per server between calls, because many servers hold state in it. */
export interface ConnectionPool {
  runWithConnection<Result>(
    server: McpServer,
    signal: AbortSignal,
    operation: (connection: McpConnection) => Promise<Result>
  ): Promise<Result>;
  closeConnection(serverId: string): void;
  closeIdleConnections(): void;
  closeAllConnections(): void;
}

interface PoolEntry {
  connection: McpConnection;
  operationCount: number;
}

export function createConnectionPool(network: Network, secretStore: SecretStore): ConnectionPool {
  const entries = new Map<string, PoolEntry>();

  function closeConnection(serverId: string): void {
    entries.get(serverId)?.connection.close();
    entries.delete(serverId);
  }

  // A tool call is never retried, so a pooled session is checked before it is used.
  async function getEntry(server: McpServer, signal: AbortSignal): Promise<PoolEntry> {
    const pooledEntry = entries.get(server.id);
    if (pooledEntry && (await pooledEntry.connection.checkIsAlive())) return pooledEntry;
    closeConnection(server.id);

    const { openConnection } = await import('./client/openConnection');
    const headers = await loadHeaders(secretStore, server.id);
    assertNotAborted(signal);
    const connection = await openConnection(network, server, headers, signal);
    const entry = entries.get(server.id) ?? { connection, operationCount: 0 };
    // A concurrent operation may have connected first.
    if (entry.connection !== connection) connection.close();
    entries.set(server.id, entry);
    return entry;
  }

  return {
    closeConnection,
    async runWithConnection(server, signal, operation) {
      const entry = await getEntry(server, signal);
      entry.operationCount++;
      try {
        return await operation(entry.connection);
      } finally {
        entry.operationCount--;
      }
    },
    closeIdleConnections: () =>
      entries.forEach(
        ({ operationCount }, serverId) => operationCount === 0 && closeConnection(serverId)
      ),
    closeAllConnections: () => [...entries.keys()].forEach(closeConnection),
  };
}
