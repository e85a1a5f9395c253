import type { MenuAction } from '../../design';
import { createFileName } from '../../native';
import {
  formatTranscriptSrt,
  formatTranscriptText,
  type Transcript,
  type TranscriptSegment,
} from '../../speech';
import { useActionRunner, useServices } from '../../state';

export function useExportActions(
  { title }: Transcript,
  segments: TranscriptSegment[]
): MenuAction[] {
  const { sharing } = useServices();
  const runAction = useActionRunner();

  function shareText(text: string, extension: string): void {
    runAction(() => sharing.shareTextFile(text, createFileName(title, extension)));
  }

  return [
    {
      label: 'Text file',
      icon: 'file-document-outline',
      onPress: () => shareText(formatTranscriptText(segments), 'txt'),
    },
    {
      label: 'Subtitles (SRT)',
      icon: 'subtitles-outline',
      onPress: () => shareText(formatTranscriptSrt(segments), 'srt'),
    },
  ];
}
