import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { IconTile, Spinner, type IconName } from './Icon';
import { Text } from './Text';
import { spacing, type Tone } from './tokens';
import { useFontScale, useIsLargeText } from './useFontScale';

const MAX_MESSAGE_WIDTH = 340;

interface MessageProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  illustration?: ReactNode;
  /** The buttons that lead on. */
  children?: ReactNode;
}

function CenteredMessage({ title, message, icon, tone, illustration }: MessageProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.message, { maxWidth: MAX_MESSAGE_WIDTH * useFontScale() }]}>
      {!isLargeText && (
        <View style={styles.picture}>
          {illustration ?? (icon && <IconTile name={icon} tone={tone} size={64} />)}
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

/** Fills a screen that has nothing to show, or that failed. */
export function EmptyState(props: MessageProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.screen}>
      <CenteredMessage {...props} />
      <View style={styles.actions}>{props.children}</View>
    </ScrollView>
  );
}

/** The same message as a card, above content that stays usable. */
export function MessageCard(props: MessageProps): ReactElement {
  return (
    <Card style={styles.card}>
      <CenteredMessage {...props} />
      {props.children && <View style={styles.actions}>{props.children}</View>}
    </Card>
  );
}

export function LoadingState(): ReactElement {
  return (
    <View style={styles.screen}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  card: { gap: spacing.lg, paddingTop: spacing.xl },
  message: { width: '100%', alignSelf: 'center', gap: spacing.sm },
  picture: { alignItems: 'center', marginBottom: spacing.sm },
  actions: { minWidth: 160, gap: spacing.sm },
});
