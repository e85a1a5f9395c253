import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Creation } from '../../creations';
import { createThemedStyles, radius } from '../../design';
import { getAspectRatio } from '../gallery/describeCreation';

const MIN_HEIGHT = 200;
const MAX_HEIGHT_RATIO = 0.52;
const PLAYER_CONTROLS_HEIGHT = 60;

interface MediaFrameProps {
  creation: Pick<Creation, 'type' | 'width' | 'height'>;
  /** Lets large text make the panel taller. */
  canGrow?: boolean;
  children: ReactNode;
}

/** A rounded panel of full width, whose height follows the creation's shape. */
export function MediaFrame({ creation, canGrow, children }: MediaFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  const pictureHeight = creation.type === 'music' ? 0 : width / getAspectRatio(creation);
  const contentHeight = pictureHeight + (creation.type === 'video' ? PLAYER_CONTROLS_HEIGHT : 0);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const height = Math.min(maxHeight, Math.max(MIN_HEIGHT, contentHeight));
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[useStyles().frame, canGrow ? { minHeight: height } : { height }]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    frame: {
      borderRadius: radius.composer,
      overflow: 'hidden',
      backgroundColor: colors.surfaceRaised,
    },
  })
);
