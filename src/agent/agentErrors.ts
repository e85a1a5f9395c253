import { AppError, type ErrorTexts } from '../common';
import { DOCUMENT_ERROR_TEXTS, type DocumentErrorCode } from '../documents';
import { MCP_ERROR_TEXTS } from '../mcp';
import type { HttpErrorCode } from '../native';

export const MAX_STEP_COUNT = 8;

/** Ends the reply. */
export type AgentErrorCode =
  | 'tools_unsupported'
  | 'tools_too_large'
  | 'step_limit'
  | 'call_repeated'
  | 'call_not_approved'
  | 'call_not_proposed';

export class AgentError extends AppError<AgentErrorCode> {}

export const AGENT_ERROR_TEXTS: ErrorTexts<AgentErrorCode> = {
  tools_unsupported: 'This model can’t use tools. Choose another model, or use Chat.',
  tools_too_large:
    'This is more than the model can hold at once. Turn off some MCP tools, or ask for less.',
  step_limit: `The agent stopped after ${MAX_STEP_COUNT} steps. Ask it to continue, or split the task.`,
  call_repeated: 'The agent stopped because it kept trying the same step. Rephrase your request.',
  call_not_approved: 'This step wasn’t approved, so it didn’t run.',
  call_not_proposed: 'This step was already decided.',
};

/** Ends one call. The model reads the error's message, and the loop goes on. */
export type ToolErrorCode =
  | 'tool_unavailable'
  | 'arguments_invalid'
  | 'expression_invalid'
  | 'address_blocked'
  | 'page_failed'
  | 'page_unreadable'
  | 'file_name_invalid'
  | 'file_missing'
  | 'file_exists'
  | 'file_too_large';

export class ToolError extends AppError<ToolErrorCode> {}

export const TOOL_ERROR_TEXTS: ErrorTexts<
  ToolErrorCode | DocumentErrorCode | HttpErrorCode | 'interrupted'
> = {
  ...DOCUMENT_ERROR_TEXTS,
  ...MCP_ERROR_TEXTS,
  // The file tools do not recognize text, so the documents' advice to get a model would not help.
  document_scanned: 'This PDF has no text to read. If it’s a scan, attach it to a message instead.',
  tool_unavailable: 'This tool isn’t available now, so nothing ran.',
  arguments_invalid: 'The model’s request didn’t fit this tool.',
  expression_invalid: 'This can’t be calculated.',
  address_blocked: 'Atoll doesn’t open addresses on this phone or a private network.',
  page_failed: 'The site answered with an error.',
  page_unreadable: 'This page has no text to read.',
  file_name_invalid: 'A file can’t have this name.',
  file_missing: 'The workspace has no file with this name.',
  file_exists: 'A file with this name exists, and was left as it is.',
  file_too_large: 'This file is too large. The limit is 50 MB.',
  timeout: 'No answer after 30 seconds.',
  aborted: 'You stopped this step.',
  interrupted: 'Atoll closed during this step. It may have run, and won’t run again.',
  connection_failed: 'The site couldn’t be reached.',
  response_too_large: 'This page is larger than 2 MB.',
};
