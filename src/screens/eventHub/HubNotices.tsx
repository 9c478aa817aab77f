import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { formatDayAndTime } from '../../i18n/formatTime';
import { useReviewCount } from '../syncStatus/useReviewCount';

export function ReviewNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useReviewCount();
  return (
    count > 0 && (
      <Card isList>
        <ListRow
          title={t('eventHub.review', { count })}
          leading={<IconWell name="flag" tone="warning" size={32} />}
          isLast
          onPress={() => navigation.navigate('Review')}
        />
      </Card>
    )
  );
}

export function ArchiveNotice() {
  const { t } = useTranslation();
  return <Banner icon="archive" tone="neutral" message={t('eventHub.archivedNotice')} />;
}

export function ErasedState({ erasedAt }: { erasedAt: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="shield-check"
      title={t('eventHub.erasedTitle')}
      message={t('eventHub.erasedMessage', { time: formatDayAndTime(erasedAt) })}
    />
  );
}
