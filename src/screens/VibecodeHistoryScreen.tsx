import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { formatRelativeDate } from '../common';
import { VersionSheet } from '../components/vibecode/VersionSheet';
import { vibeVersions } from '../database/schema/vibecode';
import { ListRow, Screen, StackHeader } from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { useActionRunner, useLiveQuery, useRuntime } from '../state';
import { listVersions, VIBECODE_ERROR_TEXTS, type VibeVersion } from '../vibecode';

export function VibecodeHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'VibecodeHistory'>): ReactElement {
  const { projectId } = route.params;
  const { vibecode } = useRuntime();
  const runAction = useActionRunner(VIBECODE_ERROR_TEXTS);
  const [openNumber, setOpenNumber] = useState<number | null>(null);
  const { data: versions = [] } = useLiveQuery(
    ['vibeVersions', projectId],
    [vibeVersions],
    database => listVersions(database, projectId)
  );

  function restoreVersion(version: VibeVersion): void {
    runAction(() => vibecode.restoreVersion(version).then(navigation.goBack));
  }

  return (
    <Screen header={<StackHeader title="Versions" />}>
      <FlashList
        data={versions}
        keyExtractor={version => version.id}
        renderItem={({ item, index }) => (
          <ListRow
            icon="source-commit"
            tone={index === 0 ? 'accent' : 'textSecondary'}
            title={item.prompt.split('\n')[0]}
            subtitle={`Version ${item.number} · ${formatRelativeDate(item.createdAt)}`}
            badge={index === 0 ? { label: 'Current' } : undefined}
            onPress={() => setOpenNumber(item.number)}
          />
        )}
      />
      {openNumber !== null && (
        <VersionSheet
          projectId={projectId}
          number={openNumber}
          isCurrent={openNumber === versions[0]?.number}
          onRestore={restoreVersion}
          onClose={() => setOpenNumber(null)}
        />
      )}
    </Screen>
  );
}
