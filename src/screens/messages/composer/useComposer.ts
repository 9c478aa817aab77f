import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import {
  createMessage,
  fetchMessagePreview,
  type Message,
  type MessagePreview,
  updateMessage,
  useMessagePreview,
} from '../../../api/messages';
import { confirmAction } from '../../../components/confirmation';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { type Form, useForm } from '../../../components/form/useForm';
import { showErrorToast, showToast } from '../../../components/toast';
import { useEvent } from '../../../navigation/EventContext';
import { formatSendTime } from '../describeMessage';
import {
  buildComposerSchema,
  type ComposerValues,
  getMessageText,
  getScheduledInstant,
} from './composerValues';

const PREVIEW_DEBOUNCE_MS = 300;

interface Composer {
  form: Form<ComposerValues>;
  /** Follows the form's values, shortly after typing stops. */
  previewQuery: UseQueryResult<MessagePreview>;
}

export function useComposer(initialValues: ComposerValues, editedMessage?: Message): Composer {
  const event = useEvent();
  const navigation = useNavigation();
  // The server sends once per id, so a retry after a lost response repeats nothing.
  const [id] = useState(() => generateUuid());
  const isDraftEvent = event.status === 'draft';

  async function confirmSending(values: ComposerValues): Promise<boolean> {
    const { recipientCount } = await fetchMessagePreview(event.id, getMessageText(values));
    if (recipientCount === 0) {
      showErrorToast(t('messages.audience.nobody'));
      return false;
    }
    return confirmAction({
      title: t('messages.composer.confirmTitle', { count: recipientCount }),
      message: t('messages.composer.confirmMessage'),
      confirmLabel: t('messages.composer.confirm'),
    });
  }

  async function submitMessage(values: ComposerValues): Promise<void> {
    const scheduledAt = getScheduledInstant(values, event);
    if (!scheduledAt && !isDraftEvent && !(await confirmSending(values))) {
      return;
    }
    const body = { ...getMessageText(values), scheduledAt };
    await (editedMessage
      ? updateMessage(editedMessage, body)
      : createMessage(event.id, { ...body, id }));
    showToast(
      scheduledAt
        ? t('messages.composer.scheduled', { time: formatSendTime(scheduledAt, event) })
        : t(isDraftEvent ? 'messages.composer.queued' : 'messages.composer.sending'),
    );
    guard.allowLeaving();
    navigation.goBack();
  }

  const form = useForm({ initialValues, schema: buildComposerSchema(), onSubmit: submitMessage });
  const guard = useDiscardGuard(form.dirty);

  const [previewedValues, setPreviewedValues] = useState(form.values);
  useEffect(() => {
    const timer = setTimeout(() => setPreviewedValues(form.values), PREVIEW_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [form.values]);

  return { form, previewQuery: useMessagePreview(event.id, getMessageText(previewedValues)) };
}
