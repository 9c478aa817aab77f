import { useNavigation } from '@react-navigation/native';
import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StatCard } from '../../components/StatCard';
import { showErrorToast } from '../../components/toast';
import { spacing } from '../../constants/theme';
import { TEAM_ROLES } from '../../domain/events';
import { isFailed } from '../../domain/operations';
import { listConflicts } from '../../domain/review';
import { useAction } from '../../hooks/useAction';
import { formatCount } from '../../i18n/formatNumber';
import { formatRecentTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import {
  useAttendeeSnapshot,
  useIsListComplete,
  useLastSyncTime,
  useQueuedOperations,
  useSyncSummary,
} from '../../sync/hooks';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { ConflictCard } from './ConflictCard';
import { FailedCard, WaitingRow } from './OperationRows';
import { SectionedList } from './SectionedList';
import { StatusPanel } from './StatusPanel';
import { useReviewCount } from './useReviewCount';

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { attendees } = useAttendeeSnapshot();
  const conflicts = useMemo(() => listConflicts(attendees), [attendees]);
  const operations = [...useQueuedOperations()].reverse();
  const failedOperations = operations.filter(isFailed);
  const waitingOperations = operations.filter(operation => !isFailed(operation));
  const retryAll = useAction(() => engine.retryOperations(failedOperations));

  const sections = [
    {
      title: t('syncStatus.failed'),
      trailing: failedOperations.length > 1 && (
        <Button label={t('syncStatus.retryAll')} variant="text" onPress={retryAll.run} />
      ),
      rows: failedOperations.map(item => <FailedCard key={item.id} operation={item} />),
    },
    {
      title: t('syncStatus.conflicts'),
      rows: conflicts.map(attendee => <ConflictCard key={attendee.id} attendee={attendee} />),
    },
    {
      title: t('syncStatus.waiting'),
      rows: waitingOperations.map((item, index) => (
        <WaitingRow
          key={item.id}
          operation={item}
          isLast={index === waitingOperations.length - 1}
        />
      )),
    },
  ];

  return (
    <Screen
      title={t('syncStatus.title')}
      isScrollable={false}
      offlineMessage={null}
      footer={<SyncButton />}
    >
      <SectionedList header={<Overview />} sections={sections} />
    </Screen>
  );
}

function Overview() {
  const { t } = useTranslation();
  const event = useEvent();
  const summary = useSyncSummary();
  const isListComplete = useIsListComplete();
  const listSyncTime = useLastSyncTime();
  const uploadTime = useStore(useSyncEngine().status, status => status.uploadedAt);
  const passCount = useAttendeeSnapshot().attendees.filter(item => !item.deletedAt).length;

  // A sponsor rep's phone holds no attendee list.
  const hasList = TEAM_ROLES.includes(event.role);
  const syncTime = hasList ? listSyncTime : uploadTime;
  return (
    <View style={styles.overview}>
      <StatusPanel {...summary} isDownloading={hasList && !isListComplete} />
      <Grid maxColumnCount={2}>
        <StatCard
          label={t('syncStatus.lastSynced')}
          value={syncTime ? formatRecentTime(syncTime, event.timeZone) : t('syncStatus.notYet')}
        />
        {hasList ? (
          <StatCard
            label={t('syncStatus.readyOffline')}
            value={t('syncStatus.passCount', { count: passCount })}
            detail={isListComplete ? undefined : t('syncStatus.incomplete')}
          />
        ) : (
          <StatCard label={t('syncStatus.waiting')} value={formatCount(summary.pendingCount)} />
        )}
      </Grid>
      {event.role === 'owner' && <ReviewLink />}
    </View>
  );
}

function ReviewLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useReviewCount();
  return (
    <Card isList>
      <ListRow
        title={t('syncStatus.review.title')}
        subtitle={t('syncStatus.review.count', { count })}
        leading={<IconWell name="flag" tone={count > 0 ? 'warning' : 'accent'} />}
        isLast
        onPress={() => navigation.navigate('Review')}
      />
    </Card>
  );
}

function SyncButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const { connection } = useSyncSummary();

  const sync = useAction(async () => {
    if (connection === 'offline') {
      showErrorToast(t('syncStatus.stillOffline'));
      return;
    }
    await engine.syncNow();
    const { lastError } = engine.status.getState();
    if (lastError) {
      showErrorToast(lastError);
    }
  });

  if (connection === 'expired') {
    return <Button label={t('auth.signInAgain')} onPress={() => navigation.navigate('SignIn')} />;
  }
  return (
    <Button
      label={t(connection === 'online' ? 'syncStatus.syncNow' : 'syncStatus.tryNow')}
      icon="refresh-cw"
      variant="outlined"
      isLoading={sync.isRunning}
      onPress={sync.run}
    />
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.grid },
});
