import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '../../common';
import { mcpServers } from '../../database/schema/agent';
import { ListRow } from '../../design';
import { useIsPremium, useLiveQuery } from '../../state';

interface McpServersRowProps {
  /** Lets a sheet close before the screen opens. */
  wrapNavigation?(openScreen: () => void): void;
}

export function McpServersRow({
  wrapNavigation = openScreen => openScreen(),
}: McpServersRowProps): ReactElement {
  const navigation = useNavigation();
  const { data: serverCount } = useLiveQuery(['mcpServerCount'], [mcpServers], async database =>
    database.$count(mcpServers)
  );
  // Stored servers stay reachable without Premium, so that their headers can be removed.
  const isLocked = !useIsPremium() && !serverCount;
  return (
    <ListRow
      icon="server-network-outline"
      tone="premium"
      title="MCP Servers"
      subtitle={serverCount ? formatCount(serverCount, 'server') : 'More tools for the agent'}
      badge={isLocked ? { label: 'Premium', tone: 'premium', icon: 'lock' } : undefined}
      onPress={() => wrapNavigation(() => navigation.navigate(isLocked ? 'Premium' : 'McpServers'))}
    />
  );
}
