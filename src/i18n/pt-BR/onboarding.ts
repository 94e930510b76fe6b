import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  title: 'Boas-vindas ao Provento',
  message: 'Dois dados e você já pode lançar o primeiro plantão.',
  currency: 'Moeda',
  currencyName: 'Real brasileiro (R$)',
  addHospital: 'Adicionar um hospital',
  skip: 'Deixar para depois',
};
