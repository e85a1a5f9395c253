import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorCodeText } from '../../common';
import { CREATION_ERROR_TEXTS, type Creation, type JobProgress } from '../../creations';
import { Button, IconButton, ProgressBar, spacing, Text, useFontScale } from '../../design';
import { useActionRunner, useRuntime } from '../../state';
import { TimeLeft } from '../app/TimeLeft';
import { getCreationTitle } from '../gallery/describeCreation';
import { useJobProgress } from './useJobProgress';
import { isJobActive } from './useJobs';

const MIN_TEXT_WIDTH = 144;

const STAGE_LABELS: Record<JobProgress['stage'], string> = {
  loading: 'Loading the model',
  sampling: 'Step',
  decoding: 'Adding detail',
  upscaling: 'Upscaling',
  depth: 'Finding depth',
  rendering: 'Frame',
  saving: 'Saving',
};

function RunningStatus({ job }: { job: Creation }): ReactElement {
  const progress = useJobProgress(job);
  const label = STAGE_LABELS[progress?.stage ?? 'loading'];
  return (
    <>
      <View style={styles.stage}>
        <Text variant="small" font="medium">
          {progress?.step ? `${label} ${progress.step.number} of ${progress.step.count}` : label}
        </Text>
        {progress?.estimatedEndAt ? (
          <Text variant="small" color="textMuted">
            <TimeLeft estimatedEndAt={progress.estimatedEndAt} />
          </Text>
        ) : null}
      </View>
      <ProgressBar label="Progress" fraction={progress?.fraction ?? 0} />
    </>
  );
}

function getStatusText({ status, errorCode }: Creation): string {
  if (status === 'queued') return 'Waiting in the queue';
  return status === 'canceled' && errorCode === null
    ? 'Canceled'
    : getErrorCodeText(errorCode, CREATION_ERROR_TEXTS);
}

/** The state of a job that has no result yet, with Cancel or Retry. */
export function JobStatus({
  job,
  showsTitle,
}: {
  job: Creation;
  showsTitle?: boolean;
}): ReactElement {
  const { creations } = useRuntime();
  const runAction = useActionRunner(CREATION_ERROR_TEXTS);
  const { id, status } = job;
  return (
    <View style={styles.row}>
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * useFontScale() }]}>
        {showsTitle && (
          <Text variant="label" numberOfLines={2}>
            {getCreationTitle(job)}
          </Text>
        )}
        {status === 'running' ? (
          <RunningStatus job={job} />
        ) : (
          <Text
            variant="small"
            color={status === 'failed' ? 'danger' : 'textSecondary'}
            aria-live="polite"
          >
            {getStatusText(job)}
          </Text>
        )}
      </View>
      {isJobActive(job) ? (
        <Button
          isCompact
          variant="link"
          label="Cancel"
          onPress={() => runAction(() => creations.cancelJob(id))}
        />
      ) : (
        <View style={styles.buttons}>
          <Button
            isCompact
            variant="link"
            label="Retry"
            onPress={() => runAction(() => creations.retryJob(id))}
          />
          <IconButton
            icon="close"
            iconSize={20}
            label="Dismiss"
            onPress={() => runAction(() => creations.deleteCreation(id))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,

    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingEnd: spacing.sm,
  },
  stage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  buttons: { flexDirection: 'row', alignItems: 'center' },
});
