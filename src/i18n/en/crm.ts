export const crm = {
  title: 'CRM sync',
  offline: 'You’re offline. Syncing carries on without this phone; changes here need a connection.',
  unconfiguredTitle: 'No CRM is connected',
  unconfiguredMessage:
    'Whoever runs Turnout for you can connect one. You can then send it attendees, attendance and leads.',
  switchLabel: 'Sync this event',
  switchDescription: 'Attendees, attendance and leads',
  offTitle: 'Keep your CRM up to date',
  offMessage:
    'Switch this on to send everyone on the list now, then each change as it happens. Passes and personal links are never sent.',
  state: {
    paused: 'Paused',
    failed: 'Some deliveries failed',
    retrying: 'Trying again shortly',
    sending: 'Sending changes',
    current: 'Up to date',
  },
  lastDelivery: 'Last delivery: {{time}}',
  noDelivery: 'Nothing delivered yet',
  deliveredCount: 'Deliveries',
  pendingCount: 'Waiting',
  failedCount: 'Failed',
  retry: 'Retry now',
  deliveries: 'Recent deliveries',
  attendees_one: '1 attendee',
  attendees_other: '{{count, number}} attendees',
  leads_one: '1 lead',
  leads_other: '{{count, number}} leads',
  status: { delivered: 'Delivered', pending: 'Waiting', retrying: 'Retrying', failed: 'Failed' },
  failure: {
    unreachable: 'Couldn’t reach the CRM',
    timeout: 'The CRM didn’t answer in time',
    refused: 'The CRM refused it',
  },
} as const;

export const crmErrors = {} as const;
