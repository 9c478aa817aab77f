import { t } from 'i18next';
import React from 'react';
import type { Member } from '../../api/members';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/formatText';
import { formatRecentTime } from '../../i18n/formatTime';
import { useUser } from '../../navigation/UserContext';

/** A phone syncs every 30 s, so one that is silent for longer than this is offline or closed. */
const ACTIVE_WINDOW_MS = 120_000;

interface MemberRowProps {
  member: Member;
  isLast: boolean;
  onPress(): void;
}

export function MemberRow({ member, isLast, onPress }: MemberRowProps) {
  const name = getMemberName(member);
  const isSelf = member.userId === useUser().id;
  const [lastSyncTime] = member.deviceSyncTimes;
  const phoneCount = member.deviceSyncTimes.length;
  return (
    <ListRow
      title={isSelf ? t('team.selfName', { name }) : name}
      subtitle={joinDetails(
        member.sponsorName,
        lastSyncTime ? describeSync(lastSyncTime) : t('team.neverSynced'),
        phoneCount > 1 && t('team.phoneCount', { count: phoneCount }),
      )}
      leading={<Avatar name={name} />}
      trailing={lastSyncTime ? <ActivityChip syncedAt={lastSyncTime} /> : <InvitedChip />}
      isLast={isLast}
      onPress={onPress}
    />
  );
}

export function getMemberName(member: Member): string {
  return member.displayName || member.email;
}

export function describeSync(syncedAt: string): string {
  return t('team.syncedAt', { time: formatRecentTime(syncedAt) });
}

export function ActivityChip({ syncedAt }: { syncedAt: string }) {
  return useNow() - Date.parse(syncedAt) < ACTIVE_WINDOW_MS ? (
    <Chip tone="success" icon="cloud-check" label={t('team.active')} />
  ) : (
    <Chip icon="cloud-off" label={t('team.inactive')} />
  );
}

function InvitedChip() {
  return <Chip tone="warning" label={t('team.invited')} />;
}
