// Renders the PNG files in assets/ from assets/mark.svg, with the Chromium at CHROMIUM_PATH.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const ASSETS_URL = new URL('../assets/', import.meta.url);
const BLUE = '#2468C4';
const BLUE_GRADIENT = 'linear-gradient(160deg, #3583E2, #1F5BB0)';

const ICONS = [
  // The App Store rejects an icon with an alpha channel.
  { name: 'icon', size: 1024, background: BLUE_GRADIENT, isOpaque: true },
  // Android masks an adaptive icon to its central two thirds.
  { name: 'adaptive-icon', size: 1024, scale: 0.7 },
  { name: 'splash-icon', size: 1024, background: 'white', color: BLUE, radius: '30%' },
  { name: 'favicon', size: 96, background: BLUE_GRADIENT, radius: '24%', scale: 1.2 },
  { name: 'notification-icon', size: 96, scale: 1.35 },
];

const markSvg = await readFile(new URL('mark.svg', ASSETS_URL), 'utf8');
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage();

for (const { name, size, isOpaque = false, ...style } of ICONS) {
  const { background = 'none', color = 'white', radius = 0, scale = 1 } = style;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { margin: 0; overflow: hidden }
      div { background: ${background}; color: ${color}; border-radius: ${radius} }
      svg { display: block; scale: ${scale} }
    </style>
    <div>${markSvg}</div>`);
  await page.screenshot({
    path: fileURLToPath(new URL(`${name}.png`, ASSETS_URL)),
    omitBackground: !isOpaque,
  });
}

await browser.close();
