import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBytes, getErrorCode } from '../../common';
import {
  Badge,
  IconButton,
  ListRow,
  MIN_TOUCH_SIZE,
  Spinner,
  Text,
  useIsNarrow,
} from '../../design';
import {
  createCatalogRequest,
  findRequestedModel,
  isSuitedToDevice,
  isUnfinishedDownload,
  type CatalogEntry,
} from '../../models';
import { useIsOnline, useRuntime } from '../../state';
import { getTaskIcon } from './describeModel';
import { DownloadRow } from './DownloadRow';
import { FitWarning } from './FitWarning';
import { HubAccessSheet } from './hub/HubAccessSheet';
import { IncompatibleModelRow } from './ModelRow';
import { useAllModels } from './useAllModels';
import { useDownloadStarter } from './useDownloadStarter';

export function CatalogRow({
  entry,
  isBestFit,
}: {
  entry: CatalogEntry;
  isBestFit: boolean;
}): ReactElement {
  const { modelDownloads, totalMemoryBytes } = useRuntime();
  const isNarrow = useIsNarrow();
  const isOnline = useIsOnline();
  const { isStarting, beginDownload } = useDownloadStarter();
  const [isAskingForToken, setIsAskingForToken] = useState(false);
  const model = findRequestedModel(useAllModels() ?? [], entry);
  if (model && isUnfinishedDownload(model)) return <DownloadRow model={model} />;
  if (model?.status === 'incompatible') return <IncompatibleModelRow model={model} />;

  function downloadEntry(isGated: boolean): void {
    beginDownload(entry.sizeBytes, options =>
      modelDownloads
        .startDownload({ ...createCatalogRequest(entry), isGated }, options)
        .catch(error => {
          if (getErrorCode(error) !== 'access_denied') throw error;
          setIsAskingForToken(true);
        })
    );
  }

  const isSuited = isSuitedToDevice(entry, totalMemoryBytes);
  const badge = model && <Badge label="Ready" tone="success" icon="check" />;
  const control = isStarting ? (
    <View style={styles.spinner}>
      <Spinner label={`Starting ${entry.name}`} />
    </View>
  ) : (
    <IconButton
      icon="arrow-down"
      variant={isBestFit && isSuited ? 'primary' : 'secondary'}
      label={`Download ${entry.name}`}
      disabled={!isOnline}
      onPress={() => downloadEntry(false)}
    />
  );
  return (
    <>
      <ListRow
        icon={getTaskIcon(entry.task)}
        title={entry.name}
        subtitle={`${formatBytes(entry.sizeBytes)} · ${entry.summary}`}
        accessory={!isNarrow && badge}
        control={model ? undefined : control}
      >
        {isNarrow && badge && <View style={styles.badge}>{badge}</View>}
        {!isSuited && <FitWarning />}
        {isSuited && isBestFit && (
          <Text variant="small" font="medium" color="accent">
            Best for this phone
          </Text>
        )}
      </ListRow>
      {isAskingForToken && (
        <HubAccessSheet
          repoId={entry.repoId}
          onSaved={() => downloadEntry(true)}
          onClose={() => setIsAskingForToken(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start' },
  spinner: { width: MIN_TOUCH_SIZE },
});
