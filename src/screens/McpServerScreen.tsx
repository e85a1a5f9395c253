import type { ReactElement } from 'react';
import { getErrorCodeText } from '../common';
import { OfflineNotice } from '../components/app/OfflineNotice';
import { ServerRow } from '../components/mcp/ServerRow';
import { useIsTesting } from '../components/mcp/ServerSummary';
import { mcpServers } from '../database/schema/agent';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  LoadingState,
  Notice,
  Screen,
  ScrollContent,
  Section,
  StackHeader,
  Text,
  Toggle,
  useDialogs,
} from '../design';
import { findServer, MCP_ERROR_TEXTS, setToolEnabled, type McpServer } from '../mcp';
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

function ToolSwitches({ server: { id, tools } }: { server: McpServer }): ReactElement {
  const { database } = useRuntime();
  const runAction = useActionRunner();
  if (tools.length === 0)
    return (
      <Notice tone="textSecondary" icon="information-outline" text="This server offers no tools." />
    );
  return (
    <Section title="Tools">
      <Text variant="small" color="textMuted">
        A model on a phone works best with a few. Turn on only those you need.
      </Text>
      <ListGroup>
        {tools.map(({ name, description, isEnabled }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={description}
            subtitleLineCount={3}
            accessory={
              <Toggle
                label={name}
                value={isEnabled}
                onChange={value => runAction(() => setToolEnabled(database, id, name, value))}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
