import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useAdapters } from '../../adapters/AdaptersContext';
import { exportReportPart, type Report, type ReportPart } from '../../api/reports';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';

const PARTS: { part: ReportPart; icon: IconName; hasData(report: Report): boolean }[] = [
  { part: 'summary', icon: 'file-text', hasData: () => true },
  {
    part: 'registrations',
    icon: 'chart-line',
    hasData: ({ registrations }) => registrations.buckets.length > 0,
  },
  {
    part: 'arrivals',
    icon: 'chart-column',
    hasData: ({ arrivals }) => arrivals.buckets.length > 0,
  },
  {
    part: 'attendance',
    icon: 'ticket',
    hasData: ({ attendance }) => attendance.total.registeredCount > 0,
  },
  {
    part: 'no_shows',
    icon: 'user-x',
    hasData: ({ attendance }) => attendance.total.noShowCount > 0,
  },
  { part: 'revenue', icon: 'wallet', hasData: ({ revenue }) => revenue.grossCents > 0 },
  { part: 'nps', icon: 'gauge', hasData: ({ nps }) => nps.score !== null },
  { part: 'survey', icon: 'message-square-heart', hasData: ({ nps }) => nps.responseCount > 0 },
  { part: 'leads', icon: 'handshake', hasData: ({ leads }) => leads.length > 0 },
];

export function ExportButton({ report }: { report: Report }) {
  const { t } = useTranslation();
  const event = useEvent();
  const adapters = useAdapters();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const share = useAction(async (part: ReportPart) =>
    adapters.shareFile(await exportReportPart(event.id, part)),
  );

  const actions = PARTS.map(({ part, icon, hasData }): SheetAction => {
    const noDataReason = hasData(report) ? undefined : t('reports.export.noData');
    const disabledReason = isOnline ? noDataReason : t('common.needsConnection');
    return {
      icon,
      label: t(`reports.export.part.${part}`),
      description: disabledReason,
      isDisabled: disabledReason !== undefined,
      onPress: () => share.run(part),
    };
  });

  const title = t('reports.export.title');
  return (
    <>
      {share.isRunning ? (
        <ActivityIndicator aria-label={t('common.loading')} />
      ) : (
        <IconButton icon="share" label={title} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
