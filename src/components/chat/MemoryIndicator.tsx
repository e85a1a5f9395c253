import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { messages } from '../../database/schema/chat';
import { memoryChunks, replyChunks } from '../../database/schema/memory';
import { Badge, IconButton, MIN_TOUCH_SIZE, Touchable } from '../../design';
import { listRecalledChunks } from '../../memory';
import { useLiveQuery } from '../../state';
import { MemorySheet } from './MemorySheet';

/** On a narrower screen the badge shows only its count, which leaves room for the title. */
const MIN_LABELED_WIDTH = 360;

export function MemoryIndicator({ replyId }: { replyId: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: chunks = [] } = useLiveQuery(
    ['recalledChunks', replyId],
    [replyChunks, memoryChunks, messages],
    database => listRecalledChunks(database, replyId)
  );
  const { width } = useWindowDimensions();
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
          <Badge icon="brain" label={width < MIN_LABELED_WIDTH ? `${chunks.length}` : label} />
        </Touchable>
      )}
      {isSheetOpen && <MemorySheet chunks={chunks} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
