import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../design';
import { useTaskModel } from '../../state';

export function DefaultModelsRow(): ReactElement {
  const navigation = useNavigation();
  const chatModel = useTaskModel('chat');
  return (
    <ListRow
      icon="cube-outline"
      title="Default models"
      subtitle={chatModel ? `${chatModel.name} for chat` : 'Choose a model for each task'}
      subtitleLineCount={1}
      onPress={() => navigation.navigate('DefaultModels')}
    />
  );
}
