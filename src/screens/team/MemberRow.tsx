import { t } from 'i18next';
import React from 'react';
import type { Member } from '../../api/members';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useNow } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/formatText';
import { formatRecentTime } from '../../i18n/formatTime';
import { useUser } from '../../navigation/UserContext';
import { useIsOnline } from '../../stores/network';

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
  const isNarrow = useIsNarrowWindow();
  return (
    <ListRow
      title={isSelf ? t('team.selfName', { name }) : name}
      subtitle={joinDetails(
        member.sponsorName,
        lastSyncTime ? describeSync(lastSyncTime) : t('team.neverSynced'),
        phoneCount > 1 && t('team.phoneCount', { count: phoneCount }),
      )}
      leading={!isNarrow && <Avatar name={name} />}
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

/** Renders nothing offline, where the saved `syncedAt` does not say who is active now. */
export function ActivityChip({ syncedAt }: { syncedAt: string }) {
  const isOnline = useIsOnline();
  const isActive = useNow() - Date.parse(syncedAt) < ACTIVE_WINDOW_MS;
  if (!isOnline) {
    return null;
  }
  return isActive ? (
    <Chip tone="success" icon="cloud-check" label={t('team.active')} />
  ) : (
    <Chip icon="cloud-off" label={t('team.inactive')} />
  );
}

function InvitedChip() {
  return <Chip tone="warning" label={t('team.invited')} />;
}
