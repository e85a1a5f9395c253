import { formatBytes } from '../../common';
import type { FileSystem } from '../../native';
import type { BuiltInTool } from '../agentTool';
import { readWorkspaceText } from '../readWorkspaceText';
import type { Workspace } from '../workspace';

export function createFileTools(workspace: Workspace, fileSystem: FileSystem): BuiltInTool[] {
  return [
    {
      name: 'list_files',
      description: 'Lists the files in the workspace.',
      inputSchema: { type: 'object', properties: {}, additionalProperties: false },
      async runTool() {
        const lines = workspace.store
          .getState()
          .files.map(({ name, sizeBytes }) => `${name} (${formatBytes(sizeBytes)})`);
        return lines.join('\n') || 'The workspace is empty';
      },
    },
    {
      name: 'read_file',
      description: 'Reads a text or PDF file in the workspace.',
      inputSchema: {
        type: 'object',
        properties: { name: { type: 'string' } },
        required: ['name'],
        additionalProperties: false,
      },
      runTool: ({ name }, signal) => readWorkspaceText(fileSystem, name as string, signal),
    },
    {
      name: 'write_file',
      description: 'Writes a text file in the workspace.',
      inputSchema: {
        type: 'object',
        properties: {
          name: { type: 'string' },
          text: { type: 'string' },
          overwrite: { type: 'boolean' },
        },
        required: ['name', 'text'],
        additionalProperties: false,
      },
      async runTool({ name, text, overwrite }) {
        await workspace.writeText(name as string, text as string, overwrite === true);
        return `Saved ${name}`;
      },
    },
  ];
}
