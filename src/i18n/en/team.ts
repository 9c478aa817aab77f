export const team = { title: 'Team', tileSubtitle: 'Staff' } as const;

export const teamErrors = {} as const;
