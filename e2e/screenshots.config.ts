import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import type { SceneOptions } from './support/scene';

const NARROW_VIEWPORT = { width: 320, height: 640 };

export default defineConfig<SceneOptions>(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.ts',
  outputDir: '../test-results/screenshots',
  globalSetup: './support/globalSetup.ts',
  use: {
    language: 'pt-BR',
    deviceScaleFactor: 2,
    screenshotDirectory: process.env.SCREENSHOT_DIRECTORY,
  },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'english', use: { language: 'en' } },
    { name: 'narrow', use: { viewport: NARROW_VIEWPORT } },
    { name: 'large-text', use: { viewport: NARROW_VIEWPORT, textScale: 1.3 } },
    // Shows what a screen has below the fold.
    { name: 'tall', use: { viewport: { width: 390, height: 1600 } } },
  ],
});
