import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, PlainInput, Screen, spacing, StackHeader, typography } from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { useActionRunner, useDiscardGuard, useRuntime } from '../state';
import { VIBECODE_ERROR_TEXTS } from '../vibecode';

export function VibecodeEditorScreen({
  navigation,
  route,
}: RootScreenProps<'VibecodeEditor'>): ReactElement {
  const { projectId, path, content } = route.params;
  const { vibecode } = useRuntime();

  const runAction = useActionRunner(VIBECODE_ERROR_TEXTS);
  const [text, setText] = useState(content);
  const [isSaved, setIsSaved] = useState(false);
  const hasChanges = text !== content && !isSaved;

  useDiscardGuard(hasChanges, `Your edits to ${path} aren’t saved.`);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const saveButton = (
    <Button
      label="Save as new version"
      disabled={!hasChanges}
      onPress={() =>
        runAction(() => vibecode.saveFile(projectId, path, text).then(() => setIsSaved(true)))
      }
    />
  );
  return (
    <Screen isWide header={<StackHeader title={path} />} footer={saveButton}>
      <Card style={styles.card}>
        {/* The ASCII keyboard is the only way to turn off the curly quotes of iOS, which break code. */}
        <PlainInput
          multiline
          label="Code"
          value={text}
          onChangeText={setText}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          keyboardType="ascii-capable"
          style={styles.input}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: spacing.lg, padding: 0 },
  input: { ...typography.code, flex: 1, padding: spacing.md, textAlignVertical: 'top' },
});
