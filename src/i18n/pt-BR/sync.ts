import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  banner: {
    offline_zero: 'Sem conexão. Você pode continuar lançando.',
    offline_one: 'Sem conexão. {{count}} alteração salva neste celular.',
    offline_other: 'Sem conexão. {{count}} alterações salvas neste celular.',
    unreachable_zero: 'Sem resposta do servidor.',
    unreachable_one: '{{count}} alteração ainda não enviada.',
    unreachable_other: '{{count}} alterações ainda não enviadas.',
    refused_one: '{{count}} alteração precisa de atenção.',
    refused_other: '{{count}} alterações precisam de atenção.',
    awaitingRenewal_one: '{{count}} alteração será enviada quando você renovar.',
    awaitingRenewal_other: '{{count}} alterações serão enviadas quando você renovar.',
    review: 'Revisar',
    retry: 'Tentar de novo',
    renew: 'Renovar',
  },
  loadFailed: {
    title: 'Não foi possível abrir seus dados',
    message: 'Não conseguimos ler a memória deste celular. Nada foi apagado.',
  },
  firstSyncFailed: {
    title: 'Não foi possível baixar seus dados',
    message: 'Este celular precisa de conexão uma vez. Depois, o Provento funciona sem internet.',
  },
  refusedEdits: {
    title: 'Alterações a revisar',
    explanation:
      'O servidor não aceitou estas alterações, então elas existem só neste celular. Corrija ou descarte cada uma.',
    emptyTitle: 'Tudo em dia',
    emptyMessage: 'Nenhuma alteração precisa da sua atenção.',
    refusedWithGroup: 'Faz parte de um pagamento que não foi aceito.',
    fix: 'Corrigir',
    discard: 'Descartar',
    discardTitle: 'Descartar esta alteração?',
    discardMessage: 'O registro volta à versão que está no servidor, se houver uma.',
    operations: {
      upsertSource: 'Fonte pagadora',
      deleteSource: 'Exclusão de fonte',
      upsertEntry: 'Lançamento',
      deleteEntry: 'Exclusão de lançamento',
      setReceipts: 'Recebimento',
      setPayoutStatuses: 'Repasse a colega',
    },
  },
};
