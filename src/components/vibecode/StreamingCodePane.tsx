import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Spinner, Text } from '../../design';
import { parseModelOutput, type GenerationProgress, type ProjectFiles } from '../../vibecode';
import { CodeViewer } from './CodeViewer';

/** Shows the model's output as it arrives, a tab per file. */
export function StreamingCodePane({ output, isRetry }: GenerationProgress): ReactElement {
  const [pickedPath, setPickedPath] = useState<string>();
  const { blocks } = parseModelOutput(output);
  const files: ProjectFiles = {};
  for (const { path, lines } of blocks) files[path] = `${files[path] ?? ''}${lines.join('\n')}\n`;

  const label = isRetry ? 'Trying again…' : 'Writing…';
  const status = (
    <View style={styles.status}>
      <Spinner label={label} />
      {(isRetry || blocks.length === 0) && (
        <Text variant="small" color="textMuted">
          {label}
        </Text>
      )}
    </View>
  );
  return (
    <CodeViewer
      files={files}
      path={pickedPath ?? blocks.at(-1)?.path ?? ''}
      isStreaming
      accessory={status}
      onSelectPath={setPickedPath}
    />
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
