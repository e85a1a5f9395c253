import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from './Badge';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { spacing, type ColorName, type Tone } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsLargeText, useIsNarrow } from './useFontScale';

interface ListRowProps extends Pick<
  TouchableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction' | 'disabled' | 'aria-expanded'
> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  subtitleLineCount?: number;
  icon?: IconName;
  tone?: Tone;
  /** Shown under the subtitle. */
  children?: ReactNode;
  /** Shown at the end, or under the text on a narrow screen. */
  badge?: BadgeProps;
  /** Shown at the end, inside the pressable area. A pressable row defaults to a chevron. */
  accessory?: ReactNode;
  /** A control of its own at the end, outside the pressable area. */
  control?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  subtitleLineCount,
  icon,
  tone,
  children,
  badge,
  accessory,
  control,
  isSelected,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const lineCountFactor = isLargeText ? 2 : 1;
  const isRadio = isSelected !== undefined;
  const inlineBadge = badge && !isNarrow && <Badge {...badge} />;
  const hasChevron =
    onPress && !isRadio && !inlineBadge && accessory === undefined && control === undefined;
  const contentStyle = [styles.content, control !== undefined && styles.contentBeforeControl];
  const content = (
    <>
      {icon && !isLargeText && <IconTile name={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2 * lineCountFactor}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="small"
            color={subtitleColor}
            numberOfLines={subtitleLineCount && subtitleLineCount * lineCountFactor}
          >
            {subtitle}
          </Text>
        ) : null}
        {children}
        {badge && isNarrow && (
          <View style={styles.badge}>
            <Badge {...badge} />
          </View>
        )}
      </View>
      {inlineBadge}
      {accessory}
      {isRadio && (
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'accent' : 'textMuted'}
        />
      )}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          {...touchableProps}
          role={isRadio ? 'radio' : 'button'}
          aria-checked={isSelected}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control !== undefined && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBeforeControl: { paddingEnd: spacing.xs },
  texts: { flex: 1 },
  badge: { alignItems: 'flex-start', marginTop: spacing.xs },
  control: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
});
