import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  confirmImport,
  type ImportFile,
  type ImportMapping,
  type ImportResult,
} from '../../api/imports';
import { useIsAutomationEnabled } from '../../api/messages';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FieldFrame } from '../../components/form/FieldFrame';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import type { ImportOutcome } from './ImportSummary';

const STATUSES = ['invited', 'registered'] as const;

interface ConfirmSheetProps {
  file: ImportFile;
  result: ImportResult;
  mapping: ImportMapping;
  onImported(outcome: ImportOutcome): void;
  onClose(): void;
}

export function ConfirmSheet({ file, result, mapping, onImported, onClose }: ConfirmSheetProps) {
  const { t } = useTranslation();
  const event = useEvent();
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const areInvitationsEnabled = useIsAutomationEnabled(event.id, 'invitation');
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('invited');
  const [markPaid, setMarkPaid] = useState(false);
  const [isSendingChosen, setIsSendingChosen] = useState(true);
  const canSend = status === 'registered' || areInvitationsEnabled;
  const options = { status, markPaid, sendInvitations: canSend && isSendingChosen };
  const sendHint = event.status === 'draft' ? 'sendDraftHint' : 'sendHint';

  const confirm = useAction(async () => {
    const finalResult = await confirmImport(event.id, file, { ...mapping, ...options });
    engine.requestPull();
    onImported({ result: finalResult, options });
  });

  return (
    <Sheet
      title={t('attendeeImport.importCount', { count: result.validCount })}
      onClose={() => confirm.isRunning || onClose()}
      footer={
        <Button
          label={isOnline ? t('attendeeImport.confirm') : t('common.needsConnection')}
          isLoading={confirm.isRunning}
          isDisabled={!isOnline}
          onPress={confirm.run}
        />
      }
    >
      <FieldFrame label={t('attendeeImport.addAs')} hint={t(`attendeeImport.addAsHint.${status}`)}>
        <ChoiceChips
          label={t('attendeeImport.addAs')}
          options={STATUSES.map(value => ({ value, label: t(`common.attendeeStatus.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </FieldFrame>
      {result.overCapacityCount > 0 && (
        <Banner
          icon="triangle-alert"
          message={t(`attendeeImport.shortfall.${status}`, { count: result.overCapacityCount })}
        />
      )}
      <View>
        {result.pricedCount > 0 && (
          <SwitchRow
            icon="banknote"
            label={t('attendeeImport.markPaid')}
            description={t('attendeeImport.markPaidHint', { count: result.pricedCount })}
            value={markPaid}
            onChange={setMarkPaid}
          />
        )}
        <SwitchRow
          icon="send"
          label={t(`attendeeImport.send.${status}`)}
          description={t(`attendeeImport.${canSend ? sendHint : 'sendDisabledHint'}`)}
          value={options.sendInvitations}
          onChange={setIsSendingChosen}
          isDisabled={!canSend}
          isLast
        />
      </View>
    </Sheet>
  );
}
