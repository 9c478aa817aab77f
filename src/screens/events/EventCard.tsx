import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Event } from '../../api/types';
import { EventFormatChip, EventStatusChip } from '../../components/EventChips';
import { EventCover } from '../../components/EventCover';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, fontScales } from '../../constants/theme';
import { joinDetails } from '../../i18n/formatText';
import { formatEventSchedule } from '../../i18n/formatTime';

export const EVENT_CARD_HEIGHT = 190;

export function EventCard({ event }: { event: Event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { registered, attended } = event.counts;
  const details = joinDetails(
    event.format !== 'virtual' && event.venueName,
    attended > 0
      ? t('events.attended', { attended, registered })
      : registered > 0 && t('events.registered', { count: registered }),
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
      style={styles.target}
    >
      <EventCover eventId={event.id} style={styles.cover}>
        <View style={styles.chips}>
          <EventStatusChip event={event} />
          <EventFormatChip format={event.format} />
        </View>
        <View style={styles.text}>
          <Text
            variant="title"
            color={colors.textInverse}
            numberOfLines={3}
            maxFontSizeMultiplier={fontScales.large}
          >
            {event.name}
          </Text>
          <Text variant="label" color={colors.textInverse}>
            {formatEventSchedule(event)}
          </Text>
          {details !== '' && (
            <Text variant="caption" color={colors.textInverse} numberOfLines={2}>
              {details}
            </Text>
          )}
        </View>
      </EventCover>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  cover: { flexGrow: 1, minHeight: EVENT_CARD_HEIGHT },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  text: { gap: 2 },
});
