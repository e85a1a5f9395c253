import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  radius,
  spacing,
  Text,
  Touchable,
  type IconName,
} from '../../design';

interface ThumbnailCellProps {
  label: string;
  /** Null shows only `children`. */
  uri: string | null;
  badge?: { icon: IconName; text?: string };
  children?: ReactNode;
  onPress(): void;
}

/** A square of a grid, as wide as its parent. */
export function ThumbnailCell({
  label,
  uri,
  badge,
  children,
  onPress,
}: ThumbnailCellProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.cell}>
      {/* The key keeps a recycled cell from showing its previous picture while it loads. */}
      {uri ? (
        <Image
          key={uri}
          source={{ uri }}
          resizeMethod="resize"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
      {badge && (
        <View style={styles.badge}>
          <Icon name={badge.icon} size={14} color="onScrim" />
          {badge.text ? (
            <Text variant="caption" font="semibold" color="onScrim" maxFontSizeMultiplier={1.2}>
              {badge.text}
            </Text>
          ) : null}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    cell: {
      aspectRatio: 1,
      borderRadius: spacing.xs,
      overflow: 'hidden',
      backgroundColor: colors.surfaceRaised,
    },
    badge: {
      position: 'absolute',
      end: 6,
      bottom: 6,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: 6,
      paddingVertical: 3,
      borderRadius: radius.full,
      backgroundColor: colors.scrim,
      opacity: 0.75,
    },
  })
);
