export const attendeeDetail = {} as const;

export const attendeeDetailErrors = {} as const;
