const LOGO_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 64 64">
    <circle cx="32" cy="32" r="31" fill="#4d5b31" />
    <path d="M20 50C24 36 32 24 44 15" fill="none" stroke="#f5f0dc" stroke-width="1.6" />
    <path d="M26 36C18 33 17 24 19 19C26 22 28 30 26 36Z" fill="#f5f0dc" />
    <path d="M31 29C37 25 46 27 50 31C44 35 36 34 31 29Z" fill="#f5f0dc" />
    <path d="M35 23C31 19 32 12 35 9C39 13 38 19 35 23Z" fill="#f5f0dc" />
    <ellipse cx="34" cy="43" rx="4.5" ry="6" transform="rotate(-35 34 43)" fill="#c9d17a" />
  </svg>`;

/** Returns a PNG logo in the form that a Playwright file chooser takes. */
export async function createLogoFile(browser) {
  const page = await browser.newPage({ isMobile: false });
  await page.setContent(LOGO_SVG);
  const buffer = await page.locator('svg').screenshot({ omitBackground: true });
  await page.close();
  return { name: 'logo.png', mimeType: 'image/png', buffer };
}
