import { useQuery } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { Span, Text, type ColorName } from '../../design';
import type { CodeHighlighter, SyntaxCategory } from '../../markdown';

const STREAMING_CHUNK_LINE_COUNT = 12;

const SYNTAX_COLORS: Record<SyntaxCategory, ColorName> = {
  plain: 'textPrimary',
  keyword: 'premium',
  string: 'success',
  number: 'warning',
  comment: 'textMuted',
  name: 'accent',
};

export interface HighlightedCodeProps {
  code: string;
  language: string;
  isStreaming: boolean;
}

async function loadHighlighter(): Promise<CodeHighlighter> {
  return (await import('../../markdown/highlightCode')).createCodeHighlighter();
}

function splitIntoChunks(code: string): string[] {
  const lines = code.split('\n');
  return Array.from(
    { length: Math.ceil(lines.length / STREAMING_CHUNK_LINE_COUNT) },
    (_chunk, index) =>
      lines
        .slice(index * STREAMING_CHUNK_LINE_COUNT, (index + 1) * STREAMING_CHUNK_LINE_COUNT)
        .join('\n')
  );
}

/** Streaming code is highlighted in chunks, so that a token costs one chunk and not the whole file. */
export function HighlightedCode({
  code,
  language,
  isStreaming,
}: HighlightedCodeProps): ReactElement {
  const { data: highlightCode } = useQuery({
    queryKey: ['codeHighlighter'],
    queryFn: loadHighlighter,
    staleTime: Infinity,
    gcTime: Infinity,
    throwOnError: true,
  });
  return (
    <>
      {(isStreaming ? splitIntoChunks(code) : [code]).map((chunk, index) => (
        <CodeChunk key={index} code={chunk} language={language} highlightCode={highlightCode} />
      ))}
    </>
  );
}

const CodeChunk = memo(function CodeChunkView({
  code,
  language,
  highlightCode,
}: {
  code: string;
  language: string;
  highlightCode: CodeHighlighter | undefined;
}): ReactElement {
  return (
    <Text variant="code">
      {highlightCode?.(code, language).map(({ text, category }, index) =>
        category === 'plain' ? (
          text
        ) : (
          <Span key={index} color={SYNTAX_COLORS[category]}>
            {text}
          </Span>
        )
      ) ?? code}
    </Text>
  );
});
