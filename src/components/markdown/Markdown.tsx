import { useMemo, useState, type ReactElement } from 'react';
import { createStreamingParser, parseMarkdown } from '../../markdown';
import { MarkdownBlocks } from './MarkdownBlocks';

interface MarkdownProps {
  text: string;
  isStreaming?: boolean;
}

export function Markdown({ text, isStreaming = false }: MarkdownProps): ReactElement {
  const [parseStream] = useState(createStreamingParser);
  const blocks = useMemo(
    () => (isStreaming ? parseStream(text) : parseMarkdown(text)),
    [text, isStreaming, parseStream]
  );
  return <MarkdownBlocks blocks={blocks} isStreaming={isStreaming} />;
}
