import type { subscription as english } from '../en/subscription';

export const subscription: typeof english = {
  title: 'Assinatura',
  subscribe: 'Assinar',
  restore: 'Restaurar assinatura',
  statuses: {
    trial: 'Teste grátis',
    active: 'Assinatura ativa',
    expired: 'Assinatura vencida',
    refunded: 'Assinatura reembolsada',
  },
  dates: {
    trial: 'Termina em {{date}}',
    active: 'Renova em {{date}}',
    renewalPending: 'Renovação ainda não confirmada. Você pode lançar até {{date}}.',
    expired: 'Somente leitura desde {{date}}',
    refunded: 'Somente leitura desde {{date}}',
  },
  trialEnded: 'Seu teste grátis terminou',
  trialDaysLeft_zero: 'Termina hoje',
  trialDaysLeft_one: 'Falta {{count}} dia',
  trialDaysLeft_other: 'Faltam {{count}} dias',
  trialReminder_zero: 'Seu teste grátis termina hoje.',
  trialReminder_one: 'Seu teste grátis termina amanhã.',
  trialReminder_other: 'Seu teste grátis termina em {{count}} dias.',
  readOnlyNotice: 'Somente leitura. Assine para lançar e editar.',
  readOnlyExplanation:
    'Tudo o que você lançou está guardado, e você ainda pode consultar e exportar. Assine para voltar a lançar e editar.',
  plan: {
    title: 'Plano mensal',
    perMonth: 'por mês',
    discounted: 'por mês, {{percent}}% de desconto sobre {{price}}',
    benefits: 'Lançamentos ilimitados, leitura de escalas e relatório do IR em todos os aparelhos',
  },
  toasts: {
    active: 'Sua assinatura está ativa',
    nothingToRestore: 'Esta conta não tem assinatura ativa',
  },
  refund: {
    offer: 'Mudou de ideia? Você pode pedir o reembolso integral até {{date}}, às {{time}}.',
    request: 'Pedir reembolso',
    confirmTitle: 'Pedir o reembolso?',
    confirmMessage:
      'Quando o reembolso for confirmado, sua assinatura termina. Você ainda poderá consultar e exportar seus dados.',
    confirm: 'Pedir',
    requestedTitle: 'Reembolso solicitado',
    requestedMessage: 'Recebemos seu pedido em {{date}}. Ele aparece aqui até ser confirmado.',
  },
  referrals: {
    title: 'Indique colegas',
    rule: 'Ganhe {{step}}% de desconto por colega que assinar com o seu código, até {{max}}%.',
    code: 'Seu código',
    share: 'Compartilhar',
    shareMessage:
      'Uso o Provento para controlar meus plantões e o que tenho a receber. O primeiro mês é grátis. Informe meu código ao criar a conta: {{code}}',
    shareFailed: 'Não foi possível compartilhar o código. Tente de novo.',
    referred: 'Colegas indicados',
    qualified: 'Viraram assinantes',
    discount: 'Seu desconto',
  },
};
