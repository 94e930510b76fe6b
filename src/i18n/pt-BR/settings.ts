import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  editProfile: 'Editar perfil',
  groups: { income: 'Rendimentos', preferences: 'Preferências', account: 'Conta' },
  sources: 'Fontes pagadoras',
  colleagues: 'Colegas',
  taxReport: 'Relatório para o Imposto de Renda',
  importSpreadsheet: 'Importar planilha',
  appearance: 'Aparência',
  appearances: { system: 'Automática', light: 'Clara', dark: 'Escura' },
  language: 'Idioma',
  languages: { system: 'Automático', 'pt-BR': 'Português', en: 'English' },
  subscription: 'Assinatura e indicações',
  version: 'Provento {{version}}',
};
