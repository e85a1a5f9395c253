import { eq } from 'drizzle-orm';
import type { Queryable } from '../database';
import { mcpServers, type McpTool } from '../database/schema/agent';

/** Every tool's schema is in each prompt, and a phone's context holds few. */
const INITIAL_ENABLED_TOOL_COUNT = 5;

export type { McpTool };
export type McpServer = typeof mcpServers.$inferSelect;
export type ListedTool = Omit<McpTool, 'isEnabled'>;

export function listServers(database: Queryable): Promise<McpServer[]> {
  return database.select().from(mcpServers).orderBy(mcpServers.createdAt, mcpServers.id);
}

export async function findServer(database: Queryable, serverId: string): Promise<McpServer | null> {
  return (
    (await database.select().from(mcpServers).where(eq(mcpServers.id, serverId)).get()) ?? null
  );
}

export async function updateServer(
  database: Queryable,
  serverId: string,
  changes: Partial<McpServer>
): Promise<void> {
  await database.update(mcpServers).set(changes).where(eq(mcpServers.id, serverId));
}

function updateTools(
  database: Queryable,
  serverId: string,
  getTools: (tools: McpTool[]) => McpTool[]
): Promise<void> {
  return database.transaction(async transaction => {
    const server = await findServer(transaction, serverId);
    if (server) await updateServer(transaction, serverId, { tools: getTools(server.tools) });
  });
}

export function setToolEnabled(
  database: Queryable,
  serverId: string,
  toolName: string,
  isEnabled: boolean
): Promise<void> {
  return updateTools(database, serverId, tools =>
    tools.map(tool => (tool.name === toolName ? { ...tool, isEnabled } : tool))
  );
}

/** Keeps each known tool's switch. A tool that the server adds later starts disabled. */
export function saveListedTools(
  database: Queryable,
  serverId: string,
  listedTools: ListedTool[]
): Promise<void> {
  return updateTools(database, serverId, knownTools =>
    listedTools.map((tool, index) => ({
      ...tool,
      isEnabled:
        knownTools.length === 0
          ? index < INITIAL_ENABLED_TOOL_COUNT
          : knownTools.some(known => known.name === tool.name && known.isEnabled),
    }))
  );
}
