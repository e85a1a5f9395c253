import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../../design';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Width divided by height. */
  aspectRatio: number;
}

type Transform = {
  scale: number;
  x: number;
  y: number;
};

/** Fills its parent. Pinch or double-tap to zoom, and drag to move. */
export function ZoomableImage({ uri, label, aspectRatio }: ZoomableImageProps): ReactElement {
  const viewSize = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Keeps the edges of the image outside the view. */
  function limitOffset({ scale, x, y }: Transform): Transform {
    'worklet';
    const { width, height } = viewSize.value;
    const imageWidth = Math.min(width, height * aspectRatio) * scale;
    const maxX = Math.max(0, imageWidth - width) / 2;
    const maxY = Math.max(0, imageWidth / aspectRatio - height) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Returns the transform with `scale` that leaves the point at `focalX`, `focalY` in place. */
  function computeZoomTransform(scale: number, focalX: number, focalY: number): Transform {
    'worklet';
    const ratio = scale / transform.value.scale;
    const centerX = focalX - viewSize.value.width / 2;
    const centerY = focalY - viewSize.value.height / 2;
    return limitOffset({
      scale,
      x: centerX + (transform.value.x - centerX) * ratio,
      y: centerY + (transform.value.y - centerY) * ratio,
    });
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      transform.value = computeZoomTransform(
        clamp(transform.value.scale * scaleChange, 1, MAX_SCALE),
        focalX,
        focalY
      );
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.value;
      transform.value = limitOffset({ scale, x: x + changeX, y: y + changeY });
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      'worklet';
      const scale = transform.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.value = withTiming(computeZoomTransform(scale, x, y), {
        duration: durationsMs.normal,
      });
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: transform.value.x },
      { translateY: transform.value.y },
      { scale: transform.value.scale },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.view}
        onLayout={({ nativeEvent: { layout } }) => {
          viewSize.value = { width: layout.width, height: layout.height };
        }}
      >
        <Animated.View style={[styles.fill, animatedStyle]}>
          {/* Android would otherwise decode the image at the size of the view. */}
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="none"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
