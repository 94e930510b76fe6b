import { buildEntry, buildReceipt, buildSource, createTestId } from '../test/builders';
import { expect, openApp, test } from './support';
import {
  fillEntryForm,
  getEntryRows,
  openEntriesTab,
  openEntry,
  openEntryForm,
  saveEntryForm,
} from './support/entryForm';

test.use({ now: '2027-01-11T09:00:00-03:00' });

const source = buildSource({ nightValueCents: 140000, weekendValueCents: 160000 });
const openRepeat = page => page.getByRole('button', { name: 'Repeat' }).tap();

test.describe('a new series', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.seed({ sources: [source], entries: [] });
    await openApp(page, account);
  });

  test('a year of Tuesday nights takes eight taps', async ({ page, secondPage, account }) => {
    await page.getByRole('button', { name: 'Add entry' }).tap();
    await page.getByRole('checkbox', { name: 'Night' }).tap();
    await page.getByRole('button', { name: 'Repeat' }).tap();
    await page.getByRole('checkbox', { name: 'Tuesday' }).tap();
    await page.getByRole('checkbox', { name: 'Monday' }).tap();
    await page.getByRole('radio', { name: '12 months' }).tap();
    await expect(page.getByRole('dialog')).toContainText('52 entries · R$72,800.00');
    await page.getByRole('button', { name: 'Apply' }).tap();
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(page.getByRole('status')).toContainText('52 entries saved');

    await openApp(secondPage, account);
    await openEntriesTab(secondPage);
    await expect(secondPage.getByRole('heading', { name: /^Tuesday/ })).toHaveCount(3);
  });

  test('picked dates each get their own value', async ({ page }) => {
    await openEntryForm(page);
    await openRepeat(page);
    await page.getByRole('radio', { name: 'Pick dates' }).tap();
    await page.getByRole('checkbox', { name: 'Saturday, January 16' }).tap();
    await page.getByRole('button', { name: 'Apply' }).tap();
    await saveEntryForm(page);
    await openEntriesTab(page);
    await expect(getEntryRows(page)).toHaveText([/R\$1,600\.00/, /R\$1,200\.00/]);
  });

  test('a salary repeats monthly', async ({ page }) => {
    await openEntryForm(page);
    await fillEntryForm(page, { type: 'Salary', gross: '7200', date: '2027-01-31' });
    await openRepeat(page);
    await expect(page.getByRole('dialog')).toContainText('3 entries · R$21,600.00');
    await expect(page.getByRole('dialog')).toContainText('from Jan 31 to Mar 31');
  });

  test('a rule without dates says so and cannot be applied', async ({ page }) => {
    await openEntryForm(page);
    await openRepeat(page);
    await page.getByRole('checkbox', { name: 'Monday' }).tap();
    await expect(page.getByRole('alert')).toContainText('No date fits this rule');
    await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });
});

test.describe('a saved series', () => {
  const SECOND_OCCURRENCE_ROW = 2;

  test.beforeEach(async ({ page, account }) => {
    const seriesId = createTestId();
    const entries = [
      buildEntry({ seriesId, serviceDate: '2027-01-05' }),
      buildEntry({ seriesId, serviceDate: '2027-01-12' }),
      buildEntry({ seriesId, serviceDate: '2027-01-19', receipts: [buildReceipt()] }),
      buildEntry({ seriesId, serviceDate: '2027-01-26' }),
    ];
    await account.seed({ sources: [source], entries });
    await openApp(page, account);
    await openEntry(page, SECOND_OCCURRENCE_ROW);
  });

  for (const [scope, expected] of [
    ['Only this entry', [/1,200/, /1,200/, /1,500/, /1,200/]],
    ['This and the following', [/1,500/, /1,200/, /1,500/, /1,200/]],
  ] as const) {
    test(`an edit applies to "${scope}"`, async ({ page }) => {
      await page.getByRole('button', { name: 'Edit' }).tap();
      await fillEntryForm(page, { gross: '1500' });
      await page.getByRole('button', { name: 'Save' }).tap();
      await page.getByRole('button', { name: scope }).tap();
      await expect(getEntryRows(page)).toHaveText([...expected]);
    });
  }

  test('a double tap on a scope deletes once, so Undo restores the entry', async ({ page }) => {
    await page.getByRole('button', { name: 'Delete entry' }).tap();
    await page.getByRole('button', { name: 'Only this entry' }).dblclick();
    await page.getByRole('button', { name: 'Undo' }).tap();
    await expect(getEntryRows(page)).toHaveCount(4);
  });

  test('deleting this and the following keeps a received entry', async ({ page }) => {
    await page.getByRole('button', { name: 'Delete entry' }).tap();
    await page.getByRole('button', { name: 'This and the following' }).tap();
    await expect(getEntryRows(page)).toHaveText([/Received/, /Due Feb 10/]);
  });
});

test('any entry starts a series without being copied', async ({ page, account }) => {
  await account.seed({ sources: [source], entries: [buildEntry({ serviceDate: '2027-01-05' })] });
  await openApp(page, account);
  await openEntry(page);
  await openRepeat(page);
  await page.getByRole('button', { name: 'Apply' }).tap();
  await saveEntryForm(page);
  await expect(getEntryRows(page)).toHaveCount(4);
});
