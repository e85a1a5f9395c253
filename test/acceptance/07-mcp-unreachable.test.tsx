import { screen } from '@testing-library/react-native';
import { premium } from '../../dev/scenarios/agent';
import { BUILT_IN_SERVER } from '../../src/agent';
import { startMcpServers } from '../mcp/startMcpServers';
import { registerCleanup } from '../support/cleanup';
import { launchScenario, openTab, pressControl, typeText } from '../support/launchApp';

test('check 7, MCP unreachable: a server with a wrong URL is unreachable, and offers no tools', async () => {
  const servers = await startMcpServers();
  registerCleanup(servers.close);
  const phone = await launchScenario(premium);
  await openTab('Settings');
  await pressControl(/MCP Servers/);
  await pressControl('Add server');
  await typeText('Name', 'Wrong');
  await typeText('URL', `${servers.url}/wrong`);
  await pressControl('Save');
  await screen.findByText('Unreachable');

  await pressControl('Test');

  expect(await screen.findByText(/No MCP server answers at this URL/)).toBeVisible();
  expect(await screen.findByText('Unreachable')).toBeVisible();
  const tools = await (await phone.startRuntime()).toolbox.listTools();
  expect(tools.filter(tool => tool.target.server !== BUILT_IN_SERVER)).toEqual([]);
});
