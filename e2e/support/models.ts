import type { Page } from '@playwright/test';
import { findControl, findText, openTab, pressControl, typeText } from './app';

/** Deletes a model from a second page of the same install, so that Home still offers its feature. */
export async function deleteModelElsewhere(page: Page, name: RegExp): Promise<void> {
  const otherPage = await page.context().newPage();
  await otherPage.goto(page.url());
  await openTab(otherPage, 'Models');
  await pressControl(otherPage, name);
  await pressControl(otherPage, 'Delete');
  await pressControl(otherPage, 'Delete model');
  await findText(otherPage, name).waitFor({ state: 'hidden' });
  await otherPage.close();
}

export async function searchHub(page: Page, query: string): Promise<void> {
  await typeText(page, 'Search the hub', query);
  await findControl(page, 'Search the hub', 'textbox').press('Enter');
}
