import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Button, ListGroup, MessageCard } from '../../design';
import { isUnfinishedDownload, MODEL_TASKS, type ModelTask } from '../../models';
import { DownloadRow } from './DownloadRow';
import { useAllModels } from './useAllModels';

interface ModelRequiredCardProps {
  task: ModelTask;
  title: string;
  /** A second way forward. */
  children?: ReactNode;
}

export function ModelRequiredCard({ task, title, children }: ModelRequiredCardProps): ReactElement {
  const navigation = useNavigation();
  const download = useAllModels()?.find(
    model => isUnfinishedDownload(model) && MODEL_TASKS[task].kinds.includes(model.kind)
  );
  if (download) {
    return (
      <>
        <MessageCard
          icon="cube-outline"
          title={
            download.status === 'downloading' ? 'Your model is on its way' : 'Finish your download'
          }
          message="Keep Atoll open until it’s here. After that it works even in airplane mode."
        >
          <Button
            isCompact
            label="See other models"
            variant="link"
            onPress={() => navigation.navigate('GetModel', { task })}
          />
          {children}
        </MessageCard>
        <ListGroup>
          <DownloadRow model={download} />
        </ListGroup>
      </>
    );
  }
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
