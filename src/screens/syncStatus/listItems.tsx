import { useNavigation } from '@react-navigation/native';
import React, { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Attendee } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { getFullName } from '../../domain/attendees';

interface AttendeeLinkProps {
  attendee: Attendee;
  subtitle: string;
  isLast?: boolean;
}

/** A row that opens the attendee, where the item under review can be corrected. */
export function AttendeeLink({ attendee, subtitle, isLast }: AttendeeLinkProps) {
  const navigation = useNavigation();
  const name = getFullName(attendee);
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={<Avatar name={name} />}
      isLast={isLast}
      onPress={() => navigation.navigate('AttendeeDetail', { attendeeId: attendee.id })}
    />
  );
}

export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card isList style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 8 },
});
