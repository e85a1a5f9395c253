import type { ReactElement } from 'react';
import { ListGroup, ListRow, Section } from '../../design';

export interface TextExample {
  title: string;
  text: string;
}

export function ExampleList<Example extends TextExample>({
  examples,
  onSelect,
}: {
  examples: Example[];
  onSelect(example: Example): void;
}): ReactElement {
  return (
    <Section title="Try an example">
      <ListGroup>
        {examples.map(example => (
          <ListRow
            key={example.title}
            title={example.title}
            subtitle={example.text}
            subtitleLineCount={1}
            onPress={() => onSelect(example)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
