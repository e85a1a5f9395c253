import type { McpService } from '../mcp';
import type { Connectivity, FileSystem } from '../native';
import type { Network } from '../network';
import { BUILT_IN_SERVER, type AgentTool, type BuiltInTool } from './agentTool';
import { CALCULATOR_TOOL } from './tools/calculator';
import { DATE_TIME_TOOL } from './tools/dateTime';
import { createFileTools } from './tools/files';
import { createWebFetchTool } from './tools/webFetch';
import type { Workspace } from './workspace';

const MAX_NAME_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 400;

export interface Toolbox {
  /** The tools that can run now. */
  listTools(): Promise<AgentTool[]>;
}

interface ToolboxDependencies {
  connectivity: Connectivity;
  fileSystem: FileSystem;
  mcp: McpService;
  network: Network;
  workspace: Workspace;
}

function addBuiltInTarget(tool: BuiltInTool): AgentTool {
  return {
    ...tool,
    target: { server: BUILT_IN_SERVER, serverName: null, serverUrl: null, tool: tool.name },
  };
}

/** Tool templates and grammars accept only these characters in a name. */
function createUniqueName(serverName: string, toolName: string, tools: AgentTool[]): string {
  const baseName =
    `${serverName.toLowerCase()}_${toolName}`
      .replace(/\W+/g, '_')
      .replace(/^[\d_]+/, '')
      .slice(-MAX_NAME_LENGTH) || 'tool';
  const usedNames = new Set(tools.map(tool => tool.name));
  let name = baseName;
  for (let suffix = 2; usedNames.has(name); suffix++) name = `${baseName}_${suffix}`;
  return name;
}

export function createToolbox({
  connectivity,
  fileSystem,
  mcp,
  network,
  workspace,
}: ToolboxDependencies): Toolbox {
  const localTools = [CALCULATOR_TOOL, DATE_TIME_TOOL, ...createFileTools(workspace, fileSystem)];
  const webFetchTool = createWebFetchTool(network);

  return {
    async listTools() {
      const builtInTools = connectivity.getState().isOnline
        ? [...localTools, webFetchTool]
        : localTools;
      const tools = builtInTools.map(addBuiltInTarget);
      for (const server of await mcp.listUsableServers()) {
        for (const { name, description, inputSchema } of server.tools.filter(
          tool => tool.isEnabled
        )) {
          tools.push({
            name: createUniqueName(server.name, name, tools),
            description: description.slice(0, MAX_DESCRIPTION_LENGTH),
            inputSchema,
            target: {
              server: server.id,
              serverName: server.name,
              serverUrl: server.url,
              tool: name,
            },
            runTool: (toolArguments, signal) => mcp.callTool(server, name, toolArguments, signal),
          });
        }
      }
      return tools;
    },
  };
}
