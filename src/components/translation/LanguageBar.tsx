import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, spacing, Text, Touchable } from '../../design';
import type { LanguagePair, LanguageSide } from './useLanguagePair';

interface LanguageBarProps {
  pair: LanguagePair;
  onOpenPicker(side: LanguageSide): void;
  onSwap(): void;
}

export function LanguageBar({
  pair: { sourceCode, source, target },
  onOpenPicker,
  onSwap,
}: LanguageBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <LanguageButton
        prefix="From"
        name={source?.name ?? 'Detect language'}
        caption={source && sourceCode === null ? 'Detected' : undefined}
        onPress={() => onOpenPicker('source')}
      />
      <IconButton
        icon="swap-horizontal"
        variant="secondary"
        label="Swap languages"
        disabled={!source}
        onPress={onSwap}
      />
      <LanguageButton
        prefix="To"
        name={target?.name ?? 'Choose'}
        onPress={() => onOpenPicker('target')}
      />
    </View>
  );
}

function LanguageButton({
  prefix,
  name,
  caption,
  onPress,
}: {
  prefix: string;
  name: string;
  caption?: string;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable aria-label={`${prefix}: ${name}`} onPress={onPress} style={styles.button}>
      <Card style={styles.card}>
        <Text variant="label" align="center" maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
        {caption && (
          <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
            {caption}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { flex: 1, alignSelf: 'stretch' },
  card: { flexGrow: 1, minHeight: 56, justifyContent: 'center', gap: 0, padding: spacing.xs },
});
