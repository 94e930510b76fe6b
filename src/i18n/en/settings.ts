export const settings = {
  editProfile: 'Edit profile',
  groups: { income: 'Income', preferences: 'Preferences', account: 'Account' },
  sources: 'Sources',
  colleagues: 'Colleagues',
  taxReport: 'Tax report',
  importSpreadsheet: 'Import a spreadsheet',
  appearance: 'Appearance',
  appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'Automatic', 'pt-BR': 'Português', en: 'English' },
  subscription: 'Subscription and referrals',
  version: 'Provento {{version}}',
};
