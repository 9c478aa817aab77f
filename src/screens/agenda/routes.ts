import type { EventScreens } from '../../navigation/types';

export type AgendaParams = {
  Agenda: undefined;
  Signage: undefined;
};

export const agendaScreens: EventScreens<AgendaParams> = {};
