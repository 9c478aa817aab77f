import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { confirmAction } from '../confirmation';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
  });
}

/** Asks before the screen closes with unsaved edits. Call `allowLeaving` after a save. */
export function useDiscardGuard(hasEdits: boolean): { allowLeaving(): void } {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
