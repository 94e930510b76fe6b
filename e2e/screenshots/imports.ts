import { buildEntry, buildSource } from '../../test/builders';
import { createAccount, openApp, defineScene } from '../support';
import { createCsv, openImport, pickSpreadsheet, tapContinue } from '../support/spreadsheets';

const LONG_NAME =
  'Irmandade da Santa Casa de Misericórdia de São José do Rio Preto, Pronto-Socorro';

async function openPickStep(page, t) {
  const account = await createAccount();
  await account.seed({
    sources: [buildSource()],
    entries: [buildEntry({ serviceDate: '2026-01-05' })],
  });
  await openApp(page, account);
  await openImport(page, t);
}

defineScene('import-pick', async ({ page, t, capture }) => {
  await openPickStep(page, t);
  await capture('start');
  await pickSpreadsheet(page, t, createCsv(['Anotações']));
  await page.getByRole('alert').waitFor();
  await capture('refused');
  await page.route('**/imports/preview', () => {});
  await pickSpreadsheet(page, t, createCsv(['Data;Valor']));
  await page.getByText(t('imports:pick.reading')).waitFor();
});

defineScene('import-offline', async ({ page, t }) => {
  await openPickStep(page, t);
  await page.getByRole('button', { name: t('imports:pick.choose') }).waitFor();
  await page.context().setOffline(true);
  await page.getByText(t('imports:pick.offline')).waitFor();
});

defineScene('import-steps', async ({ page, t, capture }) => {
  await openPickStep(page, t);
  const lines = [
    'Data;Local;Horário;Valor (R$);Pago?;Repasse;Leito',
    '05/01/2026;HOSP. STA. CLARA;7h às 19h;R$ 1.200,00;sim;;12',
    '03/02/2026;UPA Conceição;19-07h;1.244,87;;300;',
    `21/03/2026;${LONG_NAME};07:00-07:00;9.999.999,99;ok;;`,
    '31/04/2026;UPA Conceição;19-07h;900;sim;;',
    '07/05/2026;UPA Conceição;19-07h;a combinar;sim;;',
  ];
  await pickSpreadsheet(page, t, createCsv(lines));
  await page.getByText(t('imports:columns.hint')).waitFor();
  await capture('columns');
  await page.getByRole('button', { name: 'Leito' }).tap();
  await capture('field');
  await page.getByRole('radio', { name: t('imports:fields.note') }).tap();
  await tapContinue(page, t);
  await page.getByText(t('imports:questions.linkAll')).waitFor();
  await capture('questions');
  await page.getByRole('button', { name: t('sourceLinking:createAll', { count: 2 }) }).tap();
  await page.getByRole('radio', { name: t('imports:choices.dueDate.label') }).tap();
  await page.getByRole('radio', { name: t('imports:choices.owed.label') }).tap();
  await capture('answered');
  await tapContinue(page, t);
  await capture('preview');
  await page.getByText(t('imports:preview.existingRows')).scrollIntoViewIfNeeded();
  await capture('rows');
  await page.getByRole('button', { name: t('imports:preview.confirm', { count: 2 }) }).tap();
  await page.getByText(t('imports:result.sent')).waitFor();
});

defineScene('import-file-questions', async ({ page, t }) => {
  await openPickStep(page, t);
  const lines = [
    'Data;Valor;Situação',
    '05/jan;900;sim',
    '2026-02-03;900;faturado',
    '3/21/2026;900;',
  ];
  await pickSpreadsheet(page, t, createCsv(lines));
  await tapContinue(page, t);
  await page.getByText(t('imports:fileQuestions.year.hint')).waitFor();
});

defineScene('import-nothing-new', async ({ page, t }) => {
  await openPickStep(page, t);
  await pickSpreadsheet(
    page,
    t,
    createCsv(['Data;Local;Valor', '05/01/2026;Hospital Santa Clara;1200']),
  );
  await tapContinue(page, t);
  await page.getByText(t('imports:preview.nothingNew.title')).waitFor();
});
