import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgenda } from '../../api/agenda';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { Tabs } from '../../components/Tabs';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../stores/network';
import { AnnouncementList } from './AnnouncementList';
import { AnnouncementSheet } from './AnnouncementSheet';
import { SessionList } from './SessionList';
import { SpeakerList } from './SpeakerList';

const SKELETON_HEIGHTS = [96, 120, 96, 120];
const TABS = ['sessions', 'speakers', 'announcements'] as const;
const LISTS = { sessions: SessionList, speakers: SpeakerList, announcements: AnnouncementList };

export type AgendaTab = (typeof TABS)[number];

export function AgendaScreen({ navigation, route }: EventScreenProps<'Agenda'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const agendaQuery = useAgenda(event.id);
  const isOnline = useIsOnline();
  const [isComposing, setIsComposing] = useState(false);
  const isOwner = event.role === 'owner';
  const tab = route.params?.tab ?? 'sessions';
  const List = LISTS[tab];
  const addActions = {
    sessions: () => navigation.navigate('SessionForm', {}),
    speakers: () => navigation.navigate('SpeakerForm', {}),
    announcements: () => setIsComposing(true),
  };

  return (
    <Screen
      title={t('agenda.title')}
      isScrollable={false}
      offlineMessage={isOwner ? t('agenda.offlineOwner') : undefined}
      headerAction={
        isOwner && (
          <IconButton
            icon="tv-minimal"
            label={t('agenda.signage.title')}
            onPress={() => navigation.navigate('Signage')}
          />
        )
      }
      footer={
        isOwner && (
          <Button
            label={t(`agenda.add.${tab}`)}
            icon={tab === 'announcements' ? 'megaphone' : 'plus'}
            isDisabled={!isOnline || !agendaQuery.data}
            onPress={addActions[tab]}
          />
        )
      }
    >
      <Tabs
        options={TABS.map(value => ({ value, label: t(`agenda.tabs.${value}`) }))}
        value={tab}
        onChange={value => navigation.setParams({ tab: value })}
      />
      <QueryView
        query={agendaQuery}
        skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}
        layout="list"
      >
        {agenda => <List agenda={agenda} />}
      </QueryView>
      {isComposing && <AnnouncementSheet onClose={() => setIsComposing(false)} />}
    </Screen>
  );
}
