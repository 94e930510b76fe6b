import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** The rules that carry over to a phone. Those about HTML page structure do not. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
  'select-name',
];
const TRANSLATION_KEY_PATTERN = /^[a-z]\w*([:.][a-z]\w*)+$/;
const FILE_NAME_PATTERN = /\.(csv|ics|jpe?g|json|pdf|png|xlsx)$/;
const BROKEN_INTERPOLATION_PATTERN = /\{\{|\bundefined\b|\bNaN\b|\[object |returned an object/;

async function findAccessibilityProblems(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    runOnly => (window as unknown as { axe: typeof axe }).axe.run({ runOnly }),
    AXE_RULES,
  );
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(node => {
      const reason = id === 'color-contrast' ? node.any[0].message : help;
      return `${id}: ${reason}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`;
    }),
  );
}

async function findUntranslatedTexts(page: Page): Promise<string[]> {
  const texts = await page
    .locator('#root *, [role=dialog] *')
    .evaluateAll(elements =>
      elements.flatMap(element => [
        element.getAttribute('aria-label'),
        element.getAttribute('placeholder'),
        ...[...element.childNodes].map(node => node.nodeValue),
      ]),
    );
  return [...new Set(texts.map(text => text?.trim() ?? ''))]
    .filter(
      text =>
        (TRANSLATION_KEY_PATTERN.test(text) && !FILE_NAME_PATTERN.test(text)) ||
        BROKEN_INTERPOLATION_PATTERN.test(text),
    )
    .map(text => `untranslated: ${text}`);
}

/** Lists unlabelled controls, low contrast and untranslated keys on the current screen. */
export async function findScreenProblems(page: Page): Promise<string[]> {
  return [...(await findAccessibilityProblems(page)), ...(await findUntranslatedTexts(page))];
}
