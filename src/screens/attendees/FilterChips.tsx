import React, { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from '../../components/ChoiceChips';
import { spacing } from '../../constants/theme';
import { formatCount } from '../../i18n/formatNumber';
import { useEvent } from '../../navigation/EventContext';
import { useAttendeeSnapshot } from '../../sync/hooks';
import {
  type AttendeeFilter,
  countCriteria,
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
  const { t } = useTranslation();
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
        <ChoiceChip
          label={t('attendees.filterCount', { count: countCriteria(filter) })}
          isSelected
          onPress={onOpenSheet}
        />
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

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginTop: 6 },
  chips: { gap: 8, paddingHorizontal: spacing.gutter },
});
