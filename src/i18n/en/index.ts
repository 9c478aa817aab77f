import { account, accountErrors } from './account';
import { agenda, agendaErrors } from './agenda';
import { attendeeDetail } from './attendeeDetail';
import { attendeeImport, attendeeImportErrors } from './attendeeImport';
import { attendees } from './attendees';
import { auth, authErrors } from './auth';
import { badges, badgesErrors } from './badges';
import { common, commonErrors } from './common';
import { crm } from './crm';
import { eventHub, eventHubErrors } from './eventHub';
import { eventSetup, eventSetupErrors } from './eventSetup';
import { events } from './events';
import { followUp, followUpErrors } from './followUp';
import { messages, messagesErrors } from './messages';
import { payments, paymentsErrors } from './payments';
import { reports } from './reports';
import { scanner } from './scanner';
import { sponsors, sponsorsErrors } from './sponsors';
import { syncStatus, syncStatusErrors } from './syncStatus';
import { team, teamErrors } from './team';
import { walkIn } from './walkIn';

export const en = {
  account,
  agenda,
  attendeeDetail,
  attendeeImport,
  attendees,
  auth,
  badges,
  common,
  crm,
  eventHub,
  eventSetup,
  events,
  followUp,
  messages,
  payments,
  reports,
  scanner,
  sponsors,
  syncStatus,
  team,
  walkIn,
  /** By API error code. */
  errors: {
    ...accountErrors,
    ...agendaErrors,
    ...attendeeImportErrors,
    ...authErrors,
    ...badgesErrors,
    ...commonErrors,
    ...eventHubErrors,
    ...eventSetupErrors,
    ...followUpErrors,
    ...messagesErrors,
    ...paymentsErrors,
    ...sponsorsErrors,
    ...syncStatusErrors,
    ...teamErrors,
  },
} as const;
