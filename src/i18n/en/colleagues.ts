export const colleagues = {
  title: 'Colleagues',
  owed: 'Owed to colleagues',
  colleagueCount_one: '{{count}} colleague, all months',
  colleagueCount_other: '{{count}} colleagues, all months',
  awaitingPayer: 'Awaiting the source',
  payerStatuses: {
    paid: 'Source has paid',
    partlyPaid: 'Source paid in part',
    unpaid: "Source hasn't paid",
  },
  showMore: 'Show more',
  payFunded: 'Mark the {{count}} that the source paid',
  payAll: 'Mark all {{count}} paid',
  paid_one: 'Payout marked paid',
  paid_other: '{{count}} payouts marked paid',
  empty: {
    title: 'You owe nothing',
    message:
      'When you share a shift or procedure, add a colleague payout to its entry. It stays here until you pay.',
  },
};
