import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { PALETTES } from '../../src/lib/theme';
import { chromiumOptions } from '../../test/support/chromium';

const { accent, page: ground, violet } = PALETTES.dark;
const GLOW = `radial-gradient(at 50% 52%, ${accent}55, transparent 62%), radial-gradient(at 100% 100%, ${violet}66, transparent 60%), ${ground}`;

/** `share` is how much of the picture the mark fills. Android masks an adaptive icon to its middle. */
const PICTURES = [
  { name: 'icon', size: 1024, share: 68, color: accent, background: GLOW },
  { name: 'adaptive-icon', size: 1024, share: 50, color: accent, background: 'none' },
  { name: 'notification-icon', size: 96, share: 96, color: 'white', background: 'none' },
  { name: 'splash', size: 512, share: 72, color: accent, background: 'none' },
];

const mark = await readFile('assets/mark.svg', 'utf8');
const browser = await chromium.launch(chromiumOptions());
for (const { name, size, share, color, background } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<!doctype html><style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; color: ${color}; background: ${background} }
    svg { width: ${share}% }
  </style>${mark}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
