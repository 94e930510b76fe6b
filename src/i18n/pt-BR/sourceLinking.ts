import type { sourceLinking as english } from '../en/sourceLinking';

export const sourceLinking: typeof english = {
  unknown: '“{{name}}” ainda não é uma fonte sua',
  unnamed: 'Qual é a fonte pagadora?',
  link: 'Vincular a uma fonte',
  create: 'Criar fonte',
  createAll: 'Criar as {{count}} fontes',
  rename: 'Renomear a nova fonte',
  newSource: 'Nova fonte',
  writtenAs: 'Escrito como “{{name}}”',
  unnamedRows: 'Usada onde a fonte não aparece',
  nameLabel: 'Nome',
  nameHint: 'Você pode definir o prazo de pagamento depois, em Ajustes.',
  nameRequired: 'Informe o nome da fonte.',
};
