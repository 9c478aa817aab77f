import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';
import { useIsOnline } from '../../stores/network';
import { type Deletion, useDeletion } from './useDeletion';

/** The footer of a session's or speaker's sheet. */
export function OwnerActions({ deletion, onEdit }: { deletion: Deletion; onEdit(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deleteAction = useDeletion(deletion);
  return (
    <>
      <ButtonRow>
        <Button label={t('common.edit')} icon="pencil" isDisabled={!isOnline} onPress={onEdit} />
        <Button
          label={t('common.delete')}
          icon="trash-2"
          variant="dangerText"
          isDisabled={!isOnline}
          isLoading={deleteAction.isRunning}
          onPress={deleteAction.run}
          style={styles.deleteButton}
        />
      </ButtonRow>
      {!isOnline && (
        <Text variant="caption" color={colors.textSecondary} align="center">
          {t('common.needsConnection')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  deleteButton: { flexGrow: 1 },
});
