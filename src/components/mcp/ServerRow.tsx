import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, spacing, Toggle } from '../../design';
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
        <View style={styles.toggle}>
          <Toggle
            label={`Enable ${server.name}`}
            value={server.enabled}
            onChange={enabled => runAction(() => mcp.setServerEnabled(server.id, enabled))}
          />
        </View>
      }
      onPress={onPress}
    >
      <ServerSummary server={server} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ toggle: { paddingHorizontal: spacing.sm } });
