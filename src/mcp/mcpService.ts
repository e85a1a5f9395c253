import { eq } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createId, getErrorCode } from '../common';
import type { Database } from '../database';
import { mcpServers } from '../database/schema/agent';
import type { AppLifecycle, Connectivity, SecretStore } from '../native';
import { runWithTimeout, type Network } from '../network';
import type { PremiumService } from '../premium';
import { createConnectionPool } from './connectionPool';
import { deleteHeaders, loadHeaders, saveHeaders } from './headerSecrets';
import { serverFormSchema, type ServerForm, type ServerHeader } from './serverForm';
import {
  findServer,
  listServers,
  saveListedTools,
  updateServer,
  type McpServer,
} from './serverQueries';

const TEST_TIMEOUT_MS = 15_000;
/** These errors say nothing about the server's reachability. */
const NEUTRAL_ERROR_CODES = ['aborted', 'disk_full', 'offline', 'server_tool_failed'];

export interface McpService {
  /** Whether a test is running, by server id. */
  runningTests: StoreApi<Record<string, boolean | undefined>>;
  /** Adds a server, or edits the one with `serverId`. Resolves with its id. */
  saveServer(form: ServerForm, serverId?: string): Promise<string>;
  loadHeaders(serverId: string): Promise<ServerHeader[]>;
  /** Lists the server's tools, and stores the status `ok` or `unreachable`. */
  testServer(serverId: string): Promise<void>;
  setServerEnabled(serverId: string, enabled: boolean): Promise<void>;
  removeServer(serverId: string): Promise<void>;
  /** The servers whose tools may be offered now. */
  listUsableServers(): Promise<McpServer[]>;
  callTool(
    server: McpServer,
    toolName: string,
    toolArguments: Record<string, unknown>,
    signal: AbortSignal
  ): Promise<string>;
  stopWork(): Promise<void>;
}

interface McpDependencies {
  appLifecycle: AppLifecycle;
  connectivity: Connectivity;
  database: Database;
  network: Network;
  premium: PremiumService;
  secretStore: SecretStore;
}

export function createMcpService({
  appLifecycle,
  connectivity,
  database,
  network,
  premium,
  secretStore,
}: McpDependencies): McpService {
  const runningTests = createStore<Record<string, boolean | undefined>>(() => ({}));
  const tests = new Map<string, { controller: AbortController; finished: Promise<void> }>();
  const pool = createConnectionPool(network, secretStore);
  const unsubscribe = appLifecycle.subscribe(
    ({ isForeground }) => isForeground || pool.closeIdleConnections()
  );

  async function recordFailure(serverId: string, error: unknown): Promise<void> {
    const errorCode = getErrorCode(error);
    if (NEUTRAL_ERROR_CODES.includes(errorCode)) return;
    await updateServer(database, serverId, {
      status: 'unreachable',
      errorCode: errorCode.startsWith('server_') ? errorCode : 'server_unreachable',
    });
  }

  async function runTest(serverId: string, signal: AbortSignal): Promise<void> {
    const server = await findServer(database, serverId);
    if (!server) return;
    try {
      const tools = await runWithTimeout(TEST_TIMEOUT_MS, signal, testSignal =>
        pool.runWithConnection(server, testSignal, connection => connection.listTools(testSignal))
      );
      await saveListedTools(database, serverId, tools);
      await updateServer(database, serverId, { status: 'ok', errorCode: null });
    } catch (error) {
      if (['disk_full', 'offline'].includes(getErrorCode(error))) throw error;
      await recordFailure(serverId, error);
    }
  }

  async function disconnectServer(serverId: string): Promise<void> {
    const test = tests.get(serverId);
    test?.controller.abort();
    await test?.finished.catch(() => undefined);
    pool.closeConnection(serverId);
  }

  return {
    runningTests,
    loadHeaders: serverId => loadHeaders(secretStore, serverId),
    async saveServer(form, serverId = createId()) {
      premium.assertPremium();
      const { headers, ...fields } = serverFormSchema.parse(form);
      await disconnectServer(serverId);
      // The status is `unknown` before the headers change, so no call pairs them with the old URL.
      await database
        .insert(mcpServers)
        .values({ id: serverId, ...fields })
        .onConflictDoUpdate({
          target: mcpServers.id,
          set: { ...fields, status: 'unknown', errorCode: null },
        });
      await saveHeaders(secretStore, serverId, headers);
      return serverId;
    },
    async testServer(serverId) {
      premium.assertPremium();
      const runningTest = tests.get(serverId);
      if (runningTest) return runningTest.finished;
      const controller = new AbortController();
      const finished = runTest(serverId, controller.signal).finally(() => {
        tests.delete(serverId);
        runningTests.setState({ [serverId]: false });
      });
      tests.set(serverId, { controller, finished });
      runningTests.setState({ [serverId]: true });
      return finished;
    },
    async setServerEnabled(serverId, enabled) {
      await updateServer(database, serverId, { enabled });
      if (!enabled) await disconnectServer(serverId);
    },
    async removeServer(serverId) {
      await disconnectServer(serverId);
      await deleteHeaders(secretStore, serverId);
      await database.delete(mcpServers).where(eq(mcpServers.id, serverId));
    },
    async listUsableServers() {
      if (!premium.store.getState().isPremium || !connectivity.getState().isOnline) return [];
      return (await listServers(database)).filter(
        ({ enabled, status }) => enabled && status === 'ok'
      );
    },
    async callTool(server, toolName, toolArguments, signal) {
      premium.assertPremium();
      try {
        return await pool.runWithConnection(server, signal, connection =>
          connection.callTool(toolName, toolArguments, signal)
        );
      } catch (error) {
        if (!signal.aborted) await recordFailure(server.id, error);
        throw error;
      }
    },
    async stopWork() {
      unsubscribe();
      await Promise.all([...tests.keys()].map(disconnectServer));
      pool.closeAllConnections();
    },
  };
}
