import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { PermissionCard } from '../components/app/PermissionCard';
import { PrivacyBadge } from '../components/app/PrivacyBadge';
import { ModelRequiredCard } from '../components/models/ModelRequiredCard';
import { VoiceConversation } from '../components/voice/VoiceConversation';
import { Screen, ScrollContent, StackHeader, useDialogs } from '../design';
import { usePermission, useRuntime, useTaskModel } from '../state';

export function VoiceScreen(): ReactElement {
  const { speech } = useRuntime();
  const { showToast } = useDialogs();
  const [session] = useState(speech.openVoiceSession);
  const speechModel = useTaskModel('transcription');
  const chatModel = useTaskModel('chat');
  const { isDenied, requestPermission } = usePermission('microphone');
  const canListen = !!speechModel && !!chatModel && !isDenied;

  useFocusEffect(
    useCallback(() => {
      if (!canListen) return undefined;
      let isFocused = true;
      void requestPermission().then(async isGranted => {
        if (isGranted && isFocused) await session.startListening();
      });
      return () => {
        isFocused = false;
        void session.pauseSession();
        if (session.state.getState().hasSavedTurn) showToast('Saved to Chats');
      };
    }, [canListen, requestPermission, session, showToast])
  );

  function renderRequirement(): ReactNode {
    if (speechModel === null)
      return <ModelRequiredCard task="transcription" title="Voice needs a speech model" />;
    if (chatModel === null)
      return <ModelRequiredCard task="chat" title="Voice needs a chat model" />;
    return isDenied && <PermissionCard permission="microphone" />;
  }

  const header = (
    <StackHeader title="Voice">
      <PrivacyBadge />
    </StackHeader>
  );
  const requirement = renderRequirement();
  if (!requirement) return <VoiceConversation header={header} session={session} />;
  return (
    <Screen header={header}>
      <ScrollContent>{requirement}</ScrollContent>
    </Screen>
  );
}
