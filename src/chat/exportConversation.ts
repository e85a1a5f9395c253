import type { Queryable } from '../database';
import { listConversationAttachments, type Attachment } from './attachments/attachmentQueries';
import type { Conversation } from './conversationQueries';
import { listRecentMessages, type Message } from './messageQueries';

function escapeMarkdown(text: string): string {
  return text.replace(/[\\`*_[\]<>]/g, '\\$&');
}

function formatMessage(message: Message, attachments: Attachment[]): string[] {
  return [
    message.role === 'user' ? '## You' : '## Atoll',
    ...attachments
      .filter(attachment => attachment.messageId === message.id)
      .map(({ name }) => `*Attached: ${escapeMarkdown(name)}*`),
    message.text,
    ...(message.webResults ?? []).map(({ title, url }) => `- [${escapeMarkdown(title)}](<${url}>)`),
  ];
}

export async function formatConversation(
  database: Queryable,
  { id, title }: Conversation
): Promise<string> {
  const messages = await listRecentMessages(database, id, Number.MAX_SAFE_INTEGER);
  const attachments = await listConversationAttachments(database, id);
  const blocks = messages
    .filter(message => message.text !== '')
    .flatMap(message => formatMessage(message, attachments));
  return `${[`# ${escapeMarkdown(title)}`, ...blocks].join('\n\n')}\n`;
}
