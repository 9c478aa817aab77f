import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import type { AttendanceMode, Event, EventStatus } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FORMAT_ICONS } from '../../components/EventChips';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { SkeletonBlocks } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Totals } from '../../components/Totals';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../constants/theme';
import { isCancelled } from '../../domain/attendees';
import { getOpeningTime } from '../../domain/events';
import { listModes } from '../../domain/formats';
import { countSeats, getCapacityLeft } from '../../domain/seats';
import { formatCount, formatPercent } from '../../i18n/formatNumber';
import { formatDayAndTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import {
  useAttendanceCounts,
  useAttendeeSnapshot,
  useIsListComplete,
  useSyncSummary,
} from '../../sync/hooks';

const CARD_HEIGHT = 196;
const RING_SIZE = 96;

/** The live counts, from this phone's attendee list, so that they also move offline. */
export function AttendanceCard({ status }: { status: EventStatus }) {
  const event = useEvent();
  const counts = useAttendanceCounts();
  const { attendees } = useAttendeeSnapshot();
  const seatsLeft = useMemo(
    () => getCapacityLeft(event, countSeats(attendees)),
    [event, attendees],
  );
  const invitedCount = useMemo(
    () => attendees.filter(item => item.status === 'invited' && !isCancelled(item)).length,
    [attendees],
  );
  const isListComplete = useIsListComplete();
  const { connection } = useSyncSummary();
  const isVirtual = event.format === 'virtual';

  if (!isListComplete) {
    return connection === 'online' ? (
      <SkeletonBlocks heights={[CARD_HEIGHT]} />
    ) : (
      <Banner icon="cloud-download" tone="info" message={t('eventHub.listIncomplete')} />
    );
  }

  const progressByMode = {
    in_person: { value: counts.atVenue, total: counts.inPersonTickets },
    virtual: { value: counts.online, total: counts.virtualTickets },
  };
  const note = describeProgress(event, status, counts.registered - counts.attended);
  const totals = [
    { label: t('eventHub.registered'), value: formatCount(counts.registered) },
    {
      label: isVirtual ? t('eventHub.joined') : t('eventHub.checkedIn'),
      value: formatCount(counts.attended),
    },
    {
      label: seatsLeft < 0 ? t('eventHub.overCapacity') : t('eventHub.seatsLeft'),
      value: seatsLeft === Infinity ? t('eventHub.noLimit') : formatCount(Math.abs(seatsLeft)),
      color: seatsLeft < 0 ? colors.danger : undefined,
    },
  ];
  return (
    <Card>
      <View style={styles.progress}>
        <AttendanceRing
          ratio={counts.attended / Math.max(counts.registered, 1)}
          label={isVirtual ? t('eventHub.joinedRatio') : t('eventHub.arrivedRatio')}
        />
        <View style={styles.bars}>
          {listModes(event).map(mode => (
            <ModeBar key={mode} mode={mode} {...progressByMode[mode]} />
          ))}
          {event.format !== 'hybrid' && note && (
            <Text variant="caption" color={colors.textSecondary}>
              {note}
            </Text>
          )}
        </View>
      </View>
      <Totals totals={totals} />
      {invitedCount > 0 && (
        <Text variant="caption" color={colors.textSecondary} align="center" style={styles.invited}>
          {t('eventHub.invited', { count: invitedCount })}
        </Text>
      )}
    </Card>
  );
}

function describeProgress(event: Event, status: EventStatus, absentCount: number): string | null {
  if (status === 'published') {
    return t('eventHub.opensAt', { time: formatDayAndTime(getOpeningTime(event), event.timeZone) });
  }
  if (status === 'draft' || absentCount === 0) {
    return null;
  }
  return t(status === 'live' ? 'eventHub.expected' : 'eventHub.noShows', { count: absentCount });
}

function AttendanceRing({ ratio, label }: { ratio: number; label: string }) {
  const percentage = Math.round(ratio * 100);
  return (
    <AnimatedCircularProgress
      size={RING_SIZE}
      width={10}
      fill={percentage}
      rotation={0}
      lineCap="round"
      duration={useReducedMotion() ? 0 : 400}
      tintColor={colors.accent}
      backgroundColor={colors.accentWell}
    >
      {() => (
        <View accessible style={styles.ringText}>
          <Text variant="title" maxFontSizeMultiplier={1.2}>
            {formatPercent(percentage / 100)}
          </Text>
          <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </View>
      )}
    </AnimatedCircularProgress>
  );
}

function ModeBar({ mode, value, total }: { mode: AttendanceMode; value: number; total: number }) {
  const navigation = useNavigation();
  // The holder of an in-person ticket may join online, so a value can exceed its ticket count.
  const fraction = { name: t(`eventHub.mode.${mode}`), value, total: Math.max(total, value) };
  return (
    <Touchable
      aria-label={t('eventHub.modeLabel', fraction)}
      onPress={() =>
        navigation.navigate('Attendees', { filter: mode === 'virtual' ? 'online' : mode })
      }
      style={styles.bar}
    >
      <View style={styles.barText}>
        <Icon name={FORMAT_ICONS[mode]} size={16} color={colors.accentText} />
        <Text variant="detail" style={styles.barName}>
          {fraction.name}
        </Text>
        <Text variant="labelStrong">{t('eventHub.fraction', fraction)}</Text>
      </View>
      <ProgressBar value={value} total={fraction.total} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 18 },
  ringText: { alignItems: 'center' },
  bars: { flex: 1, gap: 2 },
  bar: { justifyContent: 'center', gap: 6, minHeight: sizes.touchTarget, paddingVertical: 4 },
  barText: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  barName: { flexGrow: 1 },
  invited: { marginTop: spacing.grid },
});
