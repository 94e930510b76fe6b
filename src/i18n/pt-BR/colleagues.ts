import type { colleagues as english } from '../en/colleagues';

export const colleagues: typeof english = {
  title: 'Colegas',
  owed: 'A repassar a colegas',
  colleagueCount_one: '{{count}} colega, de qualquer mês',
  colleagueCount_other: '{{count}} colegas, de qualquer mês',
  awaitingPayer: 'Aguardando a fonte',
  payerStatuses: {
    paid: 'Fonte já pagou',
    partlyPaid: 'Fonte pagou parte',
    unpaid: 'Fonte não pagou',
  },
  showMore: 'Ver mais',
  payFunded: 'Paguei os {{count}} que já recebi',
  payAll: 'Paguei os {{count}} repasses',
  paid_one: 'Repasse marcado como pago',
  paid_other: '{{count}} repasses marcados como pagos',
  empty: {
    title: 'Nada a repassar',
    message:
      'Ao dividir um plantão ou procedimento, inclua o repasse no lançamento. Ele fica aqui até você pagar.',
  },
};
