import type { ReactElement } from 'react';
import { CHAT_ERROR_TEXTS, type Message } from '../../chat';
import { getErrorCodeText } from '../../common';
import { Notice } from '../../design';
import type { MessageCommands } from './useMessageCommands';

/** Says why an answer is incomplete, and offers the way forward. */
export function ReplyNotice({
  message,
  commands,
}: {
  message: Message;
  commands: MessageCommands;
}): ReactElement | null {
  const retryAction = { label: 'Retry', onPress: () => commands.regenerateReply(message) };
  switch (message.status) {
    case 'complete':
    case 'streaming':
    case 'awaiting_approval':
      return null;
    case 'stopped':
      return message.text === '' ? (
        <Notice
          tone="textSecondary"
          icon="stop-circle-outline"
          text="You stopped this answer."
          action={retryAction}
        />
      ) : null;
    case 'truncated':
      return (
        <Notice
          tone="textSecondary"
          icon="content-cut"
          text="The answer reached this model’s length limit. Ask it to continue."
        />
      );
    case 'interrupted':
      return <Notice tone="warning" text="This answer was interrupted." action={retryAction} />;
    case 'failed': {
      const action =
        message.errorCode === 'model_crashed'
          ? { label: 'Load anyway', onPress: () => commands.retryCrashedModel(message) }
          : retryAction;
      return (
        <Notice text={getErrorCodeText(message.errorCode, CHAT_ERROR_TEXTS)} action={action} />
      );
    }
  }
}
