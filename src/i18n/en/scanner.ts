export const scanner = {} as const;

export const scannerErrors = {} as const;
