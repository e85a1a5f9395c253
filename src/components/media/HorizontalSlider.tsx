import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const ACCESSIBLE_STEP = 0.1;
const ACCESSIBLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface HorizontalSliderProps {
  label: string;
  /** From 0 at the left edge to 1 at the right. */
  fraction: number;
  onChange(fraction: number): void;
  /** Draws the slider. */
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** An area that follows a finger from side to side, and that a screen reader can adjust. */
export function HorizontalSlider({
  label,
  fraction,
  onChange,
  children,
  style,
}: HorizontalSliderProps): ReactElement {
  const bounds = useRef({ left: 0, width: 1 }).current;

  function changeFraction(value: number): void {
    onChange(Math.min(1, Math.max(0, value)));
  }
  // On Android, locationX refers to another view once the finger leaves this one.
  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    changeFraction((nativeEvent.pageX - bounds.left) / bounds.width);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      accessibilityActions={ACCESSIBLE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        changeFraction(
          fraction + (nativeEvent.actionName === 'increment' ? ACCESSIBLE_STEP : -ACCESSIBLE_STEP)
        )
      }
      onLayout={({ nativeEvent }) => {
        bounds.width = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={event => {
        bounds.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        handleTouch(event);
      }}
      onResponderMove={handleTouch}
      style={style}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
});
