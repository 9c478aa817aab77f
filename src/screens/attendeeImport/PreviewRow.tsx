import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportRow } from '../../api/imports';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { findTicketType } from '../../domain/events';
import { joinDetails } from '../../i18n/formatText';
import { useEvent } from '../../navigation/EventContext';
import { OUTCOME_TONES } from './OutcomeTabs';

const OUTCOME_ICONS = {
  valid: 'circle-check',
  duplicate: 'copy',
  invalid: 'circle-alert',
} as const;

export function PreviewRow({ row }: { row: ImportRow }) {
  const { t } = useTranslation();
  const event = useEvent();
  const detail = row.reason
    ? t(`attendeeImport.reason.${row.reason}`, { value: row.value })
    : joinDetails(
        row.contact,
        event.ticketTypes.length > 1 && findTicketType(event, row.ticketTypeId)?.name,
      );
  return (
    <View accessible style={styles.row}>
      <Icon name={OUTCOME_ICONS[row.outcome]} size={21} color={OUTCOME_TONES[row.outcome].text} />
      <View style={styles.fill}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.fill}>
            {row.name || row.contact || t('attendeeImport.noName')}
          </Text>
          <Text variant="caption" color={colors.textSecondary}>
            {t('attendeeImport.rowNumber', { number: row.number })}
          </Text>
        </View>
        <Text variant="detail" color={colors.textSecondary}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.grid,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.grid },
  fill: { flex: 1 },
});
