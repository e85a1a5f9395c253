import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';
import { spacing } from './tokens';

interface HeaderProps {
  title: string;
  /** Actions and badges at the end of the header. */
  children?: ReactNode;
}

/** The header of a bottom tab. */
export function LargeHeader({
  title,
  leading,
  children,
}: HeaderProps & { leading?: ReactNode }): ReactElement {
  return (
    <View style={[styles.header, styles.large]}>
      {leading}
      <Text
        role="heading"
        variant="display"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={I18nManager.isRTL ? 'chevron-right' : 'chevron-left'}
      iconSize={30}
      color="textPrimary"
      label="Back"
      onPress={navigation.goBack}
    />
  );
}

export function HeaderTitle({
  title,
  lineCount = 1,
}: {
  title: string;
  lineCount?: number;
}): ReactElement {
  return (
    <Text
      role="heading"
      variant="label"
      numberOfLines={lineCount}
      maxFontSizeMultiplier={1.2}
      style={styles.stackTitle}
    >
      {title}
    </Text>
  );
}

/** The header of a pushed screen. */
export function StackHeader({
  title,
  children,
}: Omit<HeaderProps, 'title'> & { title: string | ReactElement }): ReactElement {
  return (
    <View style={[styles.header, styles.stack]}>
      <BackButton />
      <View style={styles.title}>
        {typeof title === 'string' ? <HeaderTitle title={title} lineCount={2} /> : title}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.lg - 2 },
  large: { minHeight: 64, gap: spacing.sm, paddingStart: spacing.lg + spacing.xs },
  stack: { minHeight: 56, gap: spacing.xs, paddingStart: spacing.xs },
  title: { flex: 1 },
  stackTitle: { fontSize: 17 },
});
