import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ListGroup,
  ListRow,
  Logo,
  ScrollContent,
  spacing,
  Text,
  type IconName,
  type Tone,
} from '../../design';

const EXAMPLES: { title: string; text: string; icon: IconName; tone: Tone }[] = [
  {
    title: 'Plan',
    text: 'Plan three easy dinners for this week',
    icon: 'calendar-check-outline',
    tone: 'success',
  },
  {
    title: 'Explain',
    text: 'Explain how compound interest works',
    icon: 'lightbulb-outline',
    tone: 'warning',
  },
  {
    title: 'Code',
    text: 'Rename my photos with Python',
    icon: 'code-tags',
    tone: 'premium',
  },
];

export function ChatWelcome({
  onSelectExample,
}: {
  onSelectExample(text: string): void;
}): ReactElement {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View style={styles.greeting}>
        <Logo size={56} />
        <Text role="heading" variant="title" align="center">
          What’s on your mind?
        </Text>
        <Text variant="small" color="textMuted" align="center">
          Nothing you write here leaves this phone.
        </Text>
      </View>
      <ListGroup>
        {EXAMPLES.map(({ text, ...example }) => (
          <ListRow
            key={text}
            {...example}
            subtitle={text}
            accessory={null}
            onPress={() => onSelectExample(text)}
          />
        ))}
      </ListGroup>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
  greeting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
});
