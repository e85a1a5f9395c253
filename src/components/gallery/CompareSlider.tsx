import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { createThemedStyles, Icon, radius, spacing, Text } from '../../design';
import { HorizontalSlider } from '../media/HorizontalSlider';

const HANDLE_SIZE = 36;

interface CompareSliderProps {
  beforeUri: string;
  afterUri: string;
  /** Width divided by height. */
  aspectRatio: number;
}

/** Fits its parent, with the original left of the divider and the result right of it. */
export function CompareSlider({
  beforeUri,
  afterUri,
  aspectRatio,
}: CompareSliderProps): ReactElement {
  const styles = useStyles();
  const [fraction, setFraction] = useState(0.5);
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const dividerX = fraction * width;
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      <HorizontalSlider
        label="Before and after"
        fraction={fraction}
        onChange={setFraction}
        style={[styles.slider, { width, height: width / aspectRatio }]}
      >
        <View style={styles.panes}>
          <View style={[styles.pane, { width: dividerX }]}>
            <Image
              source={{ uri: beforeUri }}
              resizeMode="contain"
              style={[styles.image, { width }]}
            />
          </View>
          <View style={[styles.pane, { width: width - dividerX }]}>
            <Image
              source={{ uri: afterUri }}
              resizeMode="contain"
              style={[styles.image, { width, marginLeft: -dividerX }]}
            />
          </View>
        </View>
        <View style={styles.labels}>
          {['Before', 'After'].map(label => (
            <View key={label} style={styles.label}>
              <Text variant="caption" font="semibold" color="onScrim" maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </View>
          ))}
        </View>
        <View style={[styles.divider, { left: dividerX - 1 }]}>
          <View style={styles.handle}>
            <Icon name="unfold-more-vertical" color="scrim" />
          </View>
        </View>
      </HorizontalSlider>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    slider: { position: 'absolute', direction: 'ltr' },
    panes: { flex: 1, flexDirection: 'row' },
    pane: { overflow: 'hidden' },
    image: { height: '100%' },
    labels: {
      position: 'absolute',
      top: spacing.md,
      left: spacing.md,
      right: spacing.md,
      flexDirection: 'row',
      justifyContent: 'space-between',
    },
    label: {
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radius.full,
      backgroundColor: colors.scrim,
      opacity: 0.75,
    },
    divider: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 2,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.onScrim,
    },
    handle: {
      width: HANDLE_SIZE,
      height: HANDLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.onScrim,
    },
  })
);
