export const subscription = {
  title: 'Subscription',
  status: { trialing: 'Trial', active: 'Active', past_due: 'Past due', cancelled: 'Cancelled' },
  planNames: { monthly: 'Monthly plan', yearly: 'Yearly plan' },
  planDescriptions: {
    monthly: 'Everything in Tailstead, invoiced each month.',
    yearly: 'Everything in Tailstead, invoiced once a year.',
  },
  trialTitle: 'You are trying Tailstead',
  statusMessages: {
    trialing: 'Every feature is open. Start a plan when you are ready.',
    active: 'Every feature is open, for any number of users and animals.',
    past_due: 'An invoice is unpaid. Everything returns to normal once your payment is recorded.',
    cancelled:
      'Your records are safe. You can read them, run reports and export everything, or start a plan to continue.',
  },
  choosePlan: 'Plan',
  featuresTitle: 'In every plan',
  features: {
    team: { title: 'Your whole team', subtitle: 'Any number of staff, volunteers and animals' },
    backups: { title: 'Nightly backups', subtitle: 'Records, photos, files and signed contracts' },
    export: { title: 'Your records stay yours', subtitle: 'Read and export them even after you cancel' },
  },
  startPlan: 'Start plan',
  switchPlan: 'Switch plan',
  planStarted: 'Plan started',
  cancel: 'Cancel subscription',
  cancelTitle: 'Cancel your subscription?',
  cancelMessage:
    'Tailstead becomes read-only for your whole team at once. You can still read and export everything.',
  keep: 'Keep subscription',
  cancelled: 'Subscription cancelled',
  daysLeft_one: 'Payment past due. Read-only in {{count}} day.',
  daysLeft_other: 'Payment past due. Read-only in {{count}} days.',
  readOnlyPastDue: 'Read-only: the subscription is past due.',
  readOnlyCancelled: 'Read-only: the subscription is cancelled.',
  view: 'View',
};
