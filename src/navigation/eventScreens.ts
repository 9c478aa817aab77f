import { type AgendaParams, agendaScreens } from '../screens/agenda/routes';
import { type AttendeeDetailParams, attendeeDetailScreens } from '../screens/attendeeDetail/routes';
import { type AttendeeImportParams, attendeeImportScreens } from '../screens/attendeeImport/routes';
import { type AttendeesParams, attendeesScreens } from '../screens/attendees/routes';
import { type BadgesParams, badgesScreens } from '../screens/badges/routes';
import { type CrmParams, crmScreens } from '../screens/crm/routes';
import { type EventHubParams, eventHubScreens } from '../screens/eventHub/routes';
import { type EventSetupParams, eventSetupScreens } from '../screens/eventSetup/routes';
import { type FollowUpParams, followUpScreens } from '../screens/followUp/routes';
import { type MessagesParams, messagesScreens } from '../screens/messages/routes';
import { type PaymentsParams, paymentsScreens } from '../screens/payments/routes';
import { type ReportsParams, reportsScreens } from '../screens/reports/routes';
import { type ScannerParams, scannerScreens } from '../screens/scanner/routes';
import { type SponsorsParams, sponsorsScreens } from '../screens/sponsors/routes';
import { type SyncStatusParams, syncStatusScreens } from '../screens/syncStatus/routes';
import { type TeamParams, teamScreens } from '../screens/team/routes';
import { type WalkInParams, walkInScreens } from '../screens/walkIn/routes';

export type EventStackParams = AgendaParams &
  AttendeeDetailParams &
  AttendeeImportParams &
  AttendeesParams &
  BadgesParams &
  CrmParams &
  EventHubParams &
  EventSetupParams &
  FollowUpParams &
  MessagesParams &
  PaymentsParams &
  ReportsParams &
  ScannerParams &
  SponsorsParams &
  SyncStatusParams &
  TeamParams &
  WalkInParams;

export const eventScreens = {
  ...agendaScreens,
  ...attendeeDetailScreens,
  ...attendeeImportScreens,
  ...attendeesScreens,
  ...badgesScreens,
  ...crmScreens,
  ...eventHubScreens,
  ...eventSetupScreens,
  ...followUpScreens,
  ...messagesScreens,
  ...paymentsScreens,
  ...reportsScreens,
  ...scannerScreens,
  ...sponsorsScreens,
  ...syncStatusScreens,
  ...teamScreens,
  ...walkInScreens,
};
