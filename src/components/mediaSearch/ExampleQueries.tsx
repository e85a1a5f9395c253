import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Section, spacing } from '../../design';

interface ExampleQueriesProps {
  examples: string[];
  onSelect(text: string): void;
}

export function ExampleQueries({ examples, onSelect }: ExampleQueriesProps): ReactElement {
  return (
    <Section title="Try a search">
      <View style={styles.chips}>
        {examples.map(example => (
          <Chip key={example} label={example} onPress={() => onSelect(example)} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
