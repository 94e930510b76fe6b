import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Seus plantões e cada real\nque você tem a receber.',
  email: 'E-mail',
  emailPlaceholder: 'voce@exemplo.com',
  password: 'Senha',
  newPassword: 'Nova senha',
  passwordHint: 'Pelo menos {{min}} caracteres.',
  signIn: 'Entrar',
  signUp: 'Criar conta',
  forgotPassword: 'Esqueci minha senha',
  freeTrial: 'O primeiro mês é grátis.',
  signUpTitle: 'Seu primeiro mês é grátis',
  signUpMessage: 'Sem cartão. Seus registros ficam no celular e na sua conta.',
  referralCode: 'Código de indicação',
  sessionEnded: {
    revoked: 'Sua sessão terminou. Entre de novo; as alterações não enviadas estão guardadas.',
    accountDeleted: 'Sua conta e seus dados foram excluídos.',
  },
  reset: {
    title: 'Redefinir senha',
    requestTitle: 'Esqueceu a senha?',
    requestMessage: 'Vamos enviar um código por e-mail para você escolher uma nova.',
    sendCode: 'Enviar código',
    confirmTitle: 'Confira seu e-mail',
    confirmMessage: 'Se {{email}} tem uma conta, recebeu um código válido por 15 minutos.',
    code: 'Código',
    confirm: 'Salvar e entrar',
    requestAnotherCode: 'Enviar outro código',
  },
  validation: {
    emailRequired: 'Digite seu e-mail.',
    passwordRequired: 'Digite sua senha.',
    passwordLength: 'Use de {{min}} a {{max}} caracteres.',
    codeRequired: 'Digite o código que está no e-mail.',
  },
};
