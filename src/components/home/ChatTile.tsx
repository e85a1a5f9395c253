import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  createThemedStyles,
  Icon,
  radius,
  spacing,
  Text,
  Touchable,
} from '../../design';

interface ChatTileProps {
  isModelMissing: boolean;
  onOpenChat(): void;
  onGetModel(): void;
}

export function ChatTile({ isModelMissing, onOpenChat, onGetModel }: ChatTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="title">
          Chat
        </Text>
        <Text variant="small" color="textMuted">
          Private answers, with or without a signal.
        </Text>
      </View>
      {isModelMissing ? (
        <Button label="Get model" icon="tray-arrow-down" onPress={onGetModel} />
      ) : (
        <Touchable aria-label="Ask anything" onPress={onOpenChat} style={styles.prompt}>
          <Text color="textMuted" maxFontSizeMultiplier={1.5} style={styles.promptText}>
            Ask anything
          </Text>
          <View style={styles.arrow}>
            <Icon name="arrow-up" color="onAccent" />
          </View>
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: { borderRadius: radius.composer },
    prompt: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: 5,
      paddingStart: spacing.lg,
      borderRadius: radius.full,
      backgroundColor: colors.surfaceRaised,
    },
    promptText: { flex: 1 },
    arrow: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
  })
);
