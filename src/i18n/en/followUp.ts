export const followUp = {} as const;

export const followUpErrors = {} as const;
