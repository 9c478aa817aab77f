import { StackActions, useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import React from 'react';
import { archiveEvent, deleteEvent, eraseEvent, restoreEvent } from '../../api/events';
import type { Event } from '../../api/types';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { confirmAction } from '../../components/confirmation';
import type { IconName } from '../../components/Icon';
import { showErrorToast, showToast } from '../../components/toast';
import { offersMode } from '../../domain/events';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';

/** The owner's settings menu. */
export function EventMenu({ onClose }: { onClose(): void }) {
  const navigation = useNavigation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const isArchived = event.status === 'archived';
  const isErased = event.erasedAt !== null;

  // The root stack, because the event's own stack unmounts when the event is deleted.
  const rootNavigation = navigation.getParent();
  const openEventList = () => rootNavigation?.dispatch(StackActions.popToTop());

  function buildLink(
    icon: IconName,
    route: 'EventSetup' | 'Registration' | 'AllBadges' | 'Signage' | 'Crm' | 'DuplicateEvent',
  ): SheetAction {
    return { icon, label: t(`eventHub.menu.${route}`), onPress: () => navigation.navigate(route) };
  }

  function buildCommand(icon: IconName, name: CommandName): SheetAction {
    return {
      icon,
      label: t(`eventHub.commands.${name}.label`),
      description: isOnline ? undefined : t('common.needsConnection'),
      isDisabled: !isOnline,
      isDestructive: COMMANDS[name].isDestructive,
      onPress: () => runCommand(name, event, openEventList).catch(showErrorToast),
    };
  }

  const actions = [
    !isArchived && buildLink('pencil', 'EventSetup'),
    !isArchived && buildLink('qr-code', 'Registration'),
    !isErased && offersMode(event, 'in_person') && buildLink('printer', 'AllBadges'),
    !isArchived && buildLink('monitor', 'Signage'),
    !isArchived && buildLink('contact', 'Crm'),
    buildLink('copy', 'DuplicateEvent'),
    !isArchived && buildCommand('archive', 'archive'),
    isArchived && !isErased && buildCommand('archive-restore', 'restore'),
    isArchived && !isErased ? buildCommand('eraser', 'erase') : buildCommand('trash-2', 'delete'),
  ].filter(action => action !== false);
  return <ActionSheet title={t('eventHub.menu.title')} actions={actions} onClose={onClose} />;
}

const COMMANDS = {
  archive: { send: archiveEvent, isDestructive: false },
  restore: { send: restoreEvent, isDestructive: false },
  erase: { send: eraseEvent, isDestructive: true },
  delete: { send: deleteEvent, isDestructive: true },
};

type CommandName = keyof typeof COMMANDS;

async function runCommand(name: CommandName, event: Event, onDeleted: () => void): Promise<void> {
  const { send, isDestructive } = COMMANDS[name];
  const isConfirmed = await confirmAction({
    title: t(`eventHub.commands.${name}.title`),
    message: t(`eventHub.commands.${name}.message`),
    confirmLabel: t(`eventHub.commands.${name}.confirm`),
    isDestructive,
  });
  if (!isConfirmed) {
    return;
  }
  if (name === 'erase') {
    // Erasing thousands of attendees takes several seconds.
    showToast(t('eventHub.erasing'));
  }
  const remainingEvent = await send(event.id);
  if (remainingEvent === null) {
    onDeleted();
  }
  const isArchivedInstead = name === 'delete' && remainingEvent !== null;
  showToast(
    isArchivedInstead ? t('eventHub.archivedInstead') : t(`eventHub.commands.${name}.done`),
  );
}
