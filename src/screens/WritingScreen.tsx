import { useState, type ReactElement } from 'react';
import { ModelRequiredCard } from '../components/models/ModelRequiredCard';
import { ExampleList } from '../components/textTasks/ExampleList';
import { TaskButton } from '../components/textTasks/TaskButton';
import { TaskScrollContent } from '../components/textTasks/TaskScrollContent';
import { TextInputCard } from '../components/textTasks/TextInputCard';
import { TextResultCard } from '../components/textTasks/TextResultCard';
import {
  ACTION_OPTIONS,
  TONE_OPTIONS,
  WRITING_EXAMPLES,
} from '../components/writing/writingOptions';
import { WritingOutput } from '../components/writing/WritingOutput';
import { Button, ChipGroup, IconButton, Screen, Section, StackHeader } from '../design';
import { useCopyText, useDraft, useRuntime, useTaskModel, useTextTask } from '../state';
import {
  runWritingAction,
  type WritingAction,
  type WritingRequest,
  type WritingTone,
} from '../writing';

export function WritingScreen(): ReactElement {
  const runtime = useRuntime();
  const copyText = useCopyText();
  const task = useTextTask();
  const model = useTaskModel('chat');
  const [text, setText] = useDraft('writing');
  const [action, setAction] = useState<WritingAction>('summarize');
  const [tone, setTone] = useState<WritingTone>('clear');
  const [request, setRequest] = useState<WritingRequest | null>(null);

  function startRequest(newRequest: WritingRequest): void {
    setRequest(newRequest);
    task.startTask(options => runWritingAction(runtime, newRequest, options));
  }

  function moveOutputToInput(): void {
    setText(task.text);
    task.resetTask();
  }

  const actionLabel = ACTION_OPTIONS.find(option => option.value === action)?.label ?? '';
  const footer = (
    <TaskButton
      task={task}
      label={actionLabel}
      disabled={!model || text.trim() === ''}
      onStart={() => startRequest({ action, tone, text })}
    />
  );
  return (
    <Screen header={<StackHeader title="Writing" />} footer={footer}>
      <TaskScrollContent status={task.status}>
        {model === null && <ModelRequiredCard task="chat" title="Writing needs a model" />}
        <ChipGroup label="Action" options={ACTION_OPTIONS} value={action} onChange={setAction} />
        <TextInputCard
          label="Your text"
          placeholder={action === 'code' ? 'Describe the code you need' : 'Type or paste your text'}
          value={text}
          onChangeText={setText}
        />
        {action === 'rewrite' && (
          <Section title="Tone">
            <ChipGroup label="Tone" options={TONE_OPTIONS} value={tone} onChange={setTone} />
          </Section>
        )}
        {request && (
          <TextResultCard
            task={task}
            onRetry={() => startRequest(request)}
            controls={
              <>
                <Button
                  isCompact
                  variant="link"
                  icon="arrow-up"
                  label="Use as input"
                  onPress={moveOutputToInput}
                />
                <IconButton
                  icon="refresh"
                  label="Try again"
                  onPress={() => startRequest(request)}
                />
                <IconButton
                  icon="content-copy"
                  iconSize={20}
                  label="Copy"
                  onPress={() => copyText(task.text)}
                />
              </>
            }
          >
            <WritingOutput request={request} task={task} />
          </TextResultCard>
        )}
        {text === '' && task.status === 'idle' && (
          <ExampleList
            examples={WRITING_EXAMPLES}
            onSelect={example => {
              setText(example.text);
              setAction(example.action);
            }}
          />
        )}
      </TaskScrollContent>
    </Screen>
  );
}
