import { t } from 'i18next';
import type { LeadEntry } from '../../domain/leads';

export function getLeadName({ lead }: LeadEntry): string {
  return lead?.name ?? t('sponsors.queuedName');
}

export function describeLead({ lead }: LeadEntry): string {
  return lead ? (lead.company ?? lead.email ?? lead.phone ?? '') : t('sponsors.queuedDetail');
}
