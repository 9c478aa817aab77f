import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { spacing } from '../../constants/theme';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../stores/network';
import { Automations } from './Automations';
import { EventStateBanner } from './EventStateBanner';
import { SendLog } from './SendLog';

const TABS = ['log', 'automations'] as const;
type Tab = (typeof TABS)[number];

export function MessagesScreen({ navigation }: EventScreenProps<'Messages'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const [tab, setTab] = useState<Tab>('log');
  return (
    <Screen
      title={t('messages.title')}
      isScrollable={false}
      offlineMessage={t('messages.offline')}
      footer={
        <Button
          label={t('messages.newMessage')}
          icon="pen-line"
          isDisabled={!isOnline || event.status === 'archived'}
          onPress={() => navigation.navigate('MessageComposer')}
        />
      }
    >
      <View style={styles.header}>
        <Tabs<Tab>
          options={TABS.map(value => ({ value, label: t(`messages.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <View style={styles.banner}>
          <EventStateBanner isPinned />
        </View>
      </View>
      {tab === 'log' ? (
        <SendLog onShowAutomations={() => setTab('automations')} />
      ) : (
        <Automations />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
  banner: { paddingHorizontal: spacing.gutter },
});
