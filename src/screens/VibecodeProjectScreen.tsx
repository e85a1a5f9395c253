import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { getErrorCodeText } from '../common';
import { ProjectMenuButton } from '../components/vibecode/ProjectMenuButton';
import { ProjectPanes } from '../components/vibecode/ProjectPanes';
import { PromptBox } from '../components/vibecode/PromptBox';
import { vibeProjects, vibeVersions } from '../database/schema/vibecode';
import { EmptyState, IconButton, LoadingState, Notice, Screen, StackHeader } from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { useActionRunner, useLiveQuery, usePremiumGate, useRuntime } from '../state';
import { findProject, findVersion, VIBECODE_ERROR_TEXTS } from '../vibecode';

export function VibecodeProjectScreen({
  navigation,
  route,
}: RootScreenProps<'VibecodeProject'>): ReactElement {
  const { projectId } = route.params;
  const { vibecode } = useRuntime();
  const runAction = useActionRunner(VIBECODE_ERROR_TEXTS);
  const runWithPremium = usePremiumGate();
  const isGenerating = useStore(
    vibecode.generations,
    generations => generations[projectId] !== undefined
  );
  const { data: project } = useLiveQuery(['vibeProject', projectId], [vibeProjects], database =>
    findProject(database, projectId)
  );
  const { data: version } = useLiveQuery(['vibeVersion', projectId], [vibeVersions], database =>
    findVersion(database, projectId)
  );
  const failedPrompt = !isGenerating && project?.errorCode ? project.pendingPrompt : null;

  function requestChange(prompt: string): void {
    runWithPremium(() => runAction(() => vibecode.requestChange(projectId, prompt)));
  }

  const header = (
    <StackHeader title={project?.name ?? 'Vibecode'}>
      {version && (
        <IconButton
          icon="history"
          label="Versions"
          onPress={() => navigation.navigate('VibecodeHistory', { projectId })}
        />
      )}
      {project && <ProjectMenuButton project={project} onDeleted={navigation.goBack} />}
    </StackHeader>
  );
  const footer = (
    <>
      {failedPrompt && (
        <Notice
          tone="warning"
          text={getErrorCodeText(project?.errorCode ?? null, VIBECODE_ERROR_TEXTS)}
          action={{ label: 'Retry', onPress: () => requestChange(failedPrompt) }}
        />
      )}
      <PromptBox
        draftKey={`vibecode-${projectId}`}
        label={version ? 'Describe a change' : 'Describe your app'}
        isGenerating={isGenerating}
        onSubmit={requestChange}
        onStop={() => vibecode.stopGeneration(projectId)}
      />
    </>
  );
  return (
    <Screen isWide header={header} footer={footer}>
      {version === undefined && !isGenerating && <LoadingState />}
      {(version || isGenerating) && (
        <ProjectPanes
          projectId={projectId}
          version={version ?? null}
          onRequestChange={requestChange}
        />
      )}
      {version === null && failedPrompt && (
        <EmptyState
          icon="code-tags"
          tone="premium"
          title="Nothing built yet"
          message={`You asked for: ${failedPrompt}`}
        />
      )}
    </Screen>
  );
}
