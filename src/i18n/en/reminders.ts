export const reminders = {
  title: 'Reminders',
  introTitle: 'Miss no shift or payment',
  introMessage: 'Reminders come from this phone, work offline and never show amounts.',
  beforeShift: 'Before a shift',
  beforeShiftDescription: 'With the source and start time',
  leadTime: 'How long before the shift',
  overdue: 'Late payment',
  overdueDescription: 'At 09:00 on the day after the due date',
  permissionDenied: 'Notifications are off for Provento',
  openSettings: "Allow them in your phone's settings.",
  notifications: {
    shift: { title: 'Shift at {{source}}', body: '{{date}}, at {{time}}' },
    untimedShift: { title: 'Shift at {{source}}', body: '{{date}}' },
    overdue: { title: 'Late payment', body: 'A payment from {{source}} was due on {{date}}.' },
  },
};
