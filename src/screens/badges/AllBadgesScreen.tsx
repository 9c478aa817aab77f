import React from 'react';
import { useTranslation } from 'react-i18next';
import { requestBadgeBatch, useBadgeOverview } from '../../api/badges';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../stores/network';
import { usePreferencesStore } from '../../stores/preferences';
import { BadgeSizeChoice } from './BadgeSizeChoice';
import { BatchCard } from './BatchCard';
import { PrintingOfflineState } from './PrintingOfflineState';

export function AllBadgesScreen({ navigation }: EventScreenProps<'AllBadges'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const size = usePreferencesStore(state => state.badgeSize);
  const overview = useBadgeOverview(event.id);
  const create = useAction(() => requestBadgeBatch(event.id, size));
  const status = overview.data?.batch?.status;

  if (!isOnline) {
    return (
      <Screen title={t('badges.allTitle')} offlineMessage={null}>
        <PrintingOfflineState />
      </Screen>
    );
  }
  const footer = Boolean(overview.data?.badgeCount) && (
    <Button
      label={t(status === 'ready' ? 'badges.createAgain' : 'badges.create')}
      variant={status === 'ready' ? 'outlined' : 'filled'}
      isLoading={create.isRunning || status === 'rendering'}
      onPress={create.run}
    />
  );
  return (
    <Screen title={t('badges.allTitle')} footer={footer} onRefresh={overview.refetch}>
      <QueryView query={overview} skeleton={<SkeletonCards heights={[84, 100]} />}>
        {({ badgeCount, batch }) =>
          badgeCount === 0 ? (
            <EmptyState
              icon="id-card"
              title={t('badges.emptyTitle')}
              message={t('badges.emptyMessage')}
            >
              <Button
                label={t('badges.viewAttendees')}
                onPress={() => navigation.popTo('Attendees')}
              />
            </EmptyState>
          ) : (
            <>
              {batch && <BatchCard batch={batch} />}
              <Card isList>
                <ListRow
                  title={t('badges.count', { count: badgeCount })}
                  subtitle={t('badges.allDescription')}
                  leading={<IconWell name="id-card" />}
                  isLast
                />
              </Card>
              <BadgeSizeChoice />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
