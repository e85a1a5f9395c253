import { AppError, type ErrorTexts } from '../common';
import { PREMIUM_ERROR_TEXTS } from '../premium';

export type McpErrorCode =
  | 'server_unreachable'
  | 'server_unauthorized'
  | 'server_redirected'
  | 'server_invalid'
  | 'server_disconnected'
  | 'server_tool_failed';

export class McpServerError extends AppError<McpErrorCode> {}

export const MCP_ERROR_TEXTS: ErrorTexts<McpErrorCode | 'offline'> = {
  ...PREMIUM_ERROR_TEXTS,
  offline: 'Needs internet',
  server_unreachable: 'The server didn’t answer. Check its URL, and that this phone can reach it.',
  server_unauthorized: 'The server refused access. Check its headers.',
  server_redirected: 'The server redirects to another site, so Atoll won’t use it.',
  server_invalid: 'No MCP server answers at this URL. Check the path and the transport.',
  server_disconnected: 'The server disconnected before it answered. The tool may have run.',
  server_tool_failed: 'The server reported an error.',
};
