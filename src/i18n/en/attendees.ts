export const attendees = {} as const;

export const attendeesErrors = {} as const;
