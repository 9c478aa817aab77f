export const messages = { title: 'Messages', tileSubtitle: 'Email and SMS' } as const;

export const messagesErrors = {
  event_not_published: 'Publish the event first. Nothing is sent while it’s a draft.',
  pass_cancelled: 'This registration is cancelled, so there’s no pass to send.',
  attendee_unreachable: 'Add an email or a phone number first.',
  sms_unavailable: 'SMS isn’t set up on this server. Use an email address instead.',
  daily_limit_reached: 'You’ve reached today’s sending limit. Try again tomorrow.',
} as const;
