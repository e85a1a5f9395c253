import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, spacing, Text, type IconName, type Tone } from '../../design';

interface IntroductionProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function Introduction({ icon, tone, title, message }: IntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <IconTile name={icon} tone={tone} size={56} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text variant="small" color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
});
