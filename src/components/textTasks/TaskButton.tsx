import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../design';
import type { TextTask } from '../../state';

interface TaskButtonProps {
  task: TextTask;
  label: string;
  disabled: boolean;
  onStart(): void;
}

/** The screen's primary action, which becomes Stop while the task runs. */
export function TaskButton({ task, label, disabled, onStart }: TaskButtonProps): ReactElement {
  function startTask(): void {
    Keyboard.dismiss();
    onStart();
  }
  return task.status === 'running' ? (
    <Button label="Stop" icon="stop" variant="secondary" onPress={task.stopTask} />
  ) : (
    <Button label={label} disabled={disabled} onPress={startTask} />
  );
}
