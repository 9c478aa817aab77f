import type { Schemas } from '../api/types';
import type { PendingOp } from './operations';

type Lead = Schemas['Lead'];

/** A lead as the phone knows it. A badge that was scanned offline has only its pass code. */
export type LeadEntry = Schemas['LeadNotesRequest'] & {
  key: string;
  capturedAt: string;
  isQueued: boolean;
} & ({ lead: Lead } | { lead: null; passCode: string });

export function convertToEntry(lead: Lead): LeadEntry {
  const { id, note, rating, capturedAt } = lead;
  return { key: id, lead, note, rating, capturedAt, isQueued: false };
}

export function findEntryByPassCode(
  entries: readonly LeadEntry[],
  passCode: string,
): LeadEntry | undefined {
  return entries.find(entry =>
    entry.lead
      ? entry.lead.passCodePrefix !== '' && passCode.startsWith(entry.lead.passCodePrefix)
      : entry.passCode === passCode,
  );
}

/** Returns the server's leads with one event's queued operations applied, latest first. */
export function projectLeads(
  leads: readonly Lead[],
  operations: readonly PendingOp[],
): LeadEntry[] {
  const entries = leads.map(convertToEntry);
  for (const operation of operations) {
    if (operation.type === 'update_lead') {
      const { leadId, note, rating } = operation.payload;
      const entry = entries.find(({ key }) => key === leadId);
      Object.assign(entry ?? {}, { note, rating, isQueued: true });
    } else if (operation.type === 'capture_lead') {
      const { passCode, capturedAt, note, rating } = operation.payload;
      const entry = findEntryByPassCode(entries, passCode);
      if (entry) {
        Object.assign(entry, {
          note: note || entry.note,
          rating: rating ?? entry.rating,
          isQueued: true,
        });
      } else {
        entries.push({
          key: passCode,
          lead: null,
          passCode,
          capturedAt,
          note,
          rating,
          isQueued: true,
        });
      }
    }
  }
  return entries.sort((a, b) => Date.parse(b.capturedAt) - Date.parse(a.capturedAt));
}
