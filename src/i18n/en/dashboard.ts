export const dashboard = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  monthCaption: 'your share due in the month',
  earlierOverdue: 'overdue from earlier months',
  owedToColleagues: 'Owed to colleagues',
  actions: {
    add: 'Add entry',
    scan: 'Scan schedule',
    payment: 'Record payment',
    tax: 'Tax report',
  },
  chart: {
    title: 'Your share by source',
    seeYield: 'See yield',
    empty: 'Nothing is due in this month.',
    arrived: 'Arrived this month',
    arrivedHint: 'Net, by receipt date, as on your bank statement',
  },
  upcoming: {
    title: 'Due next',
    seeLate: 'See late payments',
    empty: 'Nothing is due from today on.',
  },
  empty: {
    title: 'Start with your next shift',
    message: 'Add a shift or photograph your schedule. Provento shows how much comes in, and when.',
    import: 'Import a spreadsheet',
  },
  guide: {
    share: {
      title: 'Only your share',
      message:
        'The month shows what falls due in it, less what you owe colleagues. Tap its name to jump to another month.',
    },
    cards: {
      title: 'Received, to receive, pending',
      message:
        'Pending is past its due date. Tap a card for the entries behind it. Late money from earlier months stays in sight just below.',
    },
    arrived: {
      title: 'Check against your bank',
      message:
        '“Arrived this month” is the net amount by the day it came in. When one Pix pays several shifts, use “Record payment”.',
    },
    privacy: {
      title: 'Someone looking?',
      message: 'The eye hides the amounts throughout the app until you tap it again.',
    },
  },
};
