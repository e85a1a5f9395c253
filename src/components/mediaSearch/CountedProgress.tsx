import { useState, type ReactElement } from 'react';
import { ProgressCard, Span } from '../../design';
import { TimeLeft } from '../app/TimeLeft';

const MIN_ESTIMATE_MS = 3000;

interface CountedProgressProps {
  title: string;
  doneCount: number;
  totalCount: number;
  /** The plural of what is counted. */
  unit: string;
  isRunning: boolean;
  action: { label: string; onPress(): void };
}

/** Estimates from the progress since it was mounted. */
function Estimate({
  doneCount,
  totalCount,
}: Pick<CountedProgressProps, 'doneCount' | 'totalCount'>): ReactElement | null {
  const [start] = useState({ doneCount, timeMs: Date.now() });
  const elapsedMs = Date.now() - start.timeMs;
  if (elapsedMs < MIN_ESTIMATE_MS || doneCount <= start.doneCount) return null;
  const remainingMs = (elapsedMs / (doneCount - start.doneCount)) * (totalCount - doneCount);
  return (
    <Span>
      {' '}
      · <TimeLeft estimatedEndAt={Date.now() + remainingMs} />
    </Span>
  );
}

export function CountedProgress({
  title,
  doneCount,
  totalCount,
  unit,
  isRunning,
  action,
}: CountedProgressProps): ReactElement {
  return (
    <ProgressCard
      title={title}
      fraction={doneCount / totalCount}
      isPaused={!isRunning}
      action={action}
    >
      {doneCount.toLocaleString()} of {totalCount.toLocaleString()} {unit}
      {isRunning && <Estimate doneCount={doneCount} totalCount={totalCount} />}
    </ProgressCard>
  );
}
