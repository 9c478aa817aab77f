import { t } from 'i18next';
import { confirmAction } from '../../components/confirmation';
import { showToast } from '../../components/toast';
import { useAction } from '../../hooks/useAction';

export interface Deletion {
  kind: 'session' | 'speaker' | 'announcement';
  deleteItem(): Promise<void>;
}

/** Returns an action that deletes an item of the agenda once the user has confirmed. */
export function useDeletion({ kind, deleteItem }: Deletion) {
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t(`agenda.deletion.${kind}.title`),
      message: t(`agenda.deletion.${kind}.message`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteItem();
      showToast(t(`agenda.deletion.${kind}.done`));
    }
  });
}
