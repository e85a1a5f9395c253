import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { messages } from '../../database/schema/chat';
import { memoryChunks, replyChunks } from '../../database/schema/memory';
import { Badge, IconButton, MIN_TOUCH_SIZE, Touchable, useIsNarrow } from '../../design';
import { listRecalledChunks } from '../../memory';
import { useLiveQuery } from '../../state';
import { MemorySheet } from './MemorySheet';

export function MemoryIndicator({ replyId }: { replyId: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: chunks = [] } = useLiveQuery(
    ['recalledChunks', replyId],
    [replyChunks, memoryChunks, messages],
    database => listRecalledChunks(database, replyId)
  );
  // On a narrow screen the badge shows only its count, which leaves room for the title.
  const isNarrow = useIsNarrow();
  const label = `${chunks.length} recalled`;
  return (
    <>
      {chunks.length === 0 ? (
        <IconButton
          icon="brain"
          iconSize={20}
          color="textMuted"
          label="Memory"
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <Touchable
          aria-label={`Memory, ${label}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.target}
        >
          <Badge icon="brain" label={isNarrow ? `${chunks.length}` : label} />
        </Touchable>
      )}
      {isSheetOpen && <MemorySheet chunks={chunks} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
