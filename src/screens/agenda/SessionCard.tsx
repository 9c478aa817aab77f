import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Agenda, Session } from '../../api/agenda';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { findRoomClash, isOutsideEvent, type SessionPhase } from '../../domain/agenda';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { formatTimeRange } from './formatSession';
import { SpeakerAvatar } from './SpeakerAvatar';

const MAX_AVATAR_COUNT = 3;
/** Fits the longest time of the phone's locale, "22:00" or "10:00 PM", so that the cards align. */
const TIME_COLUMN_WIDTH = formatTime('2000-01-01T22:00:00Z', 'UTC').length * 9;

interface SessionCardProps {
  session: Session;
  agenda: Agenda;
  phase: SessionPhase;
  onPress(): void;
}

export function SessionCard({ session, agenda, phase, onPress }: SessionCardProps) {
  const { t } = useTranslation();
  const event = useEvent();
  const isLargeText = useIsLargeText();
  const speakers = agenda.speakers.filter(({ id }) => session.speakerIds.includes(id));
  const isOwner = event.role === 'owner';
  const hasClash = isOwner && findRoomClash(session, agenda.sessions) !== undefined;
  const isOutside = isOwner && isOutsideEvent(session, event);
  const textColor = phase === 'ended' ? colors.textSecondary : colors.text;
  const timeColor = phase === 'running' ? colors.accentText : textColor;

  return (
    <Touchable onPress={onPress} style={isLargeText ? styles.stack : styles.row}>
      {isLargeText ? (
        <Text variant="labelStrong" color={timeColor}>
          {formatTimeRange(session, event.timeZone)}
        </Text>
      ) : (
        <View style={styles.times}>
          <Text variant="labelStrong" color={timeColor}>
            {formatTime(session.startsAt, event.timeZone)}
          </Text>
          <Text variant="caption" color={colors.textSecondary}>
            {formatTime(session.endsAt, event.timeZone)}
          </Text>
        </View>
      )}
      <Card
        style={[styles.card, !isLargeText && styles.fill, phase !== 'upcoming' && styles[phase]]}
      >
        {(phase === 'running' || hasClash || isOutside) && (
          <View style={styles.chips}>
            {phase === 'running' && (
              <Chip label={t('agenda.now')} tone="accent" dotColor={colors.accent} />
            )}
            {hasClash && <Chip label={t('agenda.clash')} tone="warning" icon="triangle-alert" />}
            {isOutside && <Chip label={t('agenda.outside')} tone="info" icon="clock" />}
          </View>
        )}
        <Text variant="bodyStrong" color={textColor}>
          {session.title}
        </Text>
        {session.room && (
          <View style={styles.detail}>
            <Icon name="map-pin" size={15} color={colors.textSecondary} />
            <Text variant="detail" color={colors.textSecondary} style={styles.detailText}>
              {session.room}
            </Text>
          </View>
        )}
        {speakers.length > 0 && (
          <View style={styles.detail}>
            <View style={styles.avatars}>
              {speakers.slice(0, MAX_AVATAR_COUNT).map(speaker => (
                <View key={speaker.id} style={styles.avatar}>
                  <SpeakerAvatar speaker={speaker} size={26} />
                </View>
              ))}
            </View>
            <Text variant="label" color={textColor} numberOfLines={2} style={styles.detailText}>
              {speakers.map(({ name }) => name).join(', ')}
            </Text>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  times: { minWidth: TIME_COLUMN_WIDTH, paddingTop: 14 },
  stack: { gap: 4 },
  fill: { flex: 1 },
  card: { gap: 6, paddingHorizontal: 14, paddingVertical: spacing.grid },
  running: { borderColor: colors.accent },
  ended: { backgroundColor: colors.panel },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  detailText: { flex: 1, minWidth: 0 },
  avatars: { flexDirection: 'row', paddingLeft: 6 },
  avatar: { marginLeft: -8, borderWidth: 2, borderColor: colors.surface, borderRadius: radii.pill },
});
