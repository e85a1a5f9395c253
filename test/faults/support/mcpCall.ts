import { createFakeLlm } from '../../../dev/fakes/fakeLlm';
import { startMcpServers } from '../../mcp/startMcpServers';
import { askAgent, createCallReply, decideLastCall, listCalls } from '../../support/agent';
import { registerCleanup } from '../../support/cleanup';
import { MARKER_TEXT, type Operation } from './operations';

/** Is not in `OPERATIONS`, because it makes requests, to a server on loopback. */
export const MCP_CALL: Operation = {
  name: 'MCP call',
  overrides: {
    llm: createFakeLlm({
      getReply: ({ messages }) =>
        messages.at(-1).role === 'user'
          ? createCallReply('everything_echo', { message: MARKER_TEXT })
          : { text: 'Echoed.', reasoning: '' },
    }),
  },
  async seedData({ mcp }) {
    const servers = await startMcpServers();
    registerCleanup(servers.close);
    const url = `${servers.url}/everything/http`;
    await mcp.testServer(
      await mcp.saveServer({ name: 'Everything', url, transport: 'http', headers: [] })
    );
  },
  async runOperation(runtime) {
    await askAgent(runtime);
    if ((await listCalls(runtime)).at(-1)?.status === 'proposed')
      await decideLastCall(runtime, 'approved');
  },
  resultQuery: `select id from tool_calls where result_json like '%Echo: ${MARKER_TEXT}%'
    and message_id in (select id from messages where status = 'complete')`,
};
