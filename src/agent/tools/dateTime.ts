import { ToolError } from '../agentErrors';
import type { BuiltInTool } from '../agentTool';

export function formatDateTime(date: Date, timeZone: string | undefined): string {
  try {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'long',
      year: 'numeric',
      month: 'long',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
    });
    return `${format.format(date)} (${timeZone ?? format.resolvedOptions().timeZone})`;
  } catch {
    throw new ToolError(
      'arguments_invalid',
      `time_zone must be an IANA name such as "Europe/Paris", but is "${timeZone}"`
    );
  }
}

export const DATE_TIME_TOOL: BuiltInTool = {
  name: 'date_time',
  description: 'Gets the current date and time, here or in an IANA time zone such as Asia/Tokyo.',
  inputSchema: {
    type: 'object',
    properties: { time_zone: { type: 'string' } },
    additionalProperties: false,
  },
  runTool: async ({ time_zone: timeZone }) =>
    formatDateTime(new Date(), (timeZone as string | undefined) || undefined),
};
