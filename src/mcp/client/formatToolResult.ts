import type { CallToolResult, ContentBlock } from '@modelcontextprotocol/sdk/types.js';
import type { ServerHeader } from '../serverForm';

/** A shorter word, such as "Bearer" or a version, is no secret and occurs in ordinary text. */
const MIN_SECRET_LENGTH = 10;

function formatBlock(block: ContentBlock): string {
  switch (block.type) {
    case 'text':
      return block.text;
    case 'image':
    case 'audio':
      return `[${block.type} of type ${block.mimeType}, not shown]`;
    case 'resource_link':
      return `[link to ${block.name}: ${block.uri}]`;
    case 'resource':
      return 'text' in block.resource
        ? block.resource.text
        : `[file ${block.resource.uri}, not shown]`;
  }
}

/** The model reads text only, so other content is named. */
export function formatToolResult({ content, structuredContent }: CallToolResult): string {
  if (content.length === 0 && structuredContent) return JSON.stringify(structuredContent);
  return content.map(formatBlock).join('\n');
}

/** Results are stored, and a server may quote a key in one, as in "Invalid key …". */
export function redactHeaderValues(text: string, headers: ServerHeader[]): string {
  return headers
    .flatMap(({ value }) => value.split(' '))
    .filter(word => word.length >= MIN_SECRET_LENGTH)
    .reduce((redactedText, secret) => redactedText.replaceAll(secret, '[redacted]'), text);
}
