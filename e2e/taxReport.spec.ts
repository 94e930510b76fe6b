import Papa from 'papaparse';
import { readPdfTexts } from '../test/pdf';
import { expect, openApp, readSharedFile, test } from './support';

test.use({ now: '2026-08-15T12:00:00-03:00' });

test.beforeEach(async ({ page, demoAccount }) => {
  await openApp(page, demoAccount);
  await page.getByRole('button', { name: 'Tax report' }).tap();
});

test('Acceptance 9: the exported CSV has the per-source totals of the screen', async ({ page }) => {
  await page.getByRole('radio', { name: 'By source' }).tap();
  const file = await readSharedFile(page.getByRole('button', { name: 'Export CSV' }));
  const rows = Papa.parse<string[]>(file.content.toString('utf8'), { delimiter: ',' }).data;
  expect(file.name).toBe('provento-tax-report-2026.csv');

  const cards = await page.getByTestId('source-card').all();
  expect(cards.length).toBeGreaterThan(2);
  for (const card of cards) {
    const name = await card.getByRole('heading').innerText();
    const amounts = (await card.getByText(/^-?R\$/).allInnerTexts()).map(text =>
      text.replace(/R\$|,/g, ''),
    );
    expect(rows).toContainEqual([name, 'Total', ...amounts]);
  }
});

test('the PDF has the amounts even while the screen hides them', async ({ page }) => {
  const grossText = await page
    .getByTestId('payer-card')
    .first()
    .getByText(/^R\$/)
    .first()
    .innerText();
  await page.getByRole('button', { name: 'Hide amounts' }).tap();
  const file = await readSharedFile(page.getByRole('button', { name: 'Export PDF' }));
  const [texts] = await readPdfTexts(file.content);
  expect(texts[1]).toContain('Name: Helena Prado · CPF: 529.982.247-25');
  expect(texts).toContain(grossText.replace('R$', ''));
});

test('export says that it needs a connection', async ({ page }) => {
  await expect(page.getByTestId('payer-card').first()).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Export CSV' }).tap();
  await expect(page.getByText(/^Exporting needs a connection/)).toBeVisible();
});
