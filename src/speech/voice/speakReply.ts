import { listRecentMessages } from '../../chat';
import { AppError, subscribeToAbort } from '../../common';
import type { Voice } from '../../inference';
import type { SpeechDependencies } from '../speechDependencies';
import { listSentences } from '../synthesis/listSentences';
import type { Speaker } from '../synthesis/speaker';

export interface SpokenTurn {
  conversationId: string;
  question: string;
  /** The language that the question was spoken in. */
  language: string;
  signal: AbortSignal;
  onStored(): void;
  onSentence(sentence: string): void;
  onWord(endIndex: number): void;
}

/** Sends `question` to Chat, and speaks each sentence of the answer while the next is generated. */
export async function speakReply(
  { chat, database, tts }: SpeechDependencies,
  speaker: Speaker,
  { conversationId, question, language, signal, onStored, onSentence, onWord }: SpokenTurn
): Promise<void> {
  let notifyChange: (() => void) | undefined;
  const unsubscribeFunctions = [
    chat.activeReplies.subscribe(() => notifyChange?.()),
    subscribeToAbort(signal, () => {
      notifyChange?.();
      void chat.stopReply(conversationId);
    }),
  ];

  async function readStoredReply(finished: Promise<void>): Promise<string> {
    await finished;
    const [reply] = await listRecentMessages(database, conversationId, 1);
    if (reply.status !== 'failed') return reply.text;
    throw new AppError(reply.errorCode ?? 'unknown', `Reply ${reply.id} has status "failed"`);
  }

  try {
    const { finished } = await chat.sendMessage({ conversationId, text: question, modelId: null });
    // An interrupted turn never awaits this.
    finished.catch(() => undefined);
    onStored();
    let voice: Voice | undefined;
    let spokenCount = 0;
    while (!signal.aborted) {
      const activeReply = chat.activeReplies.getState()[conversationId];
      const markdown = activeReply ? activeReply.text : await readStoredReply(finished);
      // Listing parses the whole answer, so all new sentences are spoken before it is repeated.
      const sentences = listSentences(markdown, !activeReply).slice(spokenCount);
      for (const text of sentences) {
        voice ??= await speaker.findVoice(text, language);
        if (signal.aborted) return;
        onSentence(text);
        await tts.speakText({ text, voiceId: voice.id, signal, onWord });
      }
      spokenCount += sentences.length;
      if (!activeReply) return;
      if (sentences.length === 0) await new Promise<void>(resolve => (notifyChange = resolve));
    }
  } finally {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    // Without a voice, the answer still reaches Chats. Only an interruption stops it.
    if (signal.aborted) await chat.stopReply(conversationId);
  }
}
