import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton, StackHeader, useDialogs } from '../../design';
import { joinSegmentTexts, type Transcript, type TranscriptSegment } from '../../speech';
import { useCopyText } from '../../state';
import { useExportActions } from './useExportActions';
import { useTranscriptActions } from './useTranscriptActions';

interface TranscriptHeaderProps {
  transcript: Transcript;
  segments: TranscriptSegment[];
}

export function TranscriptHeader({ transcript, segments }: TranscriptHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const copyText = useCopyText();
  const actions = useTranscriptActions(transcript, navigation.goBack);
  const exportActions = useExportActions(transcript, segments);
  return (
    <StackHeader title="Transcript">
      {segments.length > 0 && (
        <>
          <IconButton
            icon="content-copy"
            label="Copy text"
            onPress={() => copyText(joinSegmentTexts(segments))}
          />
          <IconButton
            icon="export-variant"
            label="Export"
            onPress={() => showMenu({ title: 'Export as', actions: exportActions })}
          />
        </>
      )}
      <IconButton
        icon="dots-horizontal"
        label="More"
        onPress={() => showMenu({ title: transcript.title, actions })}
      />
    </StackHeader>
  );
}
