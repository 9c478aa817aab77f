import React from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useEvent } from '../../navigation/EventContext';

/** Says why nothing goes out for a draft or an archived event, and otherwise renders nothing. */
export function EventStateBanner({ isPinned }: { isPinned?: boolean }) {
  const { t } = useTranslation();
  const { status } = useEvent();
  if (status === 'draft') {
    return (
      <Banner icon="info" tone="info" message={t('messages.draftEvent')} isPinned={isPinned} />
    );
  }
  if (status === 'archived') {
    return (
      <Banner
        icon="archive"
        tone="neutral"
        message={t('messages.archivedEvent')}
        isPinned={isPinned}
      />
    );
  }
  return null;
}
