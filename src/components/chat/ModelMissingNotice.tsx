import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '../../design';

export function ModelMissingNotice(): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice
      tone="accent"
      icon="cube-outline"
      text="Add a model to continue this chat."
      action={{
        label: 'Get model',
        onPress: () => navigation.navigate('GetModel', { task: 'chat' }),
      }}
    />
  );
}
