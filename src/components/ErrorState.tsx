import React from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describeError';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="cloud-alert" title={t('common.loadFailed')} message={describeError(error)}>
      <Button label={t('common.retry')} icon="refresh-cw" variant="outlined" onPress={onRetry} />
    </EmptyState>
  );
}

export function ErrorBanner({ error, onRetry, isPinned }: ErrorProps & { isPinned?: boolean }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="cloud-alert"
      tone="danger"
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      isPinned={isPinned}
    />
  );
}

export function OfflineBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      icon="wifi-off"
      tone="neutral"
      title={t('common.offlineTitle')}
      message={t('common.offlineMessage')}
    />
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
