// Redraws the app icon, splash and favicons from src/assets/logo.svg: `node dev/draw-icons.js`.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { launchOptions } from './chromium.js';

const GREEN = 'linear-gradient(135deg, #04452A, #00753D 55%, #00A556)';

const ICONS = [
  { path: 'src/assets/icon.png', size: 1024, mark: 0.7, ground: GREEN },
  { path: 'src/assets/adaptive-icon.png', size: 1024, mark: 0.46 },
  { path: 'src/assets/splash.png', size: 512, mark: 0.8 },
  { path: 'src/assets/favicon.png', size: 96, mark: 1 },
  { path: 'public/icon-192.png', size: 192, mark: 0.62, ground: GREEN },
  { path: 'public/icon-512.png', size: 512, mark: 0.62, ground: GREEN },
];

const logo = readFileSync('src/assets/logo.svg', 'utf8');
const browser = await chromium.launch(launchOptions);
for (const { path, size, mark, ground = 'none' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground} }
    svg { height: ${mark * 100}vh }
  </style>${logo}`);
  await page.screenshot({ path, omitBackground: ground === 'none' });
}
await browser.close();
