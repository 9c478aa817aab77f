import React, { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { create } from 'zustand';
import { colors, radii } from '../constants/theme';
import { Button } from './Button';
import { Text } from './Text';

const MAX_HEIGHT_RATIO = 0.8;

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  request: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
  /** The mounted hosts. The last one is on top, and it alone shows the dialog. */
  hostIds: string[];
}

const useConfirmationStore = create<ConfirmationState>(() => ({ request: null, hostIds: [] }));

/** Asks the user in a dialog, and resolves to whether they confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  return new Promise(resolve => {
    useConfirmationStore.getState().request?.resolve(false);
    useConfirmationStore.setState({ request: { ...confirmation, resolve } });
  });
}

export function ConfirmationHost() {
  const { t } = useTranslation();
  const hostId = useId();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const request = useConfirmationStore(state =>
    state.hostIds.at(-1) === hostId ? state.request : null,
  );

  useEffect(() => {
    const { setState } = useConfirmationStore;
    setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => setState(({ hostIds }) => ({ hostIds: hostIds.filter(id => id !== hostId) }));
  }, [hostId]);

  if (!request) {
    return null;
  }

  function closeDialog(isConfirmed: boolean): void {
    useConfirmationStore.setState({ request: null });
    request?.resolve(isConfirmed);
  }

  return (
    <Dialog visible onDismiss={() => closeDialog(false)} style={styles.dialog}>
      <View role="alertdialog" aria-label={request.title} style={[styles.content, { maxHeight }]}>
        <ScrollView style={styles.scroller} contentContainerStyle={styles.text}>
          <Text variant="title" role="heading">
            {request.title}
          </Text>
          <Text color={colors.textSecondary}>{request.message}</Text>
        </ScrollView>
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'danger' : 'filled'}
          onPress={() => closeDialog(true)}
        />
        <Button
          label={request.cancelLabel ?? t('common.cancel')}
          variant="text"
          onPress={() => closeDialog(false)}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  content: { gap: 8, paddingHorizontal: 24, paddingBottom: 12 },
  scroller: { flexGrow: 0, marginBottom: 12 },
  text: { gap: 8 },
});
