import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  crash: 'Esta tela teve um problema. Tudo o que você salvou continua guardado.',
  codes: {
    unknown: 'Algo deu errado. Tente de novo em instantes.',
    network: 'Não foi possível falar com o servidor. Confira a conexão e tente de novo.',
    timeout: 'O servidor demorou para responder. Tente de novo.',
    service_unavailable: 'O serviço está indisponível agora. Tente de novo em alguns minutos.',
    rate_limited: 'Muitas tentativas. Aguarde alguns minutos e tente de novo.',
    invalid: 'Este valor não foi aceito. Confira e tente de novo.',
    too_long: 'Este texto é longo demais.',
    invalid_credentials: 'E-mail ou senha incorretos.',
    invalid_email: 'Digite um endereço como nome@exemplo.com.',
    email_taken: 'Este e-mail já tem uma conta. Use a opção Entrar.',
    unknown_referral_code: 'Não encontramos este código. Confira ou deixe em branco.',
    invalid_code: 'Este código está errado ou expirou.',
    wrong_password: 'Esta não é a sua senha atual.',
    invalid_cpf: 'CPF inválido. Confira os dígitos.',
    invalid_tax_id: 'CPF ou CNPJ inválido. Confira os dígitos.',
    deadline_out_of_range: 'O prazo de pagamento está fora do limite.',
    deductions_exceed_receipt: 'Os descontos passam do valor baixado.',
    entry_deleted: 'Este lançamento foi excluído em outro aparelho.',
    entry_not_found: 'Este lançamento não existe mais.',
    installment_has_receipts:
      'Uma parcela foi marcada como recebida em outro aparelho. Estorne o recebimento primeiro.',
    installment_not_found: 'Esta parcela foi removida em outro aparelho.',
    installments_differ_from_gross: 'A soma das parcelas não bate com o valor bruto.',
    payout_not_found: 'Este repasse foi removido em outro aparelho.',
    payouts_exceed_gross: 'Os repasses passam do valor bruto.',
    receipts_exceed_installment:
      'O valor recebido passa do valor da parcela, que mudou em outro aparelho.',
    shift_duration_out_of_range: 'O plantão deve terminar depois do início e durar até 36 horas.',
    source_deleted: 'Esta fonte foi excluída em outro aparelho.',
    source_not_found: 'Esta fonte não existe mais. Escolha outra.',
  },
};
