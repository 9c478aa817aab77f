import { ALL_ROLES, OWNER_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { AgendaScreen, type AgendaTab } from './AgendaScreen';
import { SessionFormScreen } from './SessionFormScreen';
import { SignageScreen } from './SignageScreen';
import { SpeakerFormScreen } from './SpeakerFormScreen';

export type AgendaParams = {
  Agenda: { tab?: AgendaTab } | undefined;
  SessionForm: { sessionId?: string; addedSpeakerId?: string };
  /** With `isForSession`, the new speaker goes back to the session form as `addedSpeakerId`. */
  SpeakerForm: { speakerId?: string; isForSession?: boolean };
  Signage: undefined;
};

export const agendaScreens: EventScreens<AgendaParams> = {
  Agenda: { component: AgendaScreen, roles: ALL_ROLES },
  SessionForm: { component: SessionFormScreen, roles: OWNER_ROLES },
  SpeakerForm: { component: SpeakerFormScreen, roles: OWNER_ROLES },
  Signage: { component: SignageScreen, roles: OWNER_ROLES },
};
