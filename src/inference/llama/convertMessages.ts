import type { PromptMessage } from '../llm';
import type { LlamaMessage } from './llamaBinding';

/** The engine replaces this string with the next image. */
export const MEDIA_MARKER = '<__media__>';

export function convertMessages(
  messages: PromptMessage[],
  escapeText: (text: string) => string
): LlamaMessage[] {
  return messages.map(({ role, content, imagePaths = [] }) => {
    const text = escapeText(content);
    if (imagePaths.length === 0) return { role, content: text };
    const images = imagePaths.map(url => ({ type: 'image_url' as const, image_url: { url } }));
    return { role, content: [...images, { type: 'text', text }] };
  });
}
