// Prints each text file in test/documents to a PDF. Needs the Noto fonts for Arabic, Hebrew and CJK.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from 'playwright-core';
import { findChromium } from '../dev/server/findChromium';

const DIRECTORY = join(__dirname, '../test/documents');
const STYLE = `font: 18px 'Noto Naskh Arabic', 'Noto Sans Hebrew', 'Noto Sans CJK JP'; margin: 60px`;

async function printFixtures(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const fileName of readdirSync(DIRECTORY).filter(name => name.endsWith('.txt'))) {
    const lines = readFileSync(join(DIRECTORY, fileName), 'utf8').trim().split('\n');
    await page.setContent(
      `<body style="${STYLE}">${lines.map(line => `<p dir="auto">${line}</p>`).join('')}`
    );
    await page.pdf({ path: join(DIRECTORY, fileName.replace('.txt', '.pdf')), format: 'A5' });
  }
  await browser.close();
}

void printFixtures();
