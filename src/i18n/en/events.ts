export const events = {
  appName: 'Turnout',
  search: 'Search events',
  upcoming: 'Upcoming',
  past: 'Past',
  account: 'Your account',
  newEvent: 'New event',
  registered: '{{count, number}} registered',
  attended: '{{attended, number}} of {{registered, number}} in',
  firstTitle: 'Your events live here',
  firstMessage: 'Set one up in a minute, then invite guests and scan them in.',
  createFirst: 'Create your first event',
  noUpcomingTitle: 'Nothing coming up',
  noUpcomingMessage: 'Your next event will show here.',
  noPastTitle: 'No past events yet',
  noPastMessage: 'Events move here when they end, with their reports.',
  noMatchTitle: 'No events found',
  noMatchMessage: 'Nothing here matches “{{query}}”.',
} as const;

export const eventsErrors = {} as const;
