// Renders the logo into the icons of assets/images/. The splash screen uses the adaptive icon.
import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../../e2e/support/getLaunchOptions.js';

const LOGO_CENTER = 32;
/** The geometry of src/components/Logo.jsx, in its 64-unit square. */
const LOGO_SHAPES = `
  <polygon points="25,15 52,15 48,24 21,24" />
  <polygon points="16,27.5 52,27.5 48,36.5 12,36.5" opacity="0.65" />
  <polygon points="16,40 43,40 39,49 12,49" />`;

const IMAGES = [
  { name: 'icon', pixelSize: 1024, viewBoxSize: 64, background: '#15803d' },
  // Android masks an adaptive icon to a circle of 66/108 of its width.
  { name: 'adaptive-icon', pixelSize: 1024, viewBoxSize: 104, background: 'transparent' },
  { name: 'notification-icon', pixelSize: 96, viewBoxSize: 46, background: 'transparent' },
];

const browser = await chromium.launch(getLaunchOptions());
for (const { name, pixelSize, viewBoxSize, background } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: pixelSize, height: pixelSize } });
  const origin = LOGO_CENTER - viewBoxSize / 2;
  const viewBox = [origin, origin, viewBoxSize, viewBoxSize].join(' ');
  await page.setContent(`
    <body style="margin: 0; background: ${background}">
      <svg viewBox="${viewBox}" fill="white">${LOGO_SHAPES}</svg>
    </body>`);
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
}
await browser.close();
