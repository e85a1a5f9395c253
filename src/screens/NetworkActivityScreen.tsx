import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../common';
import { networkRequests } from '../database/schema/network';
import {
  EmptyState,
  IconButton,
  ListRow,
  LoadingState,
  Screen,
  spacing,
  StackHeader,
  Text,
  useDialogs,
  type IconName,
} from '../design';
import {
  clearNetworkActivity,
  listNetworkActivity,
  type NetworkActivityEntry,
  type NetworkPurpose,
} from '../network';
import { useActionRunner, useLiveQuery, useRuntime } from '../state';

const PURPOSES: Record<NetworkPurpose, { label: string; icon: IconName }> = {
  hub_search: { label: 'Hub search', icon: 'magnify' },
  hub_files: { label: 'Model file list', icon: 'format-list-bulleted' },
  model_download: { label: 'Model download', icon: 'download-outline' },
  web_search: { label: 'Web search', icon: 'web' },
  web_fetch: { label: 'Web page', icon: 'file-document-outline' },
  mcp: { label: 'MCP server', icon: 'connection' },
};

function renderEntry({ item }: { item: NetworkActivityEntry }): ReactElement {
  const { label, icon } = PURPOSES[item.purpose];
  const time = item.startedAt.toLocaleString([], {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return (
    <ListRow icon={icon} title={label} subtitle={item.host} subtitleColor="textSecondary">
      <Text variant="small" color="textMuted">
        {time} · {formatCount(item.requestCount, 'request')}
      </Text>
    </ListRow>
  );
}

export function NetworkActivityScreen(): ReactElement {
  const { database } = useRuntime();
  const { confirmAction } = useDialogs();
  const runAction = useActionRunner();
  const { data: entries } = useLiveQuery(
    ['networkActivity'],
    [networkRequests],
    listNetworkActivity
  );
  const hasEntries = entries !== undefined && entries.length > 0;

  async function confirmAndClearList(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Clear this list?',
      message: 'New requests will still be listed.',
      confirmLabel: 'Clear list',
      isDestructive: true,
    });
    if (isConfirmed) await clearNetworkActivity(database);
  }

  const header = (
    <StackHeader title="Network Activity">
      {hasEntries && (
        <IconButton
          icon="trash-can-outline"
          label="Clear the list"
          onPress={() => runAction(confirmAndClearList)}
        />
      )}
    </StackHeader>
  );
  return (
    <Screen header={header}>
      {!entries && <LoadingState />}
      {entries?.length === 0 && (
        <EmptyState
          icon="shield-check-outline"
          tone="success"
          title="No requests"
          message="Whenever Atoll goes online, you’ll see here where it connected, why and when."
        />
      )}
      {hasEntries && (
        <FlashList
          data={entries}
          renderItem={renderEntry}
          keyExtractor={entry => String(entry.id)}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <Text variant="small" color="textSecondary" style={styles.introduction}>
              Every request that Atoll made, newest first. This list stays on your phone.
            </Text>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
