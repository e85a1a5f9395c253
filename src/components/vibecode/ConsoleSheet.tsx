import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ListGroup, Sheet, spacing, Text } from '../../design';
import type { ConsoleEntry } from './usePreviewSession';

interface ConsoleSheetProps {
  entries: ConsoleEntry[];
  onFixError(text: string): void;
  onClose(): void;
}

export function ConsoleSheet({ entries, onFixError, onClose }: ConsoleSheetProps): ReactElement {
  return (
    <Sheet title="Console" onClose={onClose}>
      {closeSheet =>
        entries.length === 0 ? (
          <Text color="textSecondary" style={styles.empty}>
            No errors or messages so far.
          </Text>
        ) : (
          <ListGroup>
            {entries.map(({ level, text }, index) => (
              <View key={index} style={styles.entry}>
                <Text
                  variant="code"
                  color={level === 'error' ? 'danger' : 'textSecondary'}
                  style={styles.text}
                >
                  {text}
                </Text>
                {level === 'error' && (
                  <Button
                    isCompact
                    variant="link"
                    label="Fix this"
                    onPress={() => closeSheet(() => onFixError(text))}
                  />
                )}
              </View>
            ))}
          </ListGroup>
        )
      }
    </Sheet>
  );
}

const styles = StyleSheet.create({
  empty: { marginHorizontal: spacing.xs, marginBottom: spacing.lg },
  entry: { alignItems: 'flex-end' },
  text: { alignSelf: 'stretch', padding: spacing.md },
});
