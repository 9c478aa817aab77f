import type { components } from './schema';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Event = Schemas['Event'];
export type TicketType = Schemas['TicketType'];
export type Attendee = Schemas['Attendee'];
export type CheckIn = Schemas['CheckIn'];
export type Operation = Schemas['OperationRequest'];
export type OperationResult = Schemas['OperationResult'];

export type Role = Event['role'];
export type EventStatus = Event['status'];
export type EventFormat = Event['format'];
export type AttendanceMode = TicketType['attendanceMode'];
export type ScanReason = NonNullable<CheckIn['reason']>;
