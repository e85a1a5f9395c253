import { expect, test } from '@playwright/test';
import { startMcpServers } from '../test/mcp/startMcpServers';
import { openServers } from './support/agent';
import { findText, openTab, pressControl, typeText } from './support/app';
import { sendMessage } from './support/chat';

test('adds a server, and approves one of its tools after a restart', async ({ page }) => {
  const servers = await startMcpServers();
  try {
    await openServers(page, 'agent/premium');
    await pressControl(page, 'Add server');
    await typeText(page, 'Name', 'Everything');
    await typeText(page, 'URL', `${servers.url}/everything/sse`);
    await pressControl(page, 'Save');
    await expect(findText(page, 'Connected')).toBeVisible();

    await page.reload();
    await pressControl(page, 'Agent, Uses your tools');
    await sendMessage(page, 'Please echo this');
    await expect(findText(page, 'Run echo?')).toBeVisible();

    await page.reload();
    await openTab(page, 'Chats');
    await pressControl(page, /Please echo this/);
    await pressControl(page, 'Approve');
    await expect(findText(page, 'The tool answered: Echo: Please echo this')).toBeVisible();
  } finally {
    servers.close();
  }
});
