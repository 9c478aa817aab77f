import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function AttendeeGoneState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="user-x"
      title={t('badges.goneTitle')}
      message={t('errors.attendee_not_found')}
    />
  );
}

/** For work that the server does with an attendee whose changes are still on this phone. */
export function AttendeeSyncingState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="refresh-cw"
      title={t('badges.syncingTitle')}
      message={t('badges.syncingMessage')}
    >
      <Button
        label={t('badges.openSyncStatus')}
        variant="outlined"
        onPress={() => navigation.navigate('SyncStatus')}
      />
    </EmptyState>
  );
}
