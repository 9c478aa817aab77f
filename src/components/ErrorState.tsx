import React from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="cloud-alert" title={t('common.loadFailed')} message={describeError(error)}>
      <Button label={t('common.retry')} icon="refresh-cw" variant="outlined" onPress={onRetry} />
    </EmptyState>
  );
}

export function OfflineState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="wifi-off"
      title={t('common.offlineTitle')}
      message={t('common.offlineMessage')}
    />
  );
}
