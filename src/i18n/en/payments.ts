export const payments = {} as const;

export const paymentsErrors = {} as const;
