import {
  buildEntry,
  buildInstallment,
  buildPayout,
  buildReceipt,
  buildSource,
} from '../../../test/builders';
import { createLedger } from '../../domain/ledger';
import { listOverdueBySource } from '../../domain/openItems';
import type { Entry } from '../../domain/types';
import { i18n } from '../../i18n';
import { createLateMessage } from './lateMessage';

function createMessage(entry: Entry) {
  const [group] = listOverdueBySource(createLedger([buildSource()], [entry]), '2027-03-01');
  return createLateMessage(group, 'Helena Prado').replace(/\u00a0/g, ' ');
}

it('lists the shift, its gross and its due date, and no payout or note', () => {
  const entry = buildEntry({ note: 'Private note', payouts: [buildPayout()] });
  expect(createMessage(entry).split('\n\n')).toEqual([
    'Olá, tudo bem?',
    'Ainda não identifiquei o pagamento de Hospital Santa Clara referente a:',
    '• Plantão · 5 jan 2027, 07:00–19:00: R$ 1.200,00, vencimento em 10 fev 2027',
    'Total (bruto): R$ 1.200,00',
    i18n.t('payments:message.closing', { name: '' }).split('\n\n')[0],
    'Agradeço desde já,\nHelena Prado',
  ]);
});

it('asks only for what remains of a partly paid installment', () => {
  const installments = [
    buildInstallment({ receipts: [buildReceipt({ settledCents: 70000 })] }),
    buildInstallment({ number: 2, dueDate: '2027-03-10' }),
  ];
  const message = createMessage(
    buildEntry({ type: 'procedure', grossCents: 240000, installments }),
  );
  expect(message).toContain('Parcela 1 de 2: restam R$ 500,00 de R$ 1.200,00');
  expect(message).toContain('Total (bruto): R$ 500,00');
});
