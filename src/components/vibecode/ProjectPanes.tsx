import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { SegmentedControl, spacing } from '../../design';
import { usePremiumGate, useRuntime } from '../../state';
import type { VibeVersion } from '../../vibecode';
import { CodePane } from './CodePane';
import { PreviewPane } from './PreviewPane';
import { StreamingCodePane } from './StreamingCodePane';

const SIDE_BY_SIDE_MIN_WIDTH = 740;
const PANE_OPTIONS = [
  { value: 'preview', label: 'Preview' },
  { value: 'code', label: 'Code' },
] as const;

interface ProjectPanesProps {
  projectId: string;
  version: VibeVersion | null;
  onRequestChange(prompt: string): void;
}

export function ProjectPanes({
  projectId,
  version,
  onRequestChange,
}: ProjectPanesProps): ReactElement {
  const navigation = useNavigation();
  const runWithPremium = usePremiumGate();
  const progress = useStore(
    useRuntime().vibecode.generations,
    generations => generations[projectId]
  );
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const [pickedPane, setPickedPane] = useState<'preview' | 'code'>('preview');
  const pane = progress ? 'code' : pickedPane;

  function editFile(path: string): void {
    if (version)
      runWithPremium(() =>
        navigation.navigate('VibecodeEditor', { projectId, path, content: version.files[path] })
      );
  }

  const codePane = progress ? (
    <StreamingCodePane {...progress} />
  ) : (
    version && <CodePane files={version.files} onEditFile={editFile} />
  );
  return (
    <View style={[styles.panes, isSideBySide && styles.sideBySide]}>
      {!isSideBySide && !progress && (
        <SegmentedControl
          label="View"
          options={PANE_OPTIONS}
          value={pane}
          onChange={setPickedPane}
        />
      )}
      {(isSideBySide || pane === 'code') && codePane}
      {(isSideBySide || pane === 'preview') && version && (
        <PreviewPane version={version} onRequestChange={onRequestChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  sideBySide: { flexDirection: 'row', gap: spacing.lg },
});
