import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Message, type MessagingSettings } from '../../../api/messages';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { confirmAction } from '../../../components/confirmation';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { SelectField } from '../../../components/form/SelectField';
import { type Form, getFieldError } from '../../../components/form/useForm';
import { Screen } from '../../../components/Screen';
import { formatRecentTime, formatZoneName } from '../../../i18n/formatTime';
import { useEvent } from '../../../navigation/EventContext';
import { useIsOnline } from '../../../stores/network';
import { EventStateBanner } from '../EventStateBanner';
import { AudienceField } from './AudienceField';
import {
  type ComposerTemplate,
  type ComposerValues,
  getMessageText,
  getTemplate,
} from './composerValues';
import { PreviewSheet } from './PreviewSheet';
import { TextFields } from './TextFields';
import { useComposer } from './useComposer';

interface ComposerFormProps {
  title: string;
  settings: MessagingSettings;
  initialValues: ComposerValues;
  editedMessage?: Message;
}

export function ComposerForm({ title, settings, initialValues, editedMessage }: ComposerFormProps) {
  const { t } = useTranslation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const { form, previewQuery } = useComposer(initialValues, editedMessage);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { values } = form;
  const { bulkLimit, sendCount, resetsAt } = settings.dailyUsage;
  const remainingCount = Math.max(bulkLimit - sendCount, 0);
  const exceedsLimit = (previewQuery.data?.recipientCount ?? 0) > remainingCount;
  const immediateAction = event.status === 'draft' ? 'queue' : 'send';

  return (
    <Screen
      title={title}
      isForm
      offlineMessage={t('messages.offline')}
      footer={
        <ButtonRow>
          <Button
            label={t('messages.composer.preview')}
            icon="eye"
            variant="outlined"
            isDisabled={!isOnline}
            onPress={() => setIsPreviewOpen(true)}
          />
          <Button
            label={t(`messages.composer.${values.isScheduled ? 'schedule' : immediateAction}`)}
            icon={values.isScheduled ? 'calendar-clock' : 'send'}
            isDisabled={!isOnline || event.status === 'archived'}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </ButtonRow>
      }
    >
      <EventStateBanner />
      <ChannelField form={form} settings={settings} />
      <TemplateField form={form} settings={settings} />
      <AudienceField
        value={values.audienceFilter}
        onChange={filter => form.setFieldValue('audienceFilter', filter)}
        previewQuery={previewQuery}
      />
      {exceedsLimit && !values.isScheduled && (
        <Banner
          icon="gauge"
          message={t('messages.composer.overLimit', {
            count: remainingCount,
            time: formatRecentTime(resetsAt),
          })}
        />
      )}
      <TextFields form={form} mergeFields={settings.mergeFields} preview={previewQuery.data} />
      <ScheduleFields form={form} />
      {isPreviewOpen && (
        <PreviewSheet text={getMessageText(values)} onClose={() => setIsPreviewOpen(false)} />
      )}
    </Screen>
  );
}

interface FieldProps {
  form: Form<ComposerValues>;
  settings: MessagingSettings;
}

function ChannelField({ form, settings }: FieldProps) {
  const { t } = useTranslation();
  const label = t('messages.composer.channel');
  const channels = settings.isSmsAvailable ? (['email', 'sms'] as const) : (['email'] as const);
  return (
    <FieldFrame
      label={label}
      hint={settings.isSmsAvailable ? undefined : t('messages.composer.smsUnavailable')}
    >
      <ChoiceChips
        label={label}
        options={channels.map(value => ({ value, label: t(`messages.channel.${value}`) }))}
        value={form.values.channel}
        onChange={channel => form.setFieldValue('channel', channel)}
      />
    </FieldFrame>
  );
}

function TemplateField({ form, settings }: FieldProps) {
  const { t } = useTranslation();
  const { values } = form;

  async function applyTemplate(name: ComposerTemplate): Promise<void> {
    const current = getTemplate(settings, values.template);
    const hasOwnText = (['subject', 'emailBody', 'smsBody'] as const).some(
      field => values[field] !== current[field],
    );
    const confirmReplacing = () =>
      confirmAction({
        title: t('messages.composer.replaceTitle'),
        message: t('messages.composer.replaceMessage'),
        confirmLabel: t('messages.composer.replace'),
        isDestructive: true,
      });
    if (name !== values.template && (!hasOwnText || (await confirmReplacing()))) {
      await form.setValues({ ...values, ...getTemplate(settings, name) });
    }
  }

  return (
    <SelectField
      label={t('messages.composer.template')}
      options={settings.templates.map(({ template }) => ({
        value: template,
        label: t(`messages.template.${template}`),
        description: t(`messages.templateDescription.${template}`),
      }))}
      value={values.template}
      onChange={applyTemplate}
    />
  );
}

function ScheduleFields({ form }: Pick<FieldProps, 'form'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const label = t('messages.composer.when');
  const immediateLabel = t(`messages.composer.${event.status === 'draft' ? 'onPublish' : 'now'}`);
  return (
    <>
      <FieldFrame label={label}>
        <ChoiceChips
          label={label}
          options={[
            { value: false, label: immediateLabel },
            { value: true, label: t('messages.composer.later') },
          ]}
          value={form.values.isScheduled}
          onChange={isScheduled => form.setFieldValue('isScheduled', isScheduled)}
        />
      </FieldFrame>
      {form.values.isScheduled && (
        <DateTimeField
          label={t('messages.composer.sendAt')}
          hint={formatZoneName(event.timeZone)}
          error={getFieldError(form, 'scheduledAt')}
          value={form.values.scheduledAt}
          onChange={wallTime => form.setFieldValue('scheduledAt', wallTime)}
        />
      )}
    </>
  );
}
