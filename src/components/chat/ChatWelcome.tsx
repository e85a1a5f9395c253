import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '../../chat';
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

interface Example {
  title: string;
  text: string;
  icon: IconName;
  tone: Tone;
}

const EXAMPLES: Example[] = [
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

const AGENT_EXAMPLES: Example[] = [
  {
    title: 'Calculate',
    text: 'Split 1284 euros between 6 people',
    icon: 'calculator-variant-outline',
    tone: 'success',
  },
  {
    title: 'Check the time',
    text: 'What time is it in Tokyo?',
    icon: 'clock-outline',
    tone: 'warning',
  },
  {
    title: 'Save a file',
    text: 'Save a packing list for the weekend',
    icon: 'file-edit-outline',
    tone: 'premium',
  },
];

const DOCUMENT_EXAMPLES: Example[] = [
  { title: 'Summarize', text: 'Summarize this document', icon: 'text-short', tone: 'success' },
  {
    title: 'Find',
    text: 'Which dates and amounts does it mention?',
    icon: 'text-search',
    tone: 'warning',
  },
];

const PHOTO_EXAMPLES: Example[] = [
  {
    title: 'Describe',
    text: 'What is in this photo?',
    icon: 'image-search-outline',
    tone: 'success',
  },
  { title: 'Read', text: 'Read the text in this photo', icon: 'text-recognition', tone: 'warning' },
];

const EXAMPLES_BY_KIND = { image: PHOTO_EXAMPLES, pdf: DOCUMENT_EXAMPLES, text: DOCUMENT_EXAMPLES };

interface ChatWelcomeProps {
  attachmentKind: Attachment['kind'] | undefined;
  /** Hides the examples while an attachment is being read. */
  isBusy: boolean;
  isAgent: boolean;
  usesWebSearch: boolean;
  onSelectExample(text: string): void;
}

export function ChatWelcome({
  attachmentKind,
  isBusy,
  isAgent,
  usesWebSearch,
  onSelectExample,
}: ChatWelcomeProps): ReactElement {
  const modeExamples = isAgent ? AGENT_EXAMPLES : EXAMPLES;
  const examples = attachmentKind ? EXAMPLES_BY_KIND[attachmentKind] : modeExamples;
  const privacyText = usesWebSearch
    ? 'With Search on, your message goes to the search service.'
    : 'Nothing you write here leaves this phone.';
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View style={styles.greeting}>
        <Logo size={56} />
        <Text role="heading" variant="title" align="center">
          {isAgent ? 'What should I do?' : 'What’s on your mind?'}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          {isAgent ? 'I can use tools. Nothing runs until you approve it.' : privacyText}
        </Text>
      </View>
      {!isBusy && (
        <ListGroup>
          {examples.map(({ text, ...example }) => (
            <ListRow
              key={text}
              {...example}
              subtitle={text}
              accessory={null}
              onPress={() => onSelectExample(text)}
            />
          ))}
        </ListGroup>
      )}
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
