export const sponsors = { title: 'Sponsors', tileSubtitle: 'Leads' } as const;

export const sponsorsErrors = {} as const;
