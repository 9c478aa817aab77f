export const reports = { title: 'Reports', tileSubtitle: 'Live' } as const;

export const reportsErrors = {} as const;
