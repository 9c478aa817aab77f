import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, tones } from '../../constants/theme';
import { canPublish, listPublishRequirements, type PublishableEvent } from '../../domain/formats';

export function PublishChecklist({ event }: { event: PublishableEvent }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View>
        <Text variant="header" role="heading">
          {canPublish(event) ? t('eventSetup.readyTitle') : t('eventSetup.checklistTitle')}
        </Text>
        <Text variant="detail" color={colors.textSecondary}>
          {t('eventSetup.checklistMessage')}
        </Text>
      </View>
      {listPublishRequirements(event).map(({ code, isMet }) => (
        <View key={code} accessible style={styles.row}>
          <Icon
            name={isMet ? 'circle-check' : 'circle-dashed'}
            color={isMet ? colors.success : tones.warning.text}
          />
          <Text variant="label" style={styles.label}>
            {t(`eventSetup.requirements.${code}`)}
          </Text>
          {!isMet && <Chip tone="warning" label={t('eventSetup.missing')} />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1 },
});
