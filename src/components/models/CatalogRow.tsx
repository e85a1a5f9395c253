import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBytes } from '../../common';
import { IconButton, ListRow, MIN_TOUCH_SIZE, Spinner, Text } from '../../design';
import {
  findRequestedModel,
  isSuitedToDevice,
  isUnfinishedDownload,
  type CatalogEntry,
} from '../../models';
import { useIsOnline, useRuntime } from '../../state';
import { getTaskIcon } from './describeModel';
import { DownloadRow } from './DownloadRow';
import { FitWarning } from './FitWarning';
import { IncompatibleModelRow } from './IncompatibleModelRow';
import { useAllModels } from './useAllModels';
import { useCatalogDownload } from './useCatalogDownload';

export function CatalogRow({
  entry,
  isBestFit,
}: {
  entry: CatalogEntry;
  isBestFit: boolean;
}): ReactElement {
  const { totalMemoryBytes } = useRuntime();
  const isOnline = useIsOnline();
  const { isStarting, accessSheet, downloadEntry } = useCatalogDownload(entry);
  const model = findRequestedModel(useAllModels() ?? [], entry);
  if (model && isUnfinishedDownload(model)) return <DownloadRow model={model} />;
  if (model?.status === 'incompatible') return <IncompatibleModelRow model={model} />;

  const isSuited = isSuitedToDevice(entry, totalMemoryBytes);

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
      onPress={downloadEntry}
    />
  );
  return (
    <>
      <ListRow
        icon={getTaskIcon(entry.task)}
        title={entry.name}
        subtitle={`${formatBytes(entry.sizeBytes)} · ${entry.summary}`}
        badge={model && { label: 'Ready', tone: 'success', icon: 'check' }}
        control={model ? undefined : control}
      >
        {!isSuited && <FitWarning />}
        {isSuited && isBestFit && (
          <Text variant="small" font="medium" color="accent">
            Best for this phone
          </Text>
        )}
      </ListRow>
      {accessSheet}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE },
});
