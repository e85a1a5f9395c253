import type { ReactElement } from 'react';
import { Chip, ChipRow, Section } from '../../design';

interface ExampleQueriesProps {
  examples: string[];
  onSelect(text: string): void;
}

export function ExampleQueries({ examples, onSelect }: ExampleQueriesProps): ReactElement {
  return (
    <Section title="Try a search">
      <ChipRow>
        {examples.map(example => (
          <Chip key={example} label={example} onPress={() => onSelect(example)} />
        ))}
      </ChipRow>
    </Section>
  );
}
