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
  useIsLargeText,
} from '../../design';
import { listExamples } from './chatExamples';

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
  const isLargeText = useIsLargeText();
  const examples = listExamples(isAgent, attachmentKind);
  const privacyText = usesWebSearch
    ? 'With Search on, your message goes to the search service.'
    : 'Nothing you write here leaves this phone.';
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View style={styles.greeting}>
        {!isLargeText && <Logo size={56} />}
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
