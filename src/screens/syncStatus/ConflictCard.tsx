import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attendee } from '../../api/types';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { listAdmissions } from '../../domain/attendees';
import { useEvent } from '../../navigation/EventContext';
import { useUser } from '../../navigation/UserContext';
import { describeCheckIn } from '../../components/scanning/describeCheckIn';
import { AttendeeLink, ListCard } from './listItems';

/** A single-use pass that several phones admitted, with each of those scans. */
export function ConflictCard({ attendee }: { attendee: Attendee }) {
  const { t } = useTranslation();
  const event = useEvent();
  const user = useUser();
  const admissions = listAdmissions(attendee);
  return (
    <ListCard>
      <AttendeeLink
        attendee={attendee}
        subtitle={
          admissions.length === 2
            ? t('syncStatus.admittedTwice')
            : t('syncStatus.admittedRepeatedly', { count: admissions.length })
        }
        isLast
      />
      <View style={styles.scans}>
        {admissions.map((checkIn, index) => (
          <View key={checkIn.id} accessible style={styles.scan}>
            <Text variant="detail" style={styles.description}>
              {describeCheckIn(checkIn, event, user)}
            </Text>
            {index === 0 ? (
              <Chip label={t('syncStatus.counted')} tone="success" />
            ) : (
              <Chip label={t('syncStatus.duplicate')} tone="warning" />
            )}
          </View>
        ))}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  scans: { gap: 10, paddingBottom: 14 },
  scan: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid },
  description: { flex: 1 },
});
