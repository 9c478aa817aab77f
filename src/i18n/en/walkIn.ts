export const walkIn = {
  submit: 'Add and check in',
  submitPriced: 'Add and take payment',
  emailHint: 'Optional. We’ll email them their pass.',
  offline: 'You’re offline. Walk-ins still work, and are sent when you’re back online.',
  noSeats: 'There are no {{ticketName}} seats left.',
  noVenueTitle: 'No walk-ins here',
  noVenue: 'This event is online only. Add people from the attendee list instead.',
  fullDetail: 'No seat is left for this ticket, so the guest wasn’t added.',
  backToForm: 'Back to the form',
  nextGuest: 'Next guest',
  queued: 'Saved on this phone. It’s sent as soon as there’s a connection.',
  awaitingPayment: 'Not checked in · unpaid',
  payNow: 'They can pay on their own phone. This updates as soon as they have.',
  payLater: 'Their seat is saved. The pay link needs a connection.',
  paymentReceived: 'Payment received',
} as const;

export const walkInErrors = {} as const;
