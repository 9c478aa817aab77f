export const badges = {} as const;

export const badgesErrors = {} as const;
