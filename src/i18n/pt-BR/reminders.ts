import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Lembretes',
  introTitle: 'Não perca plantão nem pagamento',
  introMessage: 'Os lembretes saem deste celular, funcionam sem internet e nunca mostram valores.',
  beforeShift: 'Antes do plantão',
  beforeShiftDescription: 'Com a fonte e o horário de início',
  leadTime: 'Quanto tempo antes do plantão',
  overdue: 'Pagamento em atraso',
  overdueDescription: 'Às 09:00 do dia seguinte ao vencimento',
  permissionDenied: 'As notificações do Provento estão desativadas',
  openSettings: 'Permita nos ajustes do celular.',
  notifications: {
    shift: { title: 'Plantão: {{source}}', body: '{{date}}, às {{time}}' },
    untimedShift: { title: 'Plantão: {{source}}', body: '{{date}}' },
    overdue: {
      title: 'Pagamento em atraso',
      body: 'Um pagamento de {{source}} venceu em {{date}}.',
    },
  },
};
