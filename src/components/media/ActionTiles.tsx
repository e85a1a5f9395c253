import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  radius,
  spacing,
  Text,
  Touchable,
  type IconName,
} from '../../design';

interface ActionTileProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function ActionTile({ icon, label, disabled, onPress }: ActionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.tile}>
      <Icon name={icon} color="textPrimary" />
      <Text variant="caption" font="medium" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The actions under a picture. They wrap when the text is large. */
export function ActionTileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      flexGrow: 1,
      minHeight: 60,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.sm,
      borderRadius: radius.button,
      backgroundColor: colors.surfaceRaised,
    },
  })
);
