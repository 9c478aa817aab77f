import React from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function PrintingOfflineState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="wifi-off"
      title={t('badges.offlineTitle')}
      message={t('badges.offlineMessage')}
    />
  );
}
