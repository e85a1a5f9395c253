import { formatTimestamp } from '../../common';
import type { SpeechSegment } from '../../inference';

function formatSrtTime(seconds: number): string {
  return new Date(Math.round(seconds * 1000)).toISOString().slice(11, 23).replace('.', ',');
}

export function formatTranscriptText(segments: SpeechSegment[]): string {
  return segments.map(({ startSec, text }) => `[${formatTimestamp(startSec)}] ${text}\n`).join('');
}

export function formatTranscriptSrt(segments: SpeechSegment[]): string {
  return segments
    .map(({ startSec, endSec, text }, index) => {
      // A blank line would end the cue.
      const line = text.replace(/\s+/g, ' ');
      return `${index + 1}\n${formatSrtTime(startSec)} --> ${formatSrtTime(endSec)}\n${line}\n\n`;
    })
    .join('');
}
