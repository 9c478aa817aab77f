import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeForeignCode } from '../../components/scanning/describeScan';
import { ScannerFrame } from '../../components/scanning/ScannerFrame';
import { ScannerHeading } from '../../components/scanning/ScannerHeading';
import { type ScanCardContent, ScanResultCard } from '../../components/scanning/ScanResultCard';
import { useScanFeedback } from '../../components/scanning/useScanFeedback';
import { findEntryByPassCode, type LeadEntry } from '../../domain/leads';
import { parseQrPayload } from '../../domain/passCodes';
import { describeError } from '../../i18n/describeError';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { saveScannedBadge } from '../../sync/leadChanges';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { describeLead, getLeadName } from './describeLead';
import { LeadSheet } from './LeadSheet';
import { useLeadEntries } from './useLeadEntries';

interface BadgeResult {
  content: ScanCardContent;
  passCode?: string;
  entry?: LeadEntry;
}

export function LeadScannerScreen({ navigation }: EventScreenProps<'LeadScanner'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const engine = useSyncEngine();
  const giveFeedback = useScanFeedback();
  const { query, entries } = useLeadEntries();
  const [result, setResult] = useState<BadgeResult | null>(null);
  const [openEntry, setOpenEntry] = useState<LeadEntry | null>(null);
  const resultEntry = findEntryByPassCode(entries, result?.passCode ?? '') ?? result?.entry;

  async function getResult(text: string): Promise<BadgeResult> {
    const payload = parseQrPayload(text, event.id);
    if ('refusal' in payload) {
      return { content: describeForeignCode(payload.refusal) };
    }
    const { passCode } = payload;
    try {
      const knownEntry = findEntryByPassCode(entries, passCode);
      const entry = knownEntry ?? (await saveScannedBadge(engine, event.id, passCode));
      const isRepeat = knownEntry !== undefined || entry.note !== '' || entry.rating !== null;
      const content: ScanCardContent = {
        tone: isRepeat ? 'duplicate' : 'accepted',
        title: t(isRepeat ? 'sponsors.alreadySaved' : 'sponsors.saved'),
        name: getLeadName(entry),
        detail: describeLead(entry),
      };
      return { content, passCode, entry };
    } catch (error) {
      const detail = describeError(error);
      return { content: { tone: 'rejected', title: t('sponsors.notSaved'), detail } };
    }
  }

  async function handleScan(text: string): Promise<void> {
    setResult(null);
    const newResult = await getResult(text);
    setResult(newResult);
    giveFeedback(newResult.content);
    if (newResult.entry && newResult.content.tone === 'duplicate') {
      setOpenEntry(newResult.entry);
    }
  }

  const hasNotes = Boolean(resultEntry?.note || resultEntry?.rating);
  const actions = resultEntry && [
    {
      icon: 'star' as const,
      label: t(hasNotes ? 'sponsors.editNotes' : 'sponsors.addNotes'),
      onPress: () => setOpenEntry(resultEntry),
    },
  ];
  const leadCount = t('sponsors.leadCount', { count: entries.length });

  return (
    <>
      <ScannerFrame
        heading={
          <ScannerHeading
            title={query.data || entries.length ? leadCount : t('sponsors.leadScanner')}
          />
        }
        card={result && <ScanResultCard {...result.content} actions={actions} />}
        tone={result?.content.tone}
        prompt={{
          icon: 'contact',
          title: query.data?.sponsorName ?? t('sponsors.leadScanner'),
          message: t('sponsors.readyMessage'),
        }}
        toolbarActions={[
          {
            icon: 'users',
            label: t('sponsors.myLeads'),
            onPress: () => navigation.navigate('MyLeads'),
          },
          {
            icon: 'list-checks',
            label: t('sponsors.agenda'),
            onPress: () => navigation.navigate('Agenda'),
          },
        ]}
        isPaused={openEntry !== null}
        onScan={handleScan}
      />
      {openEntry && <LeadSheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </>
  );
}
