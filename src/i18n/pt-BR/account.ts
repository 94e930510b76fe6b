import type { account as english } from '../en/account';

export const account: typeof english = {
  profile: {
    title: 'Perfil',
    name: 'Nome',
    namePlaceholder: 'Dra. Helena Prado',
    nameHint: 'Como aparece nas suas escalas.',
    nameRequired: 'Digite seu nome.',
    nameTooLong: 'Use no máximo {{max}} caracteres.',
    cpf: 'CPF (opcional)',
    cpfHint: 'Sai no relatório para o Imposto de Renda.',
    saved: 'Perfil salvo',
  },
  changePassword: {
    title: 'Alterar senha',
    currentPassword: 'Senha atual',
    otherDevices: 'Seus outros aparelhos serão desconectados.',
    saved: 'Senha alterada',
  },
  download: {
    title: 'Baixar meus dados',
  },
  signOut: {
    title: 'Sair',
    question: 'Sair da conta?',
    message_zero: 'Seus dados saem deste celular e continuam na sua conta.',
    message_one:
      '{{count}} alteração não foi enviada e será perdida. Conecte-se antes para guardá-la.',
    message_other:
      '{{count}} alterações não foram enviadas e serão perdidas. Conecte-se antes para guardá-las.',
    unreadableMessage:
      'Não foi possível ler os dados deste celular. Se houver alterações não enviadas, elas serão perdidas.',
  },
  deleteAccount: {
    title: 'Excluir conta',
    heading: 'Não é possível desfazer',
    message:
      'Seus lançamentos, fontes e escalas são apagados do nosso servidor e de todos os seus aparelhos.',
    subscriptionNote: 'Se você assina, cancele também a assinatura onde a contratou.',
    confirmationWord: 'EXCLUIR',
    confirmation: 'Digite {{word}} para confirmar',
    wrongWord: 'A palavra deve ser {{word}}.',
    confirm: 'Excluir minha conta',
  },
};
