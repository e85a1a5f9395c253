import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { getErrorCode, getErrorText } from '../../../common';
import { Hint, LoadingState, MessageCard, Notice, Sheet } from '../../../design';
import { HUB_ERROR_TEXTS, type HubRepository } from '../../../hub';
import { listHubOffers, listTaskFormats, type HubOffer, type ModelTask } from '../../../models';
import { useRuntime } from '../../../state';
import { HubAccessForm } from './HubAccessForm';
import { HubOfferList } from './HubOfferList';

interface HubRepositorySheetProps {
  repository: HubRepository;
  task?: ModelTask;
  onDownload(offer: HubOffer): void;
  onClose(): void;
}

export function HubRepositorySheet({
  repository,
  task,
  onDownload,
  onClose,
}: HubRepositorySheetProps): ReactElement {
  const { hub, modelLibrary, totalMemoryBytes } = useRuntime();
  const [saveCount, setSaveCount] = useState(0);
  // A repository can refuse access without being flagged in the search results.
  const isGated = repository.isGated || saveCount > 0;
  const formats = task ? listTaskFormats(modelLibrary.formats, task) : modelLibrary.formats;
  const {
    data: offers,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['hubOffers', repository.id, task, saveCount],
    async queryFn({ signal }) {
      const files = await hub.listFiles({ repoId: repository.id, isGated }, signal);
      return listHubOffers(formats, { ...repository, isGated }, files, totalMemoryBytes);
    },
    staleTime: Infinity,
  });

  function renderContent(downloadOffer: (offer: HubOffer) => void): ReactElement {
    if (isFetching) return <LoadingState />;
    if (getErrorCode(error) === 'access_denied') {
      return (
        <>
          {saveCount > 0 && (
            <Notice text="The hub still refuses. Check the token, and that the terms are accepted." />
          )}
          <HubAccessForm repoId={repository.id} onSaved={() => setSaveCount(saveCount + 1)} />
        </>
      );
    }
    if (!offers)
      return (
        <Notice
          text={getErrorText(error, HUB_ERROR_TEXTS)}
          action={{ label: 'Try again', onPress: refetch }}
        />
      );
    if (offers.length > 0) return <HubOfferList offers={offers} onDownload={downloadOffer} />;
    const hint = task
      ? formats.map(format => format.filesHint).join('\n\n')
      : 'For chat, look for a version with GGUF in its name.';
    return (
      <MessageCard
        icon="file-question-outline"
        tone="textSecondary"
        title="No files that Atoll can run"
        message={hint}
      />
    );
  }

  return (
    <Sheet title={repository.name} onClose={onClose}>
      {closeSheet => (
        <>
          <Hint>
            {repository.id} · License: {repository.license ?? 'not stated'}
          </Hint>
          {renderContent(offer => closeSheet(() => onDownload(offer)))}
        </>
      )}
    </Sheet>
  );
}
