import { expect, test } from '@playwright/test';
import { buildPdf, createLeasePages } from '../test/documents/buildPdf';
import { findText, pressControl } from './support/app';
import { attachFile, openNewChat, sendMessage } from './support/chat';

test('a page chip opens the passage that an answer about a PDF used', async ({ page }) => {
  await openNewChat(page, 'chatMemory/longChat');
  await attachFile(page, 'PDF or text file', { 'lease.pdf': buildPdf(createLeasePages()) });
  await expect(findText(page, '14 pages')).toBeVisible();

  await sendMessage(page, 'Can I bring my dog?');
  await pressControl(page, 'Page 11');

  await expect(findText(page, 'refundable deposit of $300')).toBeVisible();
});
