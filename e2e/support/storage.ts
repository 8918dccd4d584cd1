import type { Page } from '@playwright/test';
import { openTab, pressButton } from './navigation';

export async function openStorageScreen(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Storage/);
}
