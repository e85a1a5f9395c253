import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, EmptyState, Notice, SearchField, spacing } from '../../../design';
import { MAX_QUERY_LENGTH, type HubRepository } from '../../../hub';
import type { HubOffer, ModelTask } from '../../../models';
import { useIsOnline, useRuntime } from '../../../state';
import { useDownloadStarter } from '../useDownloadStarter';
import { HubRepositorySheet } from './HubRepositorySheet';
import { HubResults } from './HubResults';

const CHAT_EXAMPLES = ['GGUF', 'Qwen3', 'Coder'];

export function HubBrowser({
  task,
  onDownloadStarted,
}: {
  task?: ModelTask;
  onDownloadStarted(): void;
}): ReactElement {
  const { modelDownloads } = useRuntime();
  const isOnline = useIsOnline();
  const { isStarting, beginDownload } = useDownloadStarter();
  const [text, setText] = useState('');
  // Text goes to the hub only once it is submitted.
  const [query, setQuery] = useState('');
  const [repository, setRepository] = useState<HubRepository | null>(null);
  const examples = !task || task === 'chat' ? CHAT_EXAMPLES : [];

  function submitQuery(newText: string): void {
    setText(newText);
    setQuery(newText.trim());
  }

  function downloadOffer(offer: HubOffer): void {
    beginDownload(offer.sizeBytes, options =>
      modelDownloads.startDownload(offer, options).then(onDownloadStarted)
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search the hub"
          value={text}
          editable={isOnline}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={newText => (newText ? setText(newText) : submitQuery(''))}
          onSubmitEditing={() => submitQuery(text)}
        />
        {isStarting && <Notice tone="accent" icon="download" text="Starting the download…" />}
      </View>
      {!isOnline && (
        <EmptyState
          icon="wifi-off"
          tone="warning"
          title="Needs internet"
          message="Connect to search the hub. The models on this phone keep working."
        />
      )}
      {isOnline && query !== '' && <HubResults query={query} onSelect={setRepository} />}
      {isOnline && query === '' && (
        <EmptyState
          icon="cloud-search-outline"
          title="Find more models"
          message="Search ModelScope, a public model hub. What you search for is sent to it, and your chats never are."
        >
          <ChipRow style={styles.examples}>
            {examples.map(example => (
              <Chip key={example} label={example} onPress={() => submitQuery(example)} />
            ))}
          </ChipRow>
        </EmptyState>
      )}
      {repository && (
        <HubRepositorySheet
          repository={repository}
          task={task}
          onDownload={downloadOffer}
          onClose={() => setRepository(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  examples: { justifyContent: 'center' },
});
