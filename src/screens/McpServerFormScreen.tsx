import { useQuery } from '@tanstack/react-query';
import { useCallback, type ReactElement } from 'react';
import { ServerFormView } from '../components/mcp/ServerFormView';
import { LoadingState, Screen, StackHeader } from '../design';
import { findServer, MCP_ERROR_TEXTS, type ServerForm } from '../mcp';
import type { RootScreenProps } from '../navigation/routes';
import type { Runtime } from '../runtime';
import { useActionRunner, useRuntime } from '../state';

const EMPTY_FORM: ServerForm = { name: '', url: '', transport: 'http', headers: [] };

async function loadForm(
  { database, mcp }: Runtime,
  serverId: string | undefined
): Promise<ServerForm> {
  const server = serverId ? await findServer(database, serverId) : null;
  if (!server) return EMPTY_FORM;
  const { name, url, transport } = server;
  return { name, url, transport, headers: await mcp.loadHeaders(server.id) };
}

export function McpServerFormScreen({
  navigation,
  route,
}: RootScreenProps<'McpServerForm'>): ReactElement {
  const serverId = route.params?.serverId;
  const runtime = useRuntime();
  const runAction = useActionRunner(MCP_ERROR_TEXTS);
  // Not cached, because it holds the headers.
  const { data: initialForm } = useQuery({
    queryKey: ['mcpServerForm', serverId],
    queryFn: () => loadForm(runtime, serverId),
    gcTime: 0,
    throwOnError: true,
  });

  const showServer = useCallback(
    (savedId: string) => {
      if (serverId) navigation.goBack();
      else navigation.replace('McpServer', { serverId: savedId });
      if (runtime.services.connectivity.getState().isOnline)
        runAction(() => runtime.mcp.testServer(savedId));
    },
    [navigation, runAction, runtime, serverId]
  );

  return initialForm ? (
    <ServerFormView serverId={serverId} initialForm={initialForm} onSaved={showServer} />
  ) : (
    <Screen header={<StackHeader title={serverId ? 'Edit server' : 'Add server'} />}>
      <LoadingState />
    </Screen>
  );
}
