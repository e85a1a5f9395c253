export * from './getPlainText';
export type { CodeHighlighter, CodeSpan, SyntaxCategory } from './highlightCode';
export * from './parseMarkdown';
export * from './streamingParser';
