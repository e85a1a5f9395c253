import type { RootContent } from 'hast';
import bash from 'highlight.js/lib/languages/bash';
import cpp from 'highlight.js/lib/languages/cpp';
import csharp from 'highlight.js/lib/languages/csharp';
import css from 'highlight.js/lib/languages/css';
import go from 'highlight.js/lib/languages/go';
import java from 'highlight.js/lib/languages/java';
import javascript from 'highlight.js/lib/languages/javascript';
import json from 'highlight.js/lib/languages/json';
import kotlin from 'highlight.js/lib/languages/kotlin';
import python from 'highlight.js/lib/languages/python';
import rust from 'highlight.js/lib/languages/rust';
import sql from 'highlight.js/lib/languages/sql';
import swift from 'highlight.js/lib/languages/swift';
import typescript from 'highlight.js/lib/languages/typescript';
import xml from 'highlight.js/lib/languages/xml';
import yaml from 'highlight.js/lib/languages/yaml';
import { createLowlight } from 'lowlight';

export type SyntaxCategory = 'plain' | 'keyword' | 'string' | 'number' | 'comment' | 'name';

export interface CodeSpan {
  text: string;
  category: SyntaxCategory;
}

export type CodeHighlighter = (code: string, language: string) => CodeSpan[];

const CATEGORY_BY_CLASS: Record<string, SyntaxCategory | undefined> = {
  'hljs-keyword': 'keyword',
  'hljs-name': 'keyword',
  'hljs-selector-tag': 'keyword',
  'hljs-string': 'string',
  'hljs-regexp': 'string',
  'hljs-number': 'number',
  'hljs-literal': 'number',
  'hljs-comment': 'comment',
  'hljs-meta': 'comment',
  'hljs-title': 'name',
  'hljs-built_in': 'name',
  'hljs-type': 'name',
  'hljs-attr': 'name',
  'hljs-attribute': 'name',
  'hljs-selector-class': 'name',
  'hljs-selector-id': 'name',
};

/** Import this module on first use: the grammars are slow to load. */
export function createCodeHighlighter(): CodeHighlighter {
  const lowlight = createLowlight({
    bash,
    cpp,
    csharp,
    css,
    go,
    java,
    javascript,
    json,
    kotlin,
    python,
    rust,
    sql,
    swift,
    typescript,
    xml,
    yaml,
  });
  lowlight.registerAlias({ cpp: 'c', bash: 'shell' });
  return (code, language) =>
    lowlight.registered(language)
      ? flattenNodes(lowlight.highlight(language, code).children, 'plain')
      : [{ text: code, category: 'plain' }];
}

function flattenNodes(nodes: RootContent[], category: SyntaxCategory): CodeSpan[] {
  return nodes.flatMap(node => {
    if (node.type === 'text') return [{ text: node.value, category }];
    if (node.type !== 'element') return [];
    const [className] = [node.properties.className].flat();
    return flattenNodes(node.children, CATEGORY_BY_CLASS[String(className)] ?? category);
  });
}
