import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { test, type Fixtures, type Options } from './fixtures';
import { findScreenProblems } from './screenAudit';

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };
/** Icons and tab labels turn off `allowFontScaling`. */
const UNSCALED_TEXT = '[style*="MaterialDesignIcons"], [role="tablist"]';
const SETTLE_INTERVAL_MS = 200;
const MAX_SETTLE_ATTEMPTS = 8;

export interface SceneOptions extends Options {
  textScale: number;
  screenshotDirectory: string;
}

interface SceneContext extends Pick<Fixtures, 'today' | 't'>, Pick<Options, 'language'> {
  page: Page;
  /** Saves and checks an intermediate state, as `<scene>-<stepName>`. */
  capture(stepName: string): Promise<void>;
}

const sceneTest = test.extend<Omit<SceneOptions, keyof Options>>({
  textScale: [1, { option: true }],
  screenshotDirectory: ['', { option: true }],
});

async function emulatePhone(page: Page, textScale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  // Like a phone's font scale, this enlarges text and line height but not boxes.
  await page.addInitScript(
    css => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(css);
      document.adoptedStyleSheets.push(styleSheet);
    },
    `body { text-size-adjust: ${textScale * 100}% } ${UNSCALED_TEXT} { text-size-adjust: none }`,
  );
}

/** Waits for two equal frames, but not for an endless animation such as a skeleton. */
async function saveSettledScreenshot(page: Page, file: string): Promise<void> {
  let previousImage: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot({ path: file });
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}

/** Registers a screenshot: `showScene` opens the app and leaves it in the state to capture. */
export function defineScene(
  name: string,
  showScene: (context: SceneContext) => Promise<void>,
): void {
  sceneTest(name, async ({ page, today, t, language, textScale, screenshotDirectory }, info) => {
    const captureScreen = async (fileStem: string) => {
      const file = path.join(screenshotDirectory, `${fileStem}.${info.project.name}.png`);
      await saveSettledScreenshot(page, file);
      const problems = await findScreenProblems(page);
      expect.soft(problems.length, [`Problems in ${file}`, ...problems].join('\n- ')).toBe(0);
    };
    await emulatePhone(page, textScale);
    await showScene({
      page,
      today,
      t,
      language,
      capture: step => captureScreen(`${name}-${step}`),
    });
    await captureScreen(name);
  });
}
