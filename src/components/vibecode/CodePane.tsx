import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  createThemedStyles,
  IconButton,
  MIN_TOUCH_SIZE,
  spacing,
  Spinner,
  Text,
  Touchable,
} from '../../design';
import {
  getFileType,
  parseModelOutput,
  type GenerationProgress,
  type ProjectFiles,
} from '../../vibecode';
import { HighlightedCode } from '../markdown/HighlightedCode';
import { Pane } from './Pane';

/** Highlighting a longer file at once would block the JavaScript thread. */
const MAX_HIGHLIGHTED_LENGTH = 12_000;

export function CodePane({
  files,
  onEditFile,
}: {
  files: ProjectFiles;
  onEditFile(path: string): void;
}): ReactElement {
  const [pickedPath, setPickedPath] = useState<string>();
  const paths = Object.keys(files);
  const path = paths.find(candidate => candidate === pickedPath) ?? paths[0];
  const editButton = (
    <IconButton
      icon="pencil-outline"
      iconSize={20}
      label={`Edit ${path}`}
      onPress={() => onEditFile(path)}
    />
  );
  return (
    <CodeViewer
      files={files}
      path={path}
      isStreaming={false}
      accessory={editButton}
      onSelectPath={setPickedPath}
    />
  );
}

/** Shows the model's output as it arrives, a tab per file. */
export function StreamingCodePane({ output, isRetry }: GenerationProgress): ReactElement {
  const styles = useStyles();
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

interface CodeViewerProps {
  files: ProjectFiles;
  path: string;
  isStreaming: boolean;
  accessory: ReactNode;
  onSelectPath(path: string): void;
}

function CodeViewer({
  files,
  path,
  isStreaming,
  accessory,
  onSelectPath,
}: CodeViewerProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const code = (files[path] ?? '').trimEnd();
  const language =
    isStreaming || code.length <= MAX_HIGHLIGHTED_LENGTH ? getFileType(path).language : 'text';
  const tabs = (
    <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false}>
      {Object.keys(files).map(tabPath => (
        <Touchable
          key={tabPath}
          role="tab"
          aria-selected={tabPath === path}
          onPress={() => onSelectPath(tabPath)}
          style={[styles.tab, tabPath === path && styles.selectedTab]}
        >
          <Text
            variant="small"
            font="medium"
            color={tabPath === path ? 'textPrimary' : 'textMuted'}
          >
            {tabPath}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
  return (
    <Pane
      toolbar={
        <>
          {Object.keys(files).length > 0 && tabs}
          {accessory}
        </>
      }
    >
      <ScrollView
        key={path}
        ref={scrollRef}
        onContentSizeChange={() =>
          isStreaming && scrollRef.current?.scrollToEnd({ animated: false })
        }
      >
        <ScrollView horizontal contentContainerStyle={styles.code}>
          <HighlightedCode code={code} language={language} isStreaming={isStreaming} />
        </ScrollView>
      </ScrollView>
    </Pane>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    tab: {
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      borderBottomWidth: 2,
      borderBottomColor: colors.surface,
    },
    selectedTab: { borderBottomColor: colors.accent },
    status: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
    },
    code: { flexDirection: 'column', padding: spacing.md },
  })
);
