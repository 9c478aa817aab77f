import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useEvent } from '../../navigation/EventContext';

/** The two ways onto the list. Only the owner imports. */
export function AttendeeActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useEvent();
  return (
    <ButtonRow>
      <Button
        label={t('common.add')}
        icon="plus"
        onPress={() => navigation.navigate('AttendeeForm')}
      />
      {role === 'owner' && (
        <Button
          label={t('attendees.import')}
          icon="file-up"
          variant="outlined"
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </ButtonRow>
  );
}
