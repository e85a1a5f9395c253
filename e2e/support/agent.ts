import type { Page } from '@playwright/test';
import { openApp, openTab, pressControl } from './app';

export async function openAgent(page: Page, scenario: string): Promise<void> {
  await openApp(page, scenario);
  await pressControl(page, 'Agent, Uses your tools');
}

export async function openServers(page: Page, scenario: string): Promise<void> {
  await openApp(page, scenario);
  await openTab(page, 'Settings');
  await pressControl(page, /MCP Servers/);
}
