import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { videos } from '../../database/schema/mediaSearch';
import { Hint, LoadingState, ScrollContent, SearchField } from '../../design';
import {
  findVideo,
  getSampleIntervalSec,
  listSampleTimesSec,
  MAX_QUERY_LENGTH,
} from '../../mediaSearch';
import type { PickedFile } from '../../native';
import { useLiveQuery } from '../../state';
import { MediaPlayer } from '../media/MediaPlayer';
import { ExampleQueries } from './ExampleQueries';
import { MomentList } from './MomentList';
import { QueryResults } from './QueryResults';
import { ScanProgress } from './ScanProgress';

const EXAMPLES = ['sunset', 'people laughing', 'a dog running', 'city at night'];

/** The player, the query and the moments of one video. */
export function VideoSearch({
  videoId,
  file,
}: {
  videoId: string;
  file: PickedFile;
}): ReactElement {
  const [text, setText] = useState('');
  const [playRequest, setPlayRequest] = useState<{ startSec: number; requestCount: number } | null>(
    null
  );
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const { data: video } = useLiveQuery(['video', videoId], [videos], database =>
    findVideo(database, videoId)
  );
  if (!video) return <LoadingState />;

  const frameCount = listSampleTimesSec(video.durationSec).length;
  const intervalSec = getSampleIntervalSec(video.durationSec);
  const isSampled = video.sampledCount === frameCount;

  function playMoment(startSec: number): void {
    Keyboard.dismiss();
    setPlayRequest({ startSec, requestCount: (playRequest?.requestCount ?? 0) + 1 });
  }

  return (
    <>
      <View style={isKeyboardVisible ? styles.hidden : styles.player}>
        <MediaPlayer
          key={playRequest?.requestCount}
          uri={file.uri}
          startTimeSec={playRequest?.startSec}
          autoPlay={playRequest !== null}
        />
      </View>
      <ScrollContent>
        <SearchField
          label="Describe a moment"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
        {!isSampled && <ScanProgress video={video} file={file} frameCount={frameCount} />}
        {text.trim() === '' ? (
          <>
            <ExampleQueries examples={EXAMPLES} onSelect={setText} />
            <Hint>
              Atoll looks at one frame every{' '}
              {intervalSec === 1 ? 'second' : `${intervalSec} seconds`}. It doesn’t search the
              sound.
            </Hint>
          </>
        ) : (
          <QueryResults
            text={text.trim()}
            modelId={video.modelId}
            renderResults={query => (
              <MomentList
                key={query.text}
                video={video}
                query={query}
                isSampled={isSampled}
                selectedSec={playRequest?.startSec}
                onPlay={playMoment}
              />
            )}
          />
        )}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  player: { height: '39%' },
  hidden: { display: 'none' },
});
