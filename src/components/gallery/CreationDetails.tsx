import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Creation } from '../../creations';
import { Card, IconButton, spacing, Text } from '../../design';
import { useCopyText } from '../../state';
import { ActionTile, ActionTileRow } from '../media/ActionTiles';
import { listCreationFacts } from './describeCreation';
import type { CreationActions } from './useCreationActions';

export function CreationFacts({ creation }: { creation: Creation }): ReactElement {
  const copyText = useCopyText();
  const { prompt } = creation;
  return (
    <Card>
      {prompt !== null && (
        <View style={styles.promptRow}>
          <Text selectable style={styles.prompt}>
            {prompt}
          </Text>
          <IconButton
            icon="content-copy"
            iconSize={18}
            label="Copy prompt"
            onPress={() => copyText(prompt)}
          />
        </View>
      )}
      <View style={styles.facts}>
        {Object.entries(listCreationFacts(creation)).map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="small" font="medium">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function CreationActionTiles({
  creation: { type },
  actions,
}: {
  creation: Creation;
  actions: CreationActions;
}): ReactElement {
  return (
    <ActionTileRow>
      <ActionTile icon="export-variant" label="Share" onPress={actions.shareCreation} />
      {type !== 'music' && (
        <ActionTile icon="tray-arrow-down" label="Save to Photos" onPress={actions.saveToPhotos} />
      )}
      {type === 'image' && (
        <ActionTile icon="magnify-plus-outline" label="Upscale" onPress={actions.upscaleImage} />
      )}
      {(type === 'image' || type === 'upscale') && (
        <ActionTile icon="movie-open-outline" label="Animate" onPress={actions.animateImage} />
      )}
    </ActionTileRow>
  );
}

const styles = StyleSheet.create({
  promptRow: { flexDirection: 'row', marginVertical: -10, marginEnd: -spacing.md },
  prompt: { flex: 1, paddingVertical: 10 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.sm },
  fact: { maxWidth: '100%' },
});
