import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { LOGO_GEOMETRY } from './logoGeometry';
import { useColors } from './theme';

export function Logo({ size }: { size: number }): ReactElement {
  const { accent } = useColors();
  const { size: extent, ringPath, strokeWidth, dotRadius } = LOGO_GEOMETRY;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${extent} ${extent}`} aria-hidden>
      <Path
        d={ringPath}
        fill="none"
        stroke={accent}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
      <Circle cx={extent / 2} cy={extent / 2} r={dotRadius} fill={accent} />
    </Svg>
  );
}
