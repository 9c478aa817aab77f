export const eventSetup = {
  newTitle: 'New event',
  name: 'Event name',
  nameRequired: 'Give your event a name.',
  format: 'Format',
  startsAt: 'Starts',
  endsAt: 'Ends',
  venueName: 'Venue name',
  saveDraft: 'Save draft',
} as const;

export const eventSetupErrors = {
  ends_before_start: 'The end must be after the start.',
} as const;
