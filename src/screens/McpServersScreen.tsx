import type { ReactElement } from 'react';
import { OfflineNotice } from '../components/app/OfflineNotice';
import { ServerRow } from '../components/mcp/ServerRow';
import { mcpServers } from '../database/schema/agent';
import {
  Button,
  EmptyState,
  ListGroup,
  LoadingState,
  Screen,
  ScrollContent,
  StackHeader,
} from '../design';
import { listServers } from '../mcp';
import type { RootScreenProps } from '../navigation/routes';
import { useLiveQuery, usePremiumGate } from '../state';

export function McpServersScreen({ navigation }: RootScreenProps<'McpServers'>): ReactElement {
  const { data: servers } = useLiveQuery(['mcpServers'], [mcpServers], listServers);
  const runWithPremium = usePremiumGate();
  return (
    <Screen
      header={<StackHeader title="MCP Servers" />}
      footer={
        <>
          <OfflineNotice />
          <Button
            label="Add server"
            icon="plus"
            onPress={() => runWithPremium(() => navigation.navigate('McpServerForm'))}
          />
        </>
      }
    >
      {!servers && <LoadingState />}
      {servers?.length === 0 && (
        <EmptyState
          icon="server-network-outline"
          tone="premium"
          title="No servers yet"
          message="Give the agent more tools from an MCP server, online or on your own network. It still asks before every step."
        />
      )}
      {!!servers?.length && (
        <ScrollContent>
          <ListGroup>
            {servers.map(server => (
              <ServerRow
                key={server.id}
                server={server}
                onPress={() => navigation.navigate('McpServer', { serverId: server.id })}
              />
            ))}
          </ListGroup>
        </ScrollContent>
      )}
    </Screen>
  );
}
