import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../constants/theme';
import type { LeadEntry } from '../../domain/leads';
import { formatRecentTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { saveLeadNotes } from '../../sync/leadChanges';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { getLeadName } from './describeLead';
import { RatingField } from './RatingField';

const MAX_NOTE_LENGTH = 4000;

export function LeadSheet({ entry, onClose }: { entry: LeadEntry; onClose(): void }) {
  const { t } = useTranslation();
  const event = useEvent();
  const engine = useSyncEngine();
  const form = useForm({
    initialValues: { note: entry.note, rating: entry.rating },
    schema: object(),
    onSubmit: async notes => {
      await saveLeadNotes(engine, event.id, entry, notes);
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={getLeadName(entry)} onClose={onClose}>
      <ContactDetails entry={entry} />
      <RatingField
        value={form.values.rating}
        onChange={rating => form.setFieldValue('rating', rating)}
      />
      <FormTextField
        form={form}
        name="note"
        label={t('sponsors.note')}
        placeholder={t('sponsors.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </FormSheet>
  );
}

function ContactDetails({ entry: { lead, capturedAt } }: { entry: LeadEntry }) {
  const { t } = useTranslation();
  const time = formatRecentTime(capturedAt, useEvent().timeZone);
  const origin = lead?.capturedByName
    ? t('sponsors.capturedBy', { time, name: lead.capturedByName })
    : t('sponsors.sharedByAttendee', { time });
  const lines: [IconName, string | null][] = lead
    ? [
        ['building-2', lead.company],
        ['mail', lead.email],
        ['phone', lead.phone],
        ['clock', origin],
      ]
    : [
        ['cloud-off', t('sponsors.queuedDetail')],
        ['clock', time],
      ];
  return (
    <View style={styles.details}>
      {lines.map(
        ([icon, text]) =>
          text && (
            <View key={icon} style={styles.line}>
              <Icon name={icon} size={18} color={colors.accentText} />
              <Text variant="detail" selectable style={styles.lineText}>
                {text}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: 10,
    padding: spacing.card,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  lineText: { flex: 1, minWidth: 0 },
});
