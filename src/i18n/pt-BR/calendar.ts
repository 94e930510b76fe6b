import type { calendar as english } from '../en/calendar';

export const calendar: typeof english = {
  emptyDay: { title: 'Nada neste dia', message: 'Toque para lançar um plantão' },
  export: {
    title: 'Exportar plantões',
    upcoming: 'De hoje em diante',
    all: 'Todos os plantões',
    explanation:
      'Um arquivo .ics para o seu app de calendário, com a fonte e o horário de cada plantão. Valores e observações ficam de fora.',
    empty: 'Você ainda não tem plantões. Lance um e envie daqui para o seu app de calendário.',
    fileName: 'plantoes',
    failed: 'Não foi possível compartilhar o arquivo. Tente de novo.',
  },
  guide: {
    dots: {
      title: 'Um ponto por plantão',
      message:
        'Cada ponto tem a cor da fonte, e um ponto vazado é outro tipo de lançamento. Toque no dia para ver. Deslize ou use as setas para mudar de mês.',
    },
    add: {
      title: 'Segure um dia para lançar',
      message:
        'Toque e segure um dia para lançar nele, ou selecione o dia e toque em +. Para plantão fixo, use “Repetir” no formulário.',
    },
    scan: {
      title: 'Fotografe a escala',
      message: 'A câmera lê os plantões do mês, e você confere tudo antes de salvar.',
    },
    export: {
      title: 'Leve seus plantões',
      message:
        'O botão no alto, à esquerda, envia seus plantões para o app de calendário, sem valores.',
    },
  },
};
