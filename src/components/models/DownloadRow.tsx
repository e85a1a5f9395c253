import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getErrorCodeText } from '../../common';
import { IconButton, ListRow, ProgressBar, spacing, Text } from '../../design';
import { DOWNLOAD_ERROR_TEXTS, type Model } from '../../models';
import { useActionRunner, useIsOnline, useRuntime } from '../../state';
import { describeDownloadAmount, describeDownloadSpeed } from './describeDownload';
import { MODEL_KIND_ICONS } from './describeModel';
import { HubAccessSheet } from './hub/HubAccessSheet';
import { useDownloadStarter } from './useDownloadStarter';
import { useModelDeletion } from './useModelDeletion';

export function DownloadRow({ model }: { model: Model }): ReactElement {
  const { modelDownloads } = useRuntime();
  const progress = useStore(modelDownloads.progress, state => state[model.id]);
  const isOnline = useIsOnline();
  const runAction = useActionRunner();
  const { isStarting, beginDownload } = useDownloadStarter();
  const deleteModel = useModelDeletion(model);
  const [isAskingForToken, setIsAskingForToken] = useState(false);

  const isRunning = model.status === 'downloading' && progress !== undefined;
  const isFailed = model.status === 'failed';
  const downloadedBytes = progress?.downloadedBytes ?? model.downloadedBytes;
  const errorCode = model.errorCode === 'offline' && isOnline ? 'interrupted' : model.errorCode;

  function resumeDownload(): void {
    beginDownload(model.sizeBytes - downloadedBytes, options =>
      modelDownloads.resumeDownload(model.id, options)
    );
  }

  const controls = isRunning ? (
    <IconButton
      icon="pause"
      variant="secondary"
      label={`Pause ${model.name}`}
      disabled={progress.isVerifying}
      onPress={() => runAction(() => modelDownloads.pauseDownload(model.id))}
    />
  ) : (
    <>
      <IconButton icon="trash-can-outline" label={`Delete ${model.name}`} onPress={deleteModel} />
      <IconButton
        icon={isFailed ? 'refresh' : 'play'}
        variant="secondary"
        label={`${isFailed ? 'Retry' : 'Resume'} ${model.name}`}
        disabled={!isOnline || isStarting}
        onPress={errorCode === 'access_denied' ? () => setIsAskingForToken(true) : resumeDownload}
      />
    </>
  );

  return (
    <View>
      <ListRow
        icon={MODEL_KIND_ICONS[model.kind]}
        tone={isFailed ? 'danger' : 'accent'}
        title={model.name}
        subtitle={describeDownloadAmount(model, downloadedBytes)}
        control={controls}
      />
      <View style={styles.progress}>
        <ProgressBar
          label={`Download of ${model.name}`}
          fraction={downloadedBytes / model.sizeBytes}
          color={isRunning ? 'accent' : 'textSecondary'}
        />
        {isRunning && (
          <Text variant="small" color="textMuted">
            {describeDownloadSpeed(model, progress)}
          </Text>
        )}
        {errorCode && (
          <Text role="alert" variant="small" color={isFailed ? 'danger' : 'warning'}>
            {getErrorCodeText(errorCode, DOWNLOAD_ERROR_TEXTS)}
          </Text>
        )}
      </View>
      {isAskingForToken && (
        <HubAccessSheet
          repoId={model.repoId}
          onSaved={resumeDownload}
          onClose={() => setIsAskingForToken(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
