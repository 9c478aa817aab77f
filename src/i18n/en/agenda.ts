export const agenda = { title: 'Agenda', tileSubtitle: 'Sessions' } as const;

export const agendaErrors = {} as const;
