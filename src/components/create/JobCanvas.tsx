import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Creation } from '../../creations';
import { createThemedStyles, Icon, ListGroup, ListRow, radius, spacing } from '../../design';
import { useServices } from '../../state';
import { CreationMedia } from '../gallery/CreationMedia';
import { CREATION_TYPES } from '../gallery/describeCreation';
import { SoundArtwork } from '../gallery/SoundArtwork';
import { JobStatus } from './JobStatus';
import { MediaFrame } from './MediaFrame';
import { useJobProgress } from './useJobProgress';

/** The job that a tab features: its preview while it runs, then its result. */
export function JobCanvas({ creation }: { creation: Creation }): ReactElement {
  const navigation = useNavigation();
  const isDone = creation.status === 'done';
  return (
    <>
      <MediaFrame creation={creation} canGrow={!isDone}>
        {isDone ? <CreationMedia creation={creation} /> : <JobPreview job={creation} />}
      </MediaFrame>
      {isDone && (
        <ListGroup>
          <ListRow
            icon="check"
            tone="success"
            title="Saved to Gallery"
            subtitle="Open to share or save it"
            onPress={() => navigation.navigate('Creation', { creationId: creation.id })}
          />
        </ListGroup>
      )}
    </>
  );
}

function JobPreview({ job }: { job: Creation }): ReactElement {
  const styles = useStyles();
  const { getFileUri } = useServices();
  const progress = useJobProgress(job);
  const picturePath = progress?.previewPath ?? job.sourcePath;
  return (
    <>
      {picturePath && (
        <Image
          source={{ uri: getFileUri(picturePath) }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {job.type === 'music' ? (
        <SoundArtwork creationId={job.id} fraction={progress?.fraction ?? 0} />
      ) : (
        <View style={styles.placeholder}>
          {!picturePath && (
            <Icon name={CREATION_TYPES[job.type].icon} size={48} color="textMuted" />
          )}
        </View>
      )}
      <View style={styles.status}>
        <JobStatus job={job} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    status: { margin: spacing.sm, borderRadius: radius.card, backgroundColor: colors.surface },
  })
);
