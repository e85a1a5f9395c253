import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeDate } from '../../common';
import type { Creation } from '../../creations';
import { Card, IconButton, spacing, Text } from '../../design';
import { useCopyText } from '../../state';
import { listCreationFacts } from './describeCreation';

export function CreationFacts({ creation }: { creation: Creation }): ReactElement {
  const copyText = useCopyText();
  const { prompt, createdAt } = creation;
  const facts = { ...listCreationFacts(creation), Made: formatRelativeDate(createdAt) };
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
        {Object.entries(facts).map(([label, value]) => (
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

const styles = StyleSheet.create({
  promptRow: { flexDirection: 'row', marginVertical: -10, marginEnd: -spacing.md },
  prompt: { flex: 1, paddingVertical: 10 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.sm },
  fact: { maxWidth: '100%' },
});
