export const onboarding = {
  title: 'Welcome to Provento',
  message: 'Two details, and you are ready for your first shift.',
  currency: 'Currency',
  currencyName: 'Brazilian real (R$)',
  addHospital: 'Add your first hospital',
  skip: 'Do this later',
};
