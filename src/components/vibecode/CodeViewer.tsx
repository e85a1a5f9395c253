import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing, Text, Touchable } from '../../design';
import { getFileType, type ProjectFiles } from '../../vibecode';
import { HighlightedCode } from '../markdown/HighlightedCode';
import { Pane } from './Pane';

/** Highlighting a longer file at once would block the JavaScript thread. */
const MAX_HIGHLIGHTED_LENGTH = 12_000;

interface CodeViewerProps {
  files: ProjectFiles;
  path: string;
  isStreaming: boolean;
  accessory: ReactNode;
  onSelectPath(path: string): void;
}

export function CodeViewer({
  files,
  path,
  isStreaming,
  accessory,
  onSelectPath,
}: CodeViewerProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const tabsRef = useRef<ScrollView>(null);
  const code = (files[path] ?? '').trimEnd();
  const language =
    isStreaming || code.length <= MAX_HIGHLIGHTED_LENGTH ? getFileType(path).language : 'text';
  const tabs = (
    <ScrollView
      ref={tabsRef}
      onContentSizeChange={() => isStreaming && tabsRef.current?.scrollToEnd()}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
    >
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
    code: { flexDirection: 'column', padding: spacing.md },
  })
);
