import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { formatRelativeDate } from '../common';
import { describeCheck } from '../components/scam/describeCheck';
import { scamChecks } from '../database/schema/scam';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  LoadingState,
  Screen,
  StackHeader,
  useDialogs,
} from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { deleteScamCheck, listScamChecks, type ScamCheck } from '../scam';
import { useActionRunner, useLiveQuery, useRuntime } from '../state';

const PAGE_SIZE = 40;

export function ScamHistoryScreen({ navigation }: RootScreenProps<'ScamHistory'>): ReactElement {
  const { database } = useRuntime();
  const { confirmAction } = useDialogs();
  const runAction = useActionRunner();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: checks } = useLiveQuery(['scamChecks', limit], [scamChecks], () =>
    listScamChecks(database, limit)
  );

  async function confirmAndDeleteCheck(checkId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this check?',
      message: 'The message and its result are removed.',
      confirmLabel: 'Delete check',
      isDestructive: true,
    });
    if (isConfirmed) await deleteScamCheck(database, checkId);
  }

  function renderCheck({ item }: { item: ScamCheck }): ReactElement {
    const { icon, tone, title } = describeCheck(item);
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={`${formatRelativeDate(item.createdAt)} · ${item.inputText.slice(0, 200)}`}
        subtitleLineCount={2}
        control={
          <IconButton
            icon="trash-can-outline"
            label="Delete"
            onPress={() => runAction(() => confirmAndDeleteCheck(item.id))}
          />
        }
        onPress={() => navigation.navigate('ScamResult', { checkId: item.id, isNew: false })}
      />
    );
  }

  return (
    <Screen header={<StackHeader title="History" />}>
      {!checks && <LoadingState />}
      {checks?.length === 0 && (
        <EmptyState
          icon="shield-search"
          tone="success"
          title="No checks yet"
          message="Messages that you check are kept here, on this phone."
        >
          <Button label="Check a message" onPress={navigation.goBack} />
        </EmptyState>
      )}
      {!!checks?.length && (
        <FlashList
          data={checks}
          keyExtractor={check => check.id}
          renderItem={renderCheck}
          onEndReached={() => setLimit(checks.length + PAGE_SIZE)}
        />
      )}
    </Screen>
  );
}
