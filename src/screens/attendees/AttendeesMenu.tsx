import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useAdapters } from '../../adapters/AdaptersContext';
import { exportAttendees } from '../../api/imports';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { sizes } from '../../constants/theme';
import { offersMode } from '../../domain/events';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';

/** The owner's actions on the whole list. */
export function AttendeesMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent();
  const { shareFile } = useAdapters();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const exportAction = useAction(async () => shareFile(await exportAttendees(event.id)));

  const actions: SheetAction[] = [
    {
      icon: 'file-down',
      label: t('attendees.export'),
      description: t('attendees.exportDescription'),
      onPress: exportAction.run,
    },
    {
      icon: 'send',
      label: t('attendees.sendMessage'),
      description: t('attendees.sendMessageDescription'),
      onPress: () => navigation.navigate('MessageComposer'),
    },
  ];
  if (offersMode(event, 'in_person')) {
    actions.push({
      icon: 'printer',
      label: t('attendees.printBadges'),
      description: t('attendees.printBadgesDescription'),
      onPress: () => navigation.navigate('AllBadges'),
    });
  }
  const offlineProps = !isOnline && { isDisabled: true, description: t('common.needsConnection') };

  if (exportAction.isRunning) {
    return (
      <ActivityIndicator aria-label={t('attendees.exporting')} size={24} style={styles.spinner} />
    );
  }
  return (
    <>
      <IconButton icon="ellipsis" label={t('common.more')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={t('attendees.title')}
          actions={actions.map(action => ({ ...action, ...offlineProps }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
