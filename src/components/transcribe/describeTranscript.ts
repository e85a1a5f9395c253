import { formatRelativeDate, formatTimestamp } from '../../common';
import type { Transcript } from '../../speech';

export function describeTranscript({ createdAt, durationSec }: Transcript): string {
  return `${formatRelativeDate(createdAt)} · ${formatTimestamp(Math.round(durationSec))} long`;
}
