import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { transcripts, transcriptSegments } from '../../database/schema/speech';
import {
  EmptyState,
  LoadingState,
  MessageCard,
  ScrollContent,
  SearchField,
  spacing,
} from '../../design';
import { searchTranscripts } from '../../speech';
import { useLiveQuery } from '../../state';
import { TranscriptRow } from './TranscriptRow';

const PAGE_SIZE = 40;

/** `notice` is shown above the history, and in place of its empty state. */
export function TranscriptHistory({ notice }: { notice: ReactNode }): ReactElement {
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data } = useLiveQuery(
    ['transcripts', query, limit],
    [transcripts, transcriptSegments],
    async database => {
      const matches = await searchTranscripts(database, query, limit);
      return { matches, isEmpty: query === '' && matches.length === 0 };
    }
  );

  if (!data) return <LoadingState />;
  if (data.isEmpty && notice) return <ScrollContent>{notice}</ScrollContent>;
  if (data.isEmpty) {
    return (
      <EmptyState
        icon="waveform"
        title="Turn speech into text"
        message="Record a meeting or a thought, or import an audio file. It’s transcribed on this phone and never uploaded."
      />
    );
  }
  return (
    <FlashList
      data={data.matches}
      keyExtractor={transcript => transcript.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          {notice}
          <SearchField label="Search transcripts" value={query} onChangeText={setQuery} />
          {data.matches.length === 0 && (
            <MessageCard
              icon="magnify"
              title="No matches"
              message="Try another word from a name or a transcript."
            />
          )}
        </View>
      }
      renderItem={({ item }) => <TranscriptRow key={item.id} transcript={item} />}
      onEndReached={() => setLimit(data.matches.length + PAGE_SIZE)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
