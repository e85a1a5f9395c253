import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { MAX_FONT_SCALE } from '../../src/design';

/** In react-native-web, Text and TextInput are `forwardRef` components. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  // Only a nested Text has no limit of its own. On a phone it inherits one.
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? MAX_FONT_SCALE);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Applies the system's text size as a phone does, which react-native-web does not implement. */
export function emulateFontScale(fontScale: number): void {
  const setFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
