export const subscription = {
  title: 'Subscription',
  subscribe: 'Subscribe',
  restore: 'Restore subscription',
  statuses: {
    trial: 'Free trial',
    active: 'Subscription active',
    expired: 'Subscription expired',
    refunded: 'Subscription refunded',
  },
  dates: {
    trial: 'Ends on {{date}}',
    active: 'Renews on {{date}}',
    expired: 'Read-only since {{date}}',
    refunded: 'Read-only since {{date}}',
  },
  trialEnded: 'Your free trial has ended',
  trialDaysLeft_zero: 'Ends today',
  trialDaysLeft_one: '{{count}} day left',
  trialDaysLeft_other: '{{count}} days left',
  trialReminder_zero: 'Your free trial ends today.',
  trialReminder_one: 'Your free trial ends tomorrow.',
  trialReminder_other: 'Your free trial ends in {{count}} days.',
  readOnlyNotice: 'Read-only. Subscribe to add and edit.',
  readOnlyExplanation:
    'Everything you recorded is safe, and you can still view and export it. Subscribe to add and edit again.',
  plan: {
    title: 'Monthly plan',
    perMonth: 'per month',
    discounted: 'per month, {{percent}}% off {{price}}',
    benefits: 'Unlimited entries, schedule scanning and the tax report, on all your devices',
  },
  toasts: {
    active: 'Your subscription is active',
    nothingToRestore: 'This account has no active subscription',
  },
  refund: {
    offer: 'Changed your mind? You can ask for a full refund until {{time}} on {{date}}.',
    request: 'Request refund',
    confirmTitle: 'Request a refund?',
    confirmMessage:
      'Once the refund is confirmed, your subscription ends. You can still view and export your data.',
    confirm: 'Request',
    requestedTitle: 'Refund requested',
    requestedMessage: 'We got your request on {{date}}. It shows here until it is confirmed.',
  },
  referrals: {
    title: 'Refer colleagues',
    rule: 'Get {{step}}% off for each colleague who subscribes with your code, up to {{max}}%.',
    code: 'Your code',
    share: 'Share',
    shareMessage:
      'I use Provento to track my shifts and what I have to receive. The first month is free. Enter my code when you sign up: {{code}}',
    shareFailed: "Couldn't share the code. Try again.",
    referred: 'Colleagues referred',
    qualified: 'Became subscribers',
    discount: 'Your discount',
  },
};
