export const eventHub = {
  title: 'Event',
  registered: 'Registered',
  checkedIn: 'Checked in',
  scanPasses: 'Scan passes',
  attendees: 'Attendees',
  people_one: '1 person',
  people_other: '{{count, number}} people',
} as const;

export const eventHubErrors = {} as const;
