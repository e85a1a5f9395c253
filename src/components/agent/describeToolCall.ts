import { BUILT_IN_SERVER, type ToolCall } from '../../agent';
import type { IconName } from '../../design';
import { parseHttpUrl } from '../../network';

interface ToolLabel {
  title: string;
  question: string;
  summary: string;
  icon: IconName;
}

export const BUILT_IN_TOOL_LABELS: Record<string, ToolLabel> = {
  calculator: {
    title: 'Calculator',
    question: 'Calculate this?',
    summary: 'Arithmetic and percentages',
    icon: 'calculator-variant-outline',
  },
  date_time: {
    title: 'Date and time',
    question: 'Check the date and time?',
    summary: 'Here or in any time zone',
    icon: 'clock-outline',
  },
  list_files: {
    title: 'List files',
    question: 'List your workspace files?',
    summary: 'In the workspace only',
    icon: 'folder-outline',
  },
  read_file: {
    title: 'Read file',
    question: 'Read this file?',
    summary: 'Text and PDF in the workspace',
    icon: 'file-document-outline',
  },
  write_file: {
    title: 'Write file',
    question: 'Save this file?',
    summary: 'Text files in the workspace',
    icon: 'file-edit-outline',
  },
  web_fetch: {
    title: 'Web fetch',
    question: 'Open a web page?',
    summary: 'Reads a public page',
    icon: 'web',
  },
};

/** Characters that draw nothing or reorder their neighbors, and so could hide part of an argument. */
const INVISIBLE_CHARACTER_PATTERN = /(?![\n\t\u200C\u200D])[\p{Cc}\p{Cf}]/gu;

export interface CallDescription extends Omit<ToolLabel, 'summary'> {
  source: string;
  /** Null when the call stays on the phone. */
  destinationText: string | null;
  argumentEntries: { name: string; value: string }[];
}

function revealCharacters(text: string): string {
  return text.replace(
    INVISIBLE_CHARACTER_PATTERN,
    character => `\\u{${character.codePointAt(0)?.toString(16)}}`
  );
}

function describeDestination(url: string | undefined): string {
  const host = parseHttpUrl(url ?? '')?.host;
  return host ? `This leaves your phone, to ${host}.` : 'This leaves your phone.';
}

export function describeToolCall({
  server,
  serverName,
  serverUrl,
  tool,
  argsJson,
}: ToolCall): CallDescription {
  const toolArguments = JSON.parse(argsJson);
  const argumentEntries = Object.entries(toolArguments).map(([name, value]) => ({
    name: revealCharacters(name),
    value: revealCharacters(
      typeof value === 'string' && value !== '' ? value : JSON.stringify(value, null, 2)
    ),
  }));
  const title = revealCharacters(tool);
  if (server !== BUILT_IN_SERVER) {
    return {
      title,
      question: `Run ${title}?`,
      icon: 'server-network-outline',
      source: `${serverName} · MCP server`,
      destinationText: describeDestination(serverUrl ?? ''),
      argumentEntries,
    };
  }
  const label = Object.hasOwn(BUILT_IN_TOOL_LABELS, tool)
    ? BUILT_IN_TOOL_LABELS[tool]
    : { title, question: `Run ${title}?`, icon: 'tools' as const };
  return {
    ...label,
    question: toolArguments.overwrite === true ? 'Replace this file?' : label.question,
    source: `${label.title} · built in`,
    destinationText: tool === 'web_fetch' ? describeDestination(toolArguments.url) : null,
    argumentEntries,
  };
}
