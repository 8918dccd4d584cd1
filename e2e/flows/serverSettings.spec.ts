import { addresses } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { launchApp, openTab, pressButton } from '../support/navigation';

const CASES = [
  { name: 'an Earshot server', address: `${addresses.serverUrl}/`, expectedText: 'Connected' },
  {
    name: 'another server',
    address: addresses.standInUrl,
    expectedText: 'No Earshot server answers at this address.',
  },
];

for (const { name, address, expectedText } of CASES) {
  test(`the connection test recognizes ${name}`, async ({ page }) => {
    await launchApp(page);
    await openTab(page, 'Settings');
    await pressButton(page, /^Server/);

    await page.getByRole('textbox').fill(address);
    await pressButton(page, 'Test and save');

    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  });
}
