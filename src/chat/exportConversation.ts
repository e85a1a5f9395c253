import { listConversationToolCalls, type ToolCall } from '../agent';
import type { Queryable } from '../database';
import { listConversationAttachments, type Attachment } from './attachments/attachmentQueries';
import type { Conversation } from './conversationQueries';
import { listRecentMessages, type Message } from './messageQueries';

function escapeMarkdown(text: string): string {
  return text.replace(/[\\`*_[\]<>]/g, '\\$&');
}

function formatToolCall({ precedingText, tool, argsJson, status }: ToolCall): string {
  return `${precedingText}\n\n*Tool: ${escapeMarkdown(`${tool} ${argsJson}`)} (${status})*`.trim();
}

function formatMessage(message: Message, attachments: Attachment[], calls: ToolCall[]): string[] {
  return [
    message.role === 'user' ? '## You' : '## Atoll',
    ...attachments
      .filter(attachment => attachment.messageId === message.id)
      .map(({ name }) => `*Attached: ${escapeMarkdown(name)}*`),
    ...calls.filter(call => call.messageId === message.id).map(formatToolCall),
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
  const calls = await listConversationToolCalls(database, id);
  const blocks = messages
    .filter(message => message.text !== '' || calls.some(call => call.messageId === message.id))
    .flatMap(message => formatMessage(message, attachments, calls))
    .filter(block => block !== '');
  return `${[`# ${escapeMarkdown(title)}`, ...blocks].join('\n\n')}\n`;
}
