import type { ReactElement, ReactNode } from 'react';
import { Card, getTint, Span, Text, useColors, type Tone } from '../../design';
import type { Finding } from '../../scam';

/** The message as plain text that cannot be tapped or selected, with its evidence marked. */
export function EvidenceCard({
  text,
  findings,
  tone,
}: {
  text: string;
  findings: Finding[];
  tone: Tone;
}): ReactElement {
  const backgroundColor = getTint(useColors()[tone]);
  const parts: ReactNode[] = [];
  let position = 0;
  for (const finding of [...findings].sort((left, right) => left.startIndex - right.startIndex)) {
    const startIndex = Math.max(position, finding.startIndex);
    if (finding.endIndex <= startIndex) continue;
    parts.push(
      text.slice(position, startIndex),
      <Span key={startIndex} color={tone} font="medium" style={{ backgroundColor }}>
        {text.slice(startIndex, finding.endIndex)}
      </Span>
    );
    position = finding.endIndex;
  }
  return (
    <Card>
      <Text color="textSecondary">
        {parts}
        {text.slice(position)}
      </Text>
    </Card>
  );
}
