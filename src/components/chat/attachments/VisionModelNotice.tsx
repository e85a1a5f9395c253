import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '../../../design';
import { useTaskModel } from '../../../state';

export function VisionModelNotice({
  onSelectModel,
}: {
  onSelectModel(modelId: string): void;
}): ReactElement {
  const navigation = useNavigation();
  const visionModel = useTaskModel('vision');
  return (
    <Notice
      tone="warning"
      icon="eye-off-outline"
      text={`This model can’t see photos. ${visionModel ? `${visionModel.name} can.` : 'Get one that can.'}`}
      action={
        visionModel
          ? { label: 'Switch', onPress: () => onSelectModel(visionModel.id) }
          : {
              label: 'Get model',
              onPress: () => navigation.navigate('GetModel', { task: 'vision' }),
            }
      }
    />
  );
}
