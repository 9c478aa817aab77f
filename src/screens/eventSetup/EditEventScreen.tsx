import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type EventChanges, updateEvent } from '../../api/events';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useForm } from '../../components/form/useForm';
import { showToast } from '../../components/toast';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { type ChangeImpact, getChangeImpact } from './changeImpact';
import { ChangeReviewSheet } from './ChangeReviewSheet';
import { EventForm } from './EventForm';
import { buildEventSchema } from './eventSchema';
import { convertEventToValues, getChanges } from './formValues';

export function EditEventScreen({ navigation }: EventScreenProps<'EventSetup'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const engine = useSyncEngine();
  const isDraft = event.status === 'draft';
  const [initialValues] = useState(() => convertEventToValues(event));
  const [impact, setImpact] = useState<ChangeImpact | null>(null);

  const form = useForm({
    initialValues,
    schema: buildEventSchema({ isPublished: !isDraft }),
    onSubmit: async values => {
      const changes = getChanges(initialValues, values);
      const { attendees } = await engine.state.getSnapshot(event.id);
      const changeImpact = getChangeImpact(event, attendees, changes);
      if (changeImpact.displacedGroups.length > 0 || changeImpact.canNotify) {
        setImpact(changeImpact);
      } else {
        await saveChanges(changes);
      }
    },
  });
  const { allowLeaving } = useDiscardGuard(form.dirty);

  async function saveChanges(changes: EventChanges): Promise<void> {
    await updateEvent(event.id, changes);
    engine.requestPull();
    setImpact(null);
    allowLeaving();
    navigation.goBack();
    showToast(changes.notifyAttendees ? t('eventSetup.savedAndNotified') : t('eventSetup.saved'));
  }

  return (
    <>
      <EventForm form={form} title={t('eventSetup.editTitle')} isDraft={isDraft} />
      {impact && (
        <ChangeReviewSheet impact={impact} onSave={saveChanges} onClose={() => setImpact(null)} />
      )}
    </>
  );
}
