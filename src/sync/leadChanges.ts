import { v4 as generateUuid } from 'uuid';
import { captureLead, type LeadNotes, updateLead } from '../api/leads';
import { convertToEntry, type LeadEntry } from '../domain/leads';
import { sendIfReachable } from './sendIfReachable';
import type { SyncEngine } from './SyncEngine';

/** Saves a scanned badge as a lead. Offline, the server resolves the pass code later. */
export async function saveScannedBadge(
  engine: SyncEngine,
  eventId: string,
  passCode: string,
): Promise<LeadEntry> {
  const payload = { passCode, capturedAt: engine.state.clock.getIsoTime(), note: '', rating: null };
  const lead = await sendIfReachable(engine, () => captureLead(eventId, payload));
  if (lead) {
    return convertToEntry(lead);
  }
  await engine.enqueueOperation({ id: generateUuid(), type: 'capture_lead', eventId, payload });
  return { ...payload, key: passCode, lead: null, isQueued: true };
}

export async function saveLeadNotes(
  engine: SyncEngine,
  eventId: string,
  entry: LeadEntry,
  notes: LeadNotes,
): Promise<void> {
  const id = generateUuid();
  if (!entry.lead) {
    const payload = { passCode: entry.passCode, capturedAt: entry.capturedAt, ...notes };
    return engine.enqueueOperation({ id, type: 'capture_lead', eventId, payload });
  }
  const leadId = entry.lead.id;
  // An edit must not overtake the lead's queued operations.
  if (
    entry.isQueued ||
    !(await sendIfReachable(engine, () => updateLead(eventId, leadId, notes)))
  ) {
    await engine.enqueueOperation({
      id,
      type: 'update_lead',
      eventId,
      payload: { leadId, ...notes },
    });
  }
}
