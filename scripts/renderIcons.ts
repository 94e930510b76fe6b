/** Renders assets/icon.svg into the iOS asset catalog. Android draws its icons as vectors. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { findChromium } from '../dev/findChromium';

const CATALOG_DIRECTORY = 'ios/Provento/Images.xcassets';
const IMAGES = [
  // The App Store rejects an icon with transparency, and iOS rounds the corners itself.
  { file: 'AppIcon.appiconset/AppIcon.png', size: 1024, cornerRadius: 0 },
  { file: 'LaunchLogo.imageset/LaunchLogo@3x.png', size: 288, cornerRadius: 80 },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { file, size, cornerRadius } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block; border-radius: ${cornerRadius}px }</style>${svg}`,
    );
    await page.screenshot({
      path: `${CATALOG_DIRECTORY}/${file}`,
      omitBackground: cornerRadius > 0,
    });
  }
  await browser.close();
}

void renderIcons();
