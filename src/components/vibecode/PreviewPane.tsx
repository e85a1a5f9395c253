import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  Icon,
  IconButton,
  LoadingState,
  Notice,
  Pinned,
  spacing,
  Text,
} from '../../design';
import { useServices } from '../../state';
import { REMOVE_WEBRTC_SCRIPT, type VibeVersion } from '../../vibecode';
import { ConsoleSheet } from './ConsoleSheet';
import { Pane } from './Pane';
import { usePreviewSession } from './usePreviewSession';

interface PreviewPaneProps {
  version: VibeVersion;
  onRequestChange(prompt: string): void;
}

export function PreviewPane({ version, onRequestChange }: PreviewPaneProps): ReactElement {
  const { SandboxView } = useServices();
  const { html, status, entries, handleMessage, handleCrash, reloadPage } = usePreviewSession(
    version,
    useIsFocused()
  );
  const [isConsoleOpen, setIsConsoleOpen] = useState(false);
  const lastError = entries.findLast(entry => entry.level === 'error');

  function fixError(text: string): void {
    onRequestChange(`Fix this error: ${text}`);
  }

  const toolbar = (
    <>
      <View style={styles.caption}>
        <Icon name="wifi-off" size={14} color="textMuted" />
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.captionText}
        >
          No network · Version {version.number}
        </Text>
      </View>
      <IconButton
        icon="console-line"
        iconSize={20}
        color={lastError && 'danger'}
        label="Console"
        onPress={() => setIsConsoleOpen(true)}
      />
      <IconButton icon="refresh" iconSize={20} label="Reload preview" onPress={reloadPage} />
    </>
  );
  return (
    <View style={styles.column}>
      <Pane toolbar={toolbar}>
        {html !== null && (
          <SandboxView
            html={html}
            frameScript={REMOVE_WEBRTC_SCRIPT}
            onMessage={handleMessage}
            onCrash={handleCrash}
          />
        )}
        {html === null && status !== 'crashed' && <LoadingState />}
        {status === 'crashed' && (
          <EmptyState
            icon="alert-circle-outline"
            tone="warning"
            title="The preview crashed"
            message="The app may have used too much memory."
          >
            <Button label="Reload" onPress={reloadPage} />
          </EmptyState>
        )}
      </Pane>
      <Pinned>
        {status === 'unresponsive' && (
          <Notice
            tone="warning"
            text="The app isn’t responding."
            action={{ label: 'Reload', onPress: reloadPage }}
          />
        )}
        {status === 'running' && lastError && (
          <Notice
            text={lastError.text.slice(0, 140)}
            action={{ label: 'Fix this', onPress: () => fixError(lastError.text) }}
          />
        )}
      </Pinned>
      {isConsoleOpen && (
        <ConsoleSheet
          entries={entries}
          onFixError={fixError}
          onClose={() => setIsConsoleOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm },
  caption: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: spacing.md,
  },
  captionText: { flex: 1 },
});
