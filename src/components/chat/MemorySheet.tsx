import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Hint,
  MessageCard,
  MIN_TOUCH_SIZE,
  Notice,
  Sheet,
  spacing,
  Text,
} from '../../design';
import { setMessageForgotten, type RecalledChunk } from '../../memory';
import { useActionRunner, useRuntime, useTaskModel } from '../../state';

interface MemorySheetProps {
  chunks: RecalledChunk[];
  onClose(): void;
}

export function MemorySheet({ chunks, onClose }: MemorySheetProps): ReactElement {
  const navigation = useNavigation();
  const memoryModel = useTaskModel('memory');
  return (
    <Sheet title="Memory" onClose={onClose}>
      {closeSheet => (
        <>
          {chunks.length === 0 ? (
            <MessageCard
              icon="brain"
              title="Nothing was recalled"
              message="When a chat grows long, Atoll looks up the older messages that matter for each answer. They show here."
            />
          ) : (
            <Hint>
              Recalled from earlier in this chat for the last answer. A message that you forget
              stays in the chat, but isn’t recalled again.
            </Hint>
          )}
          {chunks.map(chunk => (
            <RecalledCard key={chunk.id} chunk={chunk} />
          ))}
          {memoryModel === null && (
            <Notice
              tone="accent"
              icon="cube-outline"
              text="Atoll recalls by keywords. A memory model also recalls by meaning."
              action={{
                label: 'Get model',
                onPress: () =>
                  closeSheet(() => navigation.navigate('GetModel', { task: 'memory' })),
              }}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

function RecalledCard({ chunk }: { chunk: RecalledChunk }): ReactElement {
  const { database } = useRuntime();
  const runAction = useActionRunner();
  const { role, text, sourceMessageId, isForgotten } = chunk;
  const author = role === 'user' ? 'You' : 'Atoll';
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="small" font="semibold" color="textMuted" style={styles.author}>
          {isForgotten ? `${author} · Forgotten` : author}
        </Text>
        <Button
          isCompact
          variant="link"
          label={isForgotten ? 'Undo' : 'Forget'}
          onPress={() =>
            runAction(() => setMessageForgotten(database, sourceMessageId, !isForgotten))
          }
        />
      </View>
      <Text
        selectable
        color={isForgotten ? 'textMuted' : 'textPrimary'}
        style={isForgotten && styles.forgotten}
      >
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: -spacing.md,
  },
  author: { flex: 1 },
  forgotten: { textDecorationLine: 'line-through' },
});
