import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../common';
import { Badge, spacing, Text, type BadgeProps } from '../../design';
import type { McpServer } from '../../mcp';
import { useIsOnline, useIsPremium } from '../../state';
import { useIsTesting } from './useIsTesting';

const TRANSPORT_LABELS: Record<McpServer['transport'], string> = {
  http: 'HTTP',
  sse: 'SSE',
};

const BADGE_BY_STATUS: Record<McpServer['status'], BadgeProps> = {
  unknown: { label: 'Not tested', tone: 'textSecondary', icon: 'help-circle-outline' },
  ok: { label: 'Connected', tone: 'success', icon: 'check' },
  unreachable: { label: 'Unreachable', tone: 'danger', icon: 'alert-circle-outline' },
};

function useStatusBadge({ id, enabled, status }: McpServer): BadgeProps {
  const isTesting = useIsTesting(id);
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  if (isTesting) return { label: 'Testing…', tone: 'accent', icon: 'sync' };
  if (!enabled) return { label: 'Off', tone: 'textSecondary', icon: 'power' };
  if (!isPremium) return { label: 'Premium', tone: 'premium', icon: 'lock' };
  if (!isOnline) return { label: 'Needs internet', tone: 'warning', icon: 'wifi-off' };
  return BADGE_BY_STATUS[status];
}

function describeTools({ tools, status }: McpServer): string {
  if (status !== 'ok') return 'No tools offered';
  return `${tools.filter(tool => tool.isEnabled).length} of ${formatCount(tools.length, 'tool')}`;
}

/** The status, the transport and the tool count. */
export function ServerSummary({ server }: { server: McpServer }): ReactElement {
  return (
    <View style={styles.summary}>
      <Badge {...useStatusBadge(server)} />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {TRANSPORT_LABELS[server.transport]} · {describeTools(server)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.sm,
  },
  text: { flexShrink: 1 },
});
