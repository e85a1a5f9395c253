import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, spacing, Text, useIsLargeText, type IconName, type Tone } from '../../design';

interface IntroductionProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function Introduction({ icon, tone, title, message }: IntroductionProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.introduction, !isLargeText && styles.inset]}>
      {!isLargeText && <IconTile name={icon} tone={tone} size={56} />}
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
    paddingVertical: spacing.md,
  },
  inset: { paddingHorizontal: spacing.xl },
});
