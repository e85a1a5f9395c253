import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PermissionCard } from '../components/app/PermissionCard';
import { IndexProgress } from '../components/mediaSearch/IndexProgress';
import { PhotoIntroduction } from '../components/mediaSearch/Introductions';
import { LibraryOverview } from '../components/mediaSearch/LibraryOverview';
import { PhotoResults } from '../components/mediaSearch/PhotoResults';
import { QueryResults } from '../components/mediaSearch/QueryResults';
import { VideoFinderLink } from '../components/mediaSearch/VideoFinderLink';
import { ModelRequiredCard } from '../components/models/ModelRequiredCard';
import { photoIndexes, photos } from '../database/schema/mediaSearch';
import {
  Button,
  LoadingState,
  Pinned,
  Screen,
  ScrollContent,
  SearchField,
  spacing,
  StackHeader,
} from '../design';
import { countPhotos, findPhotoIndex, MAX_QUERY_LENGTH } from '../mediaSearch';
import type { RootScreenProps } from '../navigation/routes';
import { useActionRunner, useLiveQuery, useRuntime, useTaskModel } from '../state';

export function MediaSearchScreen({ navigation }: RootScreenProps<'MediaSearch'>): ReactElement {
  const { photoIndexer } = useRuntime().mediaSearch;
  const runAction = useActionRunner();
  const model = useTaskModel('photo_search');
  const access = useStore(photoIndexer.store, state => state.access);
  const { data: index } = useLiveQuery(['photoIndex'], [photoIndexes], findPhotoIndex);
  useEffect(() => {
    void photoIndexer.refreshIndex();
  }, [photoIndexer]);

  const requestAccess = (): void => runAction(photoIndexer.enableIndexing);

  function renderContent(): ReactElement {
    if (model === undefined || index === undefined) return <LoadingState />;
    if (!model)
      return (
        <ScrollContent>
          <ModelRequiredCard task="photo_search" title="Get a photo search model" />
        </ScrollContent>
      );
    if (!index)
      return <PhotoIntroduction onFindInVideo={() => navigation.navigate('VideoMoments')} />;
    if (access === 'denied' || access === 'undetermined') {
      return (
        <ScrollContent>
          <PermissionCard permission="photos">
            {access === 'undetermined' && (
              <Button variant="secondary" label="Ask again" onPress={requestAccess} />
            )}
          </PermissionCard>
          <VideoFinderLink />
        </ScrollContent>
      );
    }
    return access ? <PhotoSearch modelId={model.id} isPaused={index.isPaused} /> : <LoadingState />;
  }

  return (
    <Screen
      header={<StackHeader title="Media Search" />}
      footer={
        model && index === null && <Button label="Allow Photos access" onPress={requestAccess} />
      }
    >
      {renderContent()}
    </Screen>
  );
}

function PhotoSearch({ modelId, isPaused }: { modelId: string; isPaused: boolean }): ReactElement {
  const [text, setText] = useState('');
  const { data: counts } = useLiveQuery(['photoCounts'], [photos], countPhotos);
  if (!counts) return <LoadingState />;
  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label="Describe a photo"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
        <Pinned>
          <IndexProgress counts={counts} isPaused={isPaused} />
        </Pinned>
      </View>
      {text.trim() === '' ? (
        <LibraryOverview counts={counts} onSelectExample={setText} />
      ) : (
        <QueryResults
          text={text.trim()}
          modelId={modelId}
          renderResults={query => (
            <PhotoResults key={query.text} query={query} isIndexComplete={counts.pending === 0} />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
