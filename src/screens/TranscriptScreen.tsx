import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MediaPlayer } from '../components/media/MediaPlayer';
import { SegmentRow } from '../components/transcribe/SegmentRow';
import { TranscriptHeader } from '../components/transcribe/TranscriptHeader';
import { TranscriptHeading } from '../components/transcribe/TranscriptHeading';
import { transcripts, transcriptSegments } from '../database/schema/speech';
import { Button, Card, LoadingState, Screen, StackHeader } from '../design';
import type { RootScreenProps } from '../navigation/routes';
import {
  findTranscript,
  formatTranscriptText,
  listSegments,
  type TranscriptSegment,
} from '../speech';
import { useLiveQuery, useServices } from '../state';

const PLAYER_HEIGHT = 62;

export function TranscriptScreen({
  navigation,
  route,
}: RootScreenProps<'Transcript'>): ReactElement {
  const { transcriptId } = route.params;
  const { getFileUri } = useServices();
  const { data: transcript } = useLiveQuery(['transcript', transcriptId], [transcripts], database =>
    findTranscript(database, transcriptId)
  );
  const { data: segments } = useLiveQuery(
    ['segments', transcriptId],
    [transcriptSegments],
    database => listSegments(database, transcriptId)
  );
  const [playback, setPlayback] = useState({ tapCount: 0, startSec: 0 });
  const [playingId, setPlayingId] = useState<number>();

  if (!transcript || !segments) {
    return (
      <Screen header={<StackHeader title="Transcript" />}>
        <LoadingState />
      </Screen>
    );
  }

  function playSegment({ id, startSec }: TranscriptSegment): void {
    setPlayingId(id);
    setPlayback(({ tapCount }) => ({ tapCount: tapCount + 1, startSec }));
  }

  const footer = (
    <>
      <Card style={styles.player}>
        <MediaPlayer
          key={playback.tapCount}
          uri={getFileUri(transcript.audioPath)}
          startTimeSec={playback.startSec}
          autoPlay={playback.tapCount > 0}
          onProgress={timeSec =>
            setPlayingId(
              segments.find(({ startSec, endSec }) => timeSec > startSec && timeSec < endSec)?.id
            )
          }
        />
      </Card>
      {segments.length > 0 && (
        <Button
          label="Ask about this"
          icon="chat-outline"
          variant="secondary"
          onPress={() =>
            navigation.navigate('Chat', {
              attachment: {
                type: 'text',
                name: transcript.title,
                text: formatTranscriptText(segments),
              },
            })
          }
        />
      )}
    </>
  );
  return (
    <Screen
      header={<TranscriptHeader transcript={transcript} segments={segments} />}
      footer={footer}
    >
      <FlashList
        data={segments}
        extraData={playingId}
        keyExtractor={segment => String(segment.id)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<TranscriptHeading transcript={transcript} />}
        renderItem={({ item }) => (
          <SegmentRow
            segment={item}
            isPlaying={item.id === playingId}
            onPress={() => playSegment(item)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { height: PLAYER_HEIGHT, padding: 0, overflow: 'hidden' },
});
