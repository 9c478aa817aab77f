export const walkIn = {} as const;

export const walkInErrors = {} as const;
