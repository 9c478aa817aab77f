import { t } from 'i18next';
import React, { memo, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Event } from '../../api/types';
import { ChoiceChip } from '../../components/ChoiceChips';
import { spacing } from '../../constants/theme';
import { findTicketType } from '../../domain/events';
import { formatCount } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import { useEvent } from '../../navigation/EventContext';
import { useAttendeeSnapshot } from '../../sync/hooks';
import {
  type AttendeeFilter,
  FILTER_PRESETS,
  filterAttendees,
  type FilterPreset,
  isSameFilter,
} from './attendeeFilter';

const PRESETS: FilterPreset[] = ['all', 'absent', 'attended', 'invited'];
const HYBRID_PRESETS: FilterPreset[] = ['all', 'absent', 'attended', 'online', 'in_person'];

interface FilterChipsProps {
  filter: AttendeeFilter;
  onChange(filter: AttendeeFilter): void;
  onOpenSheet(): void;
}

/** The common filters with their totals. The totals ignore the search, so typing recounts nothing. */
export const FilterChips = memo(({ filter, onChange, onOpenSheet }: FilterChipsProps) => {
  const event = useEvent();
  const { attendees } = useAttendeeSnapshot();
  const chips = useMemo(() => {
    const listedAttendees = attendees.filter(attendee => attendee.deletedAt === null);
    return (event.format === 'hybrid' ? HYBRID_PRESETS : PRESETS).map(preset => ({
      preset,
      count: filterAttendees(event, listedAttendees, FILTER_PRESETS[preset]).length,
    }));
  }, [event, attendees]);
  const selectedChip = chips.find(({ preset }) => isSameFilter(filter, FILTER_PRESETS[preset]));

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('attendees.quickFilters')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {!selectedChip && (
        <ChoiceChip label={describeFilter(event, filter)} isSelected onPress={onOpenSheet} />
      )}
      {chips.map(({ preset, count }) => (
        <ChoiceChip
          key={preset}
          label={`${t(`attendees.preset.${preset}`)} ${formatCount(count)}`}
          isSelected={preset === selectedChip?.preset}
          onPress={() => onChange(FILTER_PRESETS[preset])}
        />
      ))}
    </ScrollView>
  );
});

/** As in "Unpaid · Workshop pass". */
function describeFilter(event: Event, filter: AttendeeFilter): string {
  const { status, attendance, ticketTypeId, mode } = filter;
  return joinDetails(
    status && t(`common.attendeeStatus.${status}`),
    attendance && t(`attendees.attendance.${attendance}`),
    ticketTypeId && findTicketType(event, ticketTypeId)?.name,
    mode && t(`common.mode.${mode}`),
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginTop: 6 },
  chips: { gap: 8, paddingHorizontal: spacing.gutter },
});
