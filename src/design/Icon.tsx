import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { getTint, type ColorName, type Tone } from './tokens';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds an icon supplies the label. */
export function Icon({ name, size = 22, color = 'textSecondary' }: IconProps): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'accent', size = 40 }: IconTileProps): ReactElement {
  const backgroundColor = getTint(useColors()[tone]);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={name} size={size * 0.55} color={tone} />
    </View>
  );
}

export function Spinner({
  color = 'accent',
  label = 'Loading',
}: {
  color?: ColorName;
  label?: string;
}): ReactElement {
  return <ActivityIndicator color={useColors()[color]} aria-label={label} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
