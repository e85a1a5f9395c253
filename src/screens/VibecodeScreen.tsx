import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createId, formatRelativeDate } from '../common';
import { ModelRequiredCard } from '../components/models/ModelRequiredCard';
import { ProjectMenuButton } from '../components/vibecode/ProjectMenuButton';
import { PromptBox } from '../components/vibecode/PromptBox';
import { StarterIdeas } from '../components/vibecode/StarterIdeas';
import { vibeProjects } from '../database/schema/vibecode';
import {
  ListRow,
  LoadingState,
  MessageCard,
  Screen,
  Section,
  spacing,
  StackHeader,
} from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { useActionRunner, useLiveQuery, usePremiumGate, useRuntime, useTaskModel } from '../state';
import { listProjects, VIBECODE_ERROR_TEXTS } from '../vibecode';

export function VibecodeScreen({ navigation }: RootScreenProps<'Vibecode'>): ReactElement {
  const { vibecode } = useRuntime();
  const runAction = useActionRunner(VIBECODE_ERROR_TEXTS);
  const runWithPremium = usePremiumGate();
  const model = useTaskModel('code');
  const { data: projects } = useLiveQuery(['vibeProjects'], [vibeProjects], listProjects);

  function createProject(prompt: string): void {
    const projectId = createId();
    runAction(() => vibecode.requestChange(projectId, prompt));
    navigation.navigate('VibecodeProject', { projectId });
  }

  const introduction = (
    <View style={styles.section}>
      {!projects && <LoadingState />}
      {model === null && <ModelRequiredCard task="code" title="Vibecode needs a model" />}
      {model && projects?.length === 0 && (
        <MessageCard
          icon="code-tags"
          tone="premium"
          title="Describe it, then use it"
          message="Atoll writes a small app on this phone. Ask for changes, and roll back any time."
        />
      )}
      {!!projects?.length && <Section title="Your apps" />}
    </View>
  );
  const ideas = (
    <View style={styles.section}>
      {model && (
        <StarterIdeas onSelectIdea={prompt => runWithPremium(() => createProject(prompt))} />
      )}
    </View>
  );
  return (
    <Screen
      header={<StackHeader title="Vibecode" />}
      footer={
        model && (
          <PromptBox draftKey="vibecode-new" label="Describe your app" onSubmit={createProject} />
        )
      }
    >
      <FlashList
        data={projects}
        keyExtractor={project => project.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={introduction}
        ListFooterComponent={ideas}
        renderItem={({ item }) => (
          <ListRow
            icon="application-outline"
            tone="premium"
            title={item.name}
            subtitle={formatRelativeDate(item.updatedAt)}
            control={<ProjectMenuButton project={item} />}
            onPress={() => navigation.navigate('VibecodeProject', { projectId: item.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
