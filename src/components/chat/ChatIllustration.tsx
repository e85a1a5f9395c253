import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useColors } from '../../design';

export function ChatIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Svg width={160} height={116} viewBox="0 0 160 116" aria-hidden>
      <Rect width={112} height={56} rx={20} fill={colors.surfaceRaised} />
      <Rect x={20} y={18} width={68} height={7} rx={3.5} fill={colors.textMuted} opacity={0.5} />
      <Rect x={20} y={32} width={44} height={7} rx={3.5} fill={colors.textMuted} opacity={0.5} />
      <Rect x={60} y={62} width={100} height={50} rx={20} fill={colors.accent} />
      {[92, 110, 128].map(centerX => (
        <Circle key={centerX} cx={centerX} cy={87} r={5} fill={colors.onAccent} />
      ))}
    </Svg>
  );
}
