import { useEffect, useState } from 'react';
import type { ActiveReply, Message } from '../../chat';
import { useRuntime } from '../../state';

/**
 * Returns the progress of `message` while it streams, otherwise null. The last progress is kept
 * until the final row arrives, so that the text never steps back to an earlier checkpoint.
 */
export function useLiveReply({ id, conversationId, status }: Message): ActiveReply | null {
  const { activeReplies } = useRuntime().chat;
  const [liveReply, setLiveReply] = useState<ActiveReply | null>(null);
  const isStreaming = status === 'streaming';

  useEffect(() => {
    if (!isStreaming) return undefined;
    function readProgress(): void {
      const reply = activeReplies.getState()[conversationId];
      if (reply?.messageId === id) setLiveReply(reply);
    }
    readProgress();
    const unsubscribe = activeReplies.subscribe(readProgress);
    return () => {
      unsubscribe();
      // An agent's reply streams again after each decision, and starts empty then.
      setLiveReply(null);
    };
  }, [activeReplies, conversationId, id, isStreaming]);

  return isStreaming ? liveReply : null;
}
