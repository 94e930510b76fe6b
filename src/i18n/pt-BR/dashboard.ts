import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  greetings: { morning: 'Bom dia', afternoon: 'Boa tarde', evening: 'Boa noite' },
  monthCaption: 'sua parte com vencimento no mês',
  earlierOverdue: 'em atraso de meses anteriores',
  owedToColleagues: 'A repassar a colegas',
  actions: { add: 'Lançar', scan: 'Ler escala', payment: 'Dar baixa', tax: 'Imposto' },
  chart: {
    title: 'Sua parte por fonte',
    seeYield: 'Ver rendimento',
    empty: 'Nada vence neste mês.',
    arrived: 'Entrou neste mês',
    arrivedHint: 'Líquido, pela data do recebimento, como no extrato',
  },
  upcoming: {
    title: 'Próximos vencimentos',
    seeLate: 'Ver atrasos',
    empty: 'Nada a vencer de hoje em diante.',
  },
  empty: {
    title: 'Comece pelo próximo plantão',
    message: 'Lance um plantão ou fotografe sua escala. O Provento mostra quanto entra e quando.',
    import: 'Importar uma planilha',
  },
  guide: {
    share: {
      title: 'Só a sua parte',
      message:
        'O mês mostra o que vence nele, já sem os repasses a colegas. Toque no nome do mês para ir a outro.',
    },
    cards: {
      title: 'Recebido, a receber, em atraso',
      message:
        'Toque em um cartão para ver os lançamentos. O que está atrasado de meses anteriores continua à vista logo abaixo.',
    },
    arrived: {
      title: 'Confira com o extrato',
      message:
        '“Entrou neste mês” é o valor líquido, pelo dia em que caiu. Quando um Pix paga vários plantões, use “Dar baixa”.',
    },
    privacy: {
      title: 'Tem alguém olhando?',
      message: 'O olho oculta os valores em todo o app até você tocar nele de novo.',
    },
  },
};
