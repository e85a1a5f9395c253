import type { ReactElement } from 'react';
import { ListRow, Toggle } from '../../design';
import type { McpServer } from '../../mcp';
import { useActionRunner, useRuntime } from '../../state';
import { ServerSummary } from './ServerSummary';

export function ServerRow({
  server,
  onPress,
}: {
  server: McpServer;
  onPress?(): void;
}): ReactElement {
  const { mcp } = useRuntime();
  const runAction = useActionRunner();
  return (
    <ListRow
      title={server.name}
      subtitle={server.url}
      subtitleLineCount={onPress ? 1 : undefined}
      control={
        <Toggle
          label={`Enable ${server.name}`}
          value={server.enabled}
          onChange={enabled => runAction(() => mcp.setServerEnabled(server.id, enabled))}
        />
      }
      onPress={onPress}
    >
      <ServerSummary server={server} />
    </ListRow>
  );
}
