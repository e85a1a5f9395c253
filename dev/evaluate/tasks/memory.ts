import { readFileSync } from 'node:fs';
import { appendMessage, type Message } from '../../../src/chat';
import { createId } from '../../../src/common';
import { conversations } from '../../../src/database/schema/chat';
import { recallMessages } from '../../../src/memory';
import { buildEnglishEmbedderModel } from '../../fakes/sampleModels';
import { importModelBytes } from '../../node/importModelBytes';
import type { EvaluationTask } from '../evaluationTask';

interface MemoryInput {
  messages: { id: string | number; role: Message['role']; text: string }[];
  queries: string[];
}

/** Treats every message as having left the prompt. */
export const evaluateFile: EvaluationTask = async (runtime, absolutePath) => {
  const { database, memory } = runtime;
  const { messages, queries }: MemoryInput = JSON.parse(readFileSync(absolutePath, 'utf8'));
  const conversationId = createId();
  await importModelBytes(runtime, { 'english.gguf': buildEnglishEmbedderModel() });
  await database.transaction(async transaction => {
    await transaction.insert(conversations).values({ id: conversationId, title: 'Evaluation' });
    for (const { role, text } of messages)
      await appendMessage(transaction, { conversationId, role, text });
  });
  await memory.updateIndex();

  const rows = [];
  for (const text of queries) {
    const embedding = await memory.embedQuery(text);
    const chunks = await recallMessages(database, {
      conversationId,
      endSequence: messages.length + 1,
      text,
      embedding,
    });
    rows.push({
      messageIds: [...new Set(chunks.map(chunk => messages[Number(chunk.sequence) - 1].id))],
    });
  }
  return rows;
};
