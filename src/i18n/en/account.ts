export const account = {
  profile: {
    title: 'Profile',
    name: 'Name',
    namePlaceholder: 'Dr. Helena Prado',
    nameHint: 'As it appears on your schedules.',
    nameRequired: 'Enter your name.',
    nameTooLong: 'Use at most {{max}} characters.',
    cpf: 'CPF (optional)',
    cpfHint: 'Printed on your tax report.',
    saved: 'Profile saved',
  },
  changePassword: {
    title: 'Change password',
    currentPassword: 'Current password',
    otherDevices: 'Your other devices will be signed out.',
    saved: 'Password changed',
  },
  download: {
    title: 'Download my data',
  },
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    message_zero: 'Your data is removed from this phone and stays in your account.',
    message_one: '{{count}} edit has not been sent and will be lost. Connect first to keep it.',
    message_other:
      '{{count}} edits have not been sent and will be lost. Connect first to keep them.',
    unreadableMessage:
      "This phone's data couldn't be read. Any edits that have not been sent will be lost.",
  },
  deleteAccount: {
    title: 'Delete account',
    heading: 'This cannot be undone',
    message:
      'Your entries, sources and scans are deleted from our server and from all your devices.',
    subscriptionNote: 'If you subscribe, also cancel the subscription where you bought it.',
    confirmationWord: 'DELETE',
    confirmation: 'Type {{word}} to confirm',
    wrongWord: 'The word must be {{word}}.',
    confirm: 'Delete my account',
  },
};
