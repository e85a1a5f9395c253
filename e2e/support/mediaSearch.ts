import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { openApp, pickFiles, pressControl } from './app';

const VIDEO = readFileSync(join(__dirname, '../../test/fixtures/mediaSearch/scenes.webm'));

export async function openMediaSearch(page: Page, scenarioName: string): Promise<void> {
  await openApp(page, `mediaSearch/${scenarioName}`);
  await pressControl(page, /^Media Search,/);
}

export async function startIndexing(page: Page, scenarioName: string): Promise<void> {
  await openMediaSearch(page, scenarioName);
  await pressControl(page, 'Allow Photos access');
}

export async function openVideoFinder(page: Page, scenarioName: string): Promise<void> {
  await openMediaSearch(page, scenarioName);
  await pressControl(page, 'Search a video instead');
}

export function chooseVideo(page: Page, content: Buffer | string = VIDEO): Promise<void> {
  return pickFiles(page, 'Choose video', { 'Summer trip.webm': content });
}
