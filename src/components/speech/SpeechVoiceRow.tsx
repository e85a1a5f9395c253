import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../design';
import { useSettings } from '../../state';
import { useVoices } from './useVoices';

export function SpeechVoiceRow(): ReactElement {
  const navigation = useNavigation();
  const { speechVoiceId } = useSettings();
  const voice = useVoices()?.find(({ id }) => id === speechVoiceId);
  return (
    <ListRow
      icon="account-voice"
      title="Speech voice"
      subtitle={voice?.name ?? 'Automatic'}
      onPress={() => navigation.navigate('SpeechVoice')}
    />
  );
}
