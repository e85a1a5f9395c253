import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Button, MessageCard } from '../../design';
import type { ModelTask } from '../../models';

interface ModelRequiredCardProps {
  task: ModelTask;
  title: string;
  /** A second way forward. */
  children?: ReactNode;
}

export function ModelRequiredCard({ task, title, children }: ModelRequiredCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <MessageCard
      icon="cube-outline"
      title={title}
      message="Add it once. After that it runs on this phone, even in airplane mode."
    >
      <Button
        label="Get model"
        icon="tray-arrow-down"
        onPress={() => navigation.navigate('GetModel', { task })}
      />
      {children}
    </MessageCard>
  );
}
