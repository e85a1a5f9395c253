import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBytes, formatCount } from '../../common';
import { Button, Card, Chip, ChipRow, Notice, Section, Sheet, spacing, Text } from '../../design';
import {
  clearCrashMarker,
  MODEL_KIND_LABELS,
  MODEL_TASK_NAMES,
  MODEL_TASKS,
  setTaskDefault,
  type Model,
  type ModelKind,
} from '../../models';
import { useActionRunner, useRuntime } from '../../state';
import { SamplingControls } from './SamplingControls';
import { useDefaultTasks } from './useDefaultTasks';
import { useModelDeletion } from './useModelDeletion';

const SAMPLED_KINDS: ModelKind[] = ['llm', 'vision', 'translation'];

function listFacts(model: Model): [label: string, value: string | null][] {
  return [
    ['Kind', MODEL_KIND_LABELS[model.kind]],
    ['Size', formatBytes(model.sizeBytes)],
    ['Quantization', model.quant],
    ['Context length', model.contextLength ? formatCount(model.contextLength, 'token') : null],
    ['License', model.license ?? 'Not stated'],
    ['Source', model.repoId ?? model.fileName],
  ];
}

export function ModelDetailSheet({
  model,
  onClose,
}: {
  model: Model;
  onClose(): void;
}): ReactElement {
  const { database } = useRuntime();
  const runAction = useActionRunner();
  const deleteModel = useModelDeletion(model);
  const defaultTasks = useDefaultTasks(model.id);
  const tasks = MODEL_TASK_NAMES.filter(task => MODEL_TASKS[task].kinds.includes(model.kind));
  return (
    <Sheet title={model.name} onClose={onClose}>
      {closeSheet => (
        <>
          {model.loadState === 'crashed' && (
            <Notice
              tone="warning"
              text="Atoll closed while loading this model, so it is switched off."
              action={{
                label: 'Switch on',
                onPress: () => runAction(() => clearCrashMarker(database, model.id)),
              }}
            />
          )}
          <Card>
            {listFacts(model)
              .filter(([, value]) => value)
              .map(([label, value]) => (
                <View key={label} style={styles.fact}>
                  <Text variant="small" color="textMuted">
                    {label}
                  </Text>
                  <Text variant="small" font="medium" style={styles.value}>
                    {value}
                  </Text>
                </View>
              ))}
          </Card>
          <Section title="Use by default for">
            <ChipRow>
              {tasks.map(task => (
                <Chip
                  key={task}
                  label={MODEL_TASKS[task].label}
                  icon={defaultTasks.includes(task) ? 'check' : undefined}
                  isSelected={defaultTasks.includes(task)}
                  onPress={() => runAction(() => setTaskDefault(database, task, model.id))}
                />
              ))}
            </ChipRow>
          </Section>
          {SAMPLED_KINDS.includes(model.kind) && <SamplingControls model={model} />}
          <Button
            label="Delete"
            icon="trash-can-outline"
            variant="secondary"
            onPress={() => closeSheet(deleteModel)}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: { flexShrink: 1 },
});
