import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { getErrorCodeText } from '../common';
import { VideoIntroduction } from '../components/mediaSearch/Introductions';
import { VideoSearch } from '../components/mediaSearch/VideoSearch';
import { Button, EmptyState, IconButton, Screen, StackHeader } from '../design';
import { MEDIA_SEARCH_ERROR_TEXTS } from '../mediaSearch';
import { useActionRunner, useRuntime } from '../state';

export function VideoMomentsScreen(): ReactElement {
  const {
    mediaSearch: { momentFinder },
    services: { videoPicker },
  } = useRuntime();
  const navigation = useNavigation();
  const { openVideo, isWorking, errorCode } = useStore(momentFinder.store);
  const runAction = useActionRunner(MEDIA_SEARCH_ERROR_TEXTS);
  // iOS copies the video before its picker answers, which can take a while.
  const [isPicking, setIsPicking] = useState(false);
  useEffect(() => () => runAction(momentFinder.closeVideo), [momentFinder, runAction]);

  function chooseVideo(): void {
    runAction(async () => {
      setIsPicking(true);
      const file = await videoPicker.pickVideo().finally(() => setIsPicking(false));
      if (!file) return;
      await (navigation.isFocused()
        ? momentFinder.sampleVideo(file)
        : videoPicker.releaseVideo(file.uri));
    });
  }

  if (openVideo) {
    const header = (
      <StackHeader title={openVideo.file.name}>
        <IconButton
          icon="movie-open-plus-outline"
          variant="secondary"
          label="Choose another video"
          disabled={isPicking}
          onPress={chooseVideo}
        />
      </StackHeader>
    );
    return (
      <Screen header={header}>
        <VideoSearch key={openVideo.videoId} {...openVideo} />
      </Screen>
    );
  }
  return (
    <Screen
      header={<StackHeader title="Video Moment Finder" />}
      footer={
        <Button
          icon="movie-open-outline"
          label="Choose video"
          isLoading={isPicking || isWorking}
          onPress={chooseVideo}
        />
      }
    >
      {errorCode ? (
        <EmptyState
          icon="movie-off-outline"
          tone="danger"
          title="Couldn’t open this video"
          message={getErrorCodeText(errorCode, MEDIA_SEARCH_ERROR_TEXTS)}
        />
      ) : (
        <VideoIntroduction />
      )}
    </Screen>
  );
}
