import { test } from '@playwright/test';
import { openAgent, openServers } from './support/agent';
import { openApp, openTab, pickFiles, pressControl, setPhoneState, typeText } from './support/app';
import { captureScreen } from './support/captureScreen';
import { openConversation, sendMessage } from './support/chat';

test('a new agent chat', async ({ page }) => {
  await openAgent(page, 'common/sampleModels');
  await captureScreen(page, 'agent-new', 'What should I do?');
  await pressControl(page, /Save a file/);
  await captureScreen(page, 'agent-card-local', 'Save this file?');
  await pressControl(page, 'Approve');
  await pressControl(page, /Write file.*Done/);
  await captureScreen(page, 'agent-card-done', 'The tool answered');
  await sendMessage(page, 'What time is it in Tokyo?');
  await pressControl(page, 'Deny');
  await captureScreen(page, 'agent-card-denied', 'You denied that step');
});

test('a call that leaves the phone', async ({ page }) => {
  await openConversation(page, 'agent/history', /Trip budget/);
  await captureScreen(page, 'agent-card-web', 'Open a web page?');
  await setPhoneState(page, { isOnline: false });
  await captureScreen(page, 'agent-card-offline', 'Needs internet');
  await setPhoneState(page, { isOnline: true });
  await pressControl(page, 'Approve');
  await captureScreen(page, 'agent-card-running', /^Web fetch$/);
  await pressControl(page, 'Stop');
  await captureScreen(page, 'agent-card-stopped', 'You stopped this answer');
});

test('stored agent chats', async ({ page }) => {
  await openApp(page, 'agent/history');
  await openTab(page, 'Chats');
  await captureScreen(page, 'agent-chats', 'Trip budget');
  for (const [title, name, expectedText] of [
    ['Evening lights', 'agent-card-mcp', 'Run set_lights?'],
    ['Ferry times', 'agent-card-errors', 'kept trying'],
    ['Meeting notes', 'agent-card-interrupted', 'Atoll closed during this step'],
    ['Older model', 'agent-unsupported', 'can’t use tools'],
  ]) {
    await pressControl(page, new RegExp(title));
    await captureScreen(page, name, expectedText);
    await pressControl(page, 'Back');
  }
});

test('tools and workspace', async ({ page }) => {
  await openAgent(page, 'agent/history');
  await pressControl(page, '9 tools');
  await captureScreen(page, 'agent-tools', 'The agent asks');
  await pressControl(page, /^Workspace/);
  await captureScreen(page, 'agent-workspace-empty', 'No files yet');
  await pickFiles(page, 'Add files', {
    'Budget.csv': 'item,euros\nFerry,84\nHouse,1200',
    'Ideas.md': 'Swim',
  });
  await captureScreen(page, 'agent-workspace', 'Ideas.md');
  await pressControl(page, /Budget/);
  await captureScreen(page, 'agent-workspace-file', 'Ferry,84');
});

test('adding a server', async ({ page }) => {
  await openServers(page, 'agent/premium');
  await captureScreen(page, 'mcp-empty', 'No servers yet');
  await pressControl(page, 'Add server');
  await typeText(page, 'URL', 'http://home.example:8123/mcp');
  await pressControl(page, 'Add header');
  await pressControl(page, 'Save');
  await captureScreen(page, 'mcp-form', 'Enter a name.');
  await pressControl(page, /^(Back|Close|Cancel)$/);
  await captureScreen(page, 'mcp-form-discard', /^Discard/);
});

test('server states', async ({ page }) => {
  await openServers(page, 'agent/history');
  await captureScreen(page, 'mcp-list', 'Music library');
  for (const [title, name, expectedText] of [
    ['Home', 'mcp-connected', 'unlock_door'],
    ['Work wiki', 'mcp-unreachable', 'refused access'],
    ['Recipes', 'mcp-untested', 'Test the server'],
  ]) {
    await pressControl(page, new RegExp(`^${title}`));
    await captureScreen(page, name, expectedText);
    await pressControl(page, 'Back');
  }
  await pressControl(page, /^Recipes/);
  await pressControl(page, 'Test');
  await captureScreen(page, 'mcp-testing', 'Testing…');
});

test('servers without internet or Premium', async ({ page }) => {
  await openServers(page, 'agent/history');
  await setPhoneState(page, { isOnline: false });
  await captureScreen(page, 'mcp-offline', 'Needs internet');
  await openServers(page, 'agent/lapsed');
  await captureScreen(page, 'mcp-lapsed', 'Music library');
});
