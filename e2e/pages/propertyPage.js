export const TEXT_FILE = { name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('Text') };

export async function openProperty({ page, openMenuEntry }) {
  await openMenuEntry('Settings');
  await page.getByRole('button', { name: /^Property|name and logo/i }).click();
}

export async function chooseLogo(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose image|Replace)$/ }).click();
  await (await fileChooser).setFiles(file);
}
