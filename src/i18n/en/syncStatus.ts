export const syncStatus = { title: 'Sync', tileSubtitle: 'Up to date' } as const;

export const syncStatusErrors = {} as const;
