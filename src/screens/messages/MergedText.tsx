import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText } from 'react-native';
import { Text, type TextProps } from '../../components/Text';
import { colors } from '../../constants/theme';
import { en } from '../../i18n/en';
import { useEvent } from '../../navigation/EventContext';

function isMergeField(name: string): name is keyof typeof en.messages.mergeField {
  return Object.keys(en.messages.mergeField).includes(name);
}

/** Shows a message's text with the event's name filled in and other merge fields as labels. */
export function MergedText({ text, ...props }: TextProps & { text: string }) {
  const { t } = useTranslation();
  const event = useEvent();
  // With a capture group, `split` puts the field names at the odd indexes.
  const parts = text.split(/{(\w+)}/).map((part, index) => {
    if (index % 2 === 0) {
      return part;
    }
    if (!isMergeField(part)) {
      return `{${part}}`;
    }
    return part === 'event_name' ? (
      event.name
    ) : (
      <NativeText key={index} style={styles.field}>
        {t(`messages.mergeField.${part}`)}
      </NativeText>
    );
  });
  return <Text {...props}>{parts}</Text>;
}

const styles = StyleSheet.create({
  field: { color: colors.accentText, backgroundColor: colors.accentWell },
});
