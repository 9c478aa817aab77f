import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EventStatusChip } from '../../components/EventChips';
import { EventCover } from '../../components/EventCover';
import { SyncBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import { colors, fontScales } from '../../constants/theme';
import { joinDetails } from '../../i18n/formatText';
import { formatEventSchedule } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';

export function HubCover() {
  const { t } = useTranslation();
  const event = useEvent();
  const location = event.format === 'virtual' ? t('common.mode.virtual') : event.venueName;
  return (
    <EventCover eventId={event.id}>
      <View style={styles.chips}>
        <EventStatusChip event={event} />
        {!event.erasedAt && <SyncBadge />}
      </View>
      <View style={styles.text}>
        <Text
          variant="title"
          role="heading"
          color={colors.textInverse}
          maxFontSizeMultiplier={fontScales.large}
        >
          {event.name}
        </Text>
        <Text variant="label" color={colors.textInverse}>
          {joinDetails(formatEventSchedule(event), location)}
        </Text>
      </View>
    </EventCover>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: { gap: 2, marginTop: 2 },
});
