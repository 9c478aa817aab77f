/** The stored form of an attendee. Without its keys, a row is half the size and faster to parse. */
import type { Attendee } from '../api/types';

export type PackedRow = ReturnType<typeof packRow>;

/** The order of the values is part of the storage format. */
export function packRow(row: Attendee) {
  return [
    row.id,
    row.firstName,
    row.lastName,
    row.email,
    row.phone,
    row.company,
    row.staffNote,
    row.ticketTypeId,
    row.status,
    row.paymentStatus,
    row.passCode,
    row.replacedPassCodes,
    row.walletAdded,
    row.source,
    row.seatTakenAt,
    row.joinedOnlineAt,
    row.revision,
    row.createdAt,
    row.updatedAt,
    row.deletedAt,
    row.checkIns,
  ] as const;
}

export function unpackRow(values: PackedRow, eventId: string): Attendee {
  return {
    id: values[0],
    eventId,
    firstName: values[1],
    lastName: values[2],
    email: values[3],
    phone: values[4],
    company: values[5],
    staffNote: values[6],
    ticketTypeId: values[7],
    status: values[8],
    paymentStatus: values[9],
    passCode: values[10],
    replacedPassCodes: values[11],
    walletAdded: values[12],
    source: values[13],
    seatTakenAt: values[14],
    joinedOnlineAt: values[15],
    revision: values[16],
    createdAt: values[17],
    updatedAt: values[18],
    deletedAt: values[19],
    checkIns: values[20],
  };
}
