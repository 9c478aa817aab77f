export const messages = { title: 'Messages', tileSubtitle: 'Email and SMS' } as const;

export const messagesErrors = {} as const;
