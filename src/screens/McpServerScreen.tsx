import type { ReactElement } from 'react';
import { getErrorCodeText } from '../common';
import { OfflineNotice } from '../components/app/OfflineNotice';
import { ServerRow } from '../components/mcp/ServerRow';
import { ToolSwitches } from '../components/mcp/ToolSwitches';
import { useIsTesting } from '../components/mcp/useIsTesting';
import { mcpServers } from '../database/schema/agent';
import {
  Button,
  IconButton,
  ListGroup,
  LoadingState,
  Notice,
  Screen,
  ScrollContent,
  StackHeader,
  useDialogs,
} from '../design';
import { findServer, MCP_ERROR_TEXTS } from '../mcp';
import type { RootScreenProps } from '../navigation/routes';
import { useActionRunner, useIsOnline, useLiveQuery, usePremiumGate, useRuntime } from '../state';

export function McpServerScreen({ navigation, route }: RootScreenProps<'McpServer'>): ReactElement {
  const { serverId } = route.params;
  const { mcp } = useRuntime();
  const { confirmAction } = useDialogs();
  const runAction = useActionRunner(MCP_ERROR_TEXTS);
  const runWithPremium = usePremiumGate();
  const isOnline = useIsOnline();
  const isTesting = useIsTesting(serverId);
  const { data: server } = useLiveQuery(['mcpServer', serverId], [mcpServers], database =>
    findServer(database, serverId)
  );

  async function removeServer(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove this server?',
      message: 'Its headers are deleted from this phone, and the agent loses its tools.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mcp.removeServer(serverId);
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <StackHeader title="Server">
          <IconButton
            icon="pencil-outline"
            label="Edit server"
            onPress={() => runWithPremium(() => navigation.navigate('McpServerForm', { serverId }))}
          />
          <IconButton
            icon="trash-can-outline"
            label="Remove server"
            onPress={() => runAction(removeServer)}
          />
        </StackHeader>
      }
      footer={
        <>
          <OfflineNotice />
          <Button
            label="Test"
            icon="connection"
            isLoading={isTesting}
            disabled={!isOnline}
            onPress={() => runWithPremium(() => runAction(() => mcp.testServer(serverId)))}
          />
        </>
      }
    >
      {server ? (
        <ScrollContent>
          <ListGroup>
            <ServerRow server={server} />
          </ListGroup>
          {server.status === 'unreachable' && !isTesting && (
            <Notice text={getErrorCodeText(server.errorCode, MCP_ERROR_TEXTS)} />
          )}
          {server.status === 'unknown' && !isTesting && (
            <Notice
              tone="accent"
              icon="information-outline"
              text="Test the server to see its tools."
            />
          )}
          {server.status === 'ok' && <ToolSwitches server={server} />}
        </ScrollContent>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
