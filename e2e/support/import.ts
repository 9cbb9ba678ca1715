import type { Page } from '@playwright/test';

export async function chooseImportFile(page: Page, content: string | Buffer, name = 'fleet.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
