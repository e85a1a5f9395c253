import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PurchaseControls } from '../components/premium/PurchaseControls';
import {
  Button,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  spacing,
  StackHeader,
  Text,
  useIsLargeText,
  type IconName,
} from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { useIsPremium } from '../state';

const BENEFITS: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'movie-open-outline',
    title: 'Video',
    subtitle: 'Bring a photo to life with camera motion',
  },
  {
    icon: 'music-note-outline',
    title: 'Music',
    subtitle: 'Tracks and sound effects from a prompt',
  },
  { icon: 'code-tags', title: 'Vibecode', subtitle: 'Build a small app by describing it' },
  { icon: 'connection', title: 'MCP servers', subtitle: 'Give the agent your own tools' },
];

export function PremiumScreen({ navigation }: RootScreenProps<'Premium'>): ReactElement {
  const isPremium = useIsPremium();
  const isLargeText = useIsLargeText();
  return (
    <Screen
      header={<StackHeader title="Atoll Premium" />}
      footer={
        isPremium ? <Button label="Continue" onPress={navigation.goBack} /> : <PurchaseControls />
      }
    >
      <ScrollContent>
        <View style={styles.hero}>
          {!isLargeText && (
            <IconTile name={isPremium ? 'check-decagram' : 'creation'} tone="premium" size={72} />
          )}
          <Text role="heading" variant="display" align="center">
            {isPremium ? 'Premium is yours' : 'Make more'}
          </Text>
          <Text color="textSecondary" align="center">
            {isPremium
              ? 'Thank you for supporting private AI. It stays unlocked offline too.'
              : 'One purchase, no subscription and still no account.'}
          </Text>
        </View>
        <ListGroup>
          {BENEFITS.map(benefit => (
            <ListRow key={benefit.title} tone="premium" {...benefit} />
          ))}
        </ListGroup>
        <Text variant="caption" color="textMuted" align="center">
          Video and music each need a model that you add in Models.
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
});
