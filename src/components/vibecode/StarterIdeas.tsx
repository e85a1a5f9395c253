import type { ReactElement } from 'react';
import { ListGroup, ListRow, Section, type IconName, type Tone } from '../../design';

const IDEAS: { title: string; subtitle: string; icon: IconName; tone: Tone }[] = [
  {
    title: 'Water tracker',
    subtitle: 'Count the glasses I drink, with a daily goal.',
    icon: 'cup-water',
    tone: 'accent',
  },
  {
    title: 'Tip splitter',
    subtitle: 'Split a bill and its tip between friends.',
    icon: 'receipt-text-outline',
    tone: 'success',
  },
  {
    title: 'Memory game',
    subtitle: 'Flip cards to find the matching pairs.',
    icon: 'cards-outline',
    tone: 'premium',
  },
];

export function StarterIdeas({
  onSelectIdea,
}: {
  onSelectIdea(prompt: string): void;
}): ReactElement {
  return (
    <Section title="Start from an idea">
      <ListGroup>
        {IDEAS.map(idea => (
          <ListRow
            key={idea.title}
            {...idea}
            onPress={() => onSelectIdea(`${idea.title}\n${idea.subtitle}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
