import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { useAdapters } from '../../adapters/AdaptersContext';
import { saveSpeaker, useAgenda } from '../../api/agenda';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { buildRequiredRule } from '../../components/form/rules';
import { FormTextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useForm } from '../../components/form/useForm';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/toast';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { AgendaFormScreen } from './AgendaFormScreen';
import { SpeakerAvatar } from './SpeakerAvatar';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export function SpeakerFormScreen({ navigation, route }: EventScreenProps<'SpeakerForm'>) {
  const { speakerId, isForSession } = route.params;
  const { t } = useTranslation();
  const { pickFile } = useAdapters();
  const event = useEvent();
  const speaker = useAgenda(event.id).data?.speakers.find(({ id }) => id === speakerId);
  const [initialValues] = useState({
    name: speaker?.name ?? '',
    headline: speaker?.headline ?? '',
    bio: speaker?.bio ?? '',
    // Undefined keeps the stored photo, and null removes it.
    photoBase64: undefined as string | null | undefined,
  });

  const form = useForm({
    initialValues,
    schema: object({ name: buildRequiredRule(t('agenda.nameRequired')) }),
    onSubmit: async values => {
      const { id } = await saveSpeaker(event.id, speakerId, {
        ...values,
        headline: values.headline.trim() || null,
        bio: values.bio.trim() || null,
      });
      allowLeaving();
      if (isForSession) {
        navigation.popTo('SessionForm', { addedSpeakerId: id }, { merge: true });
      } else {
        navigation.goBack();
      }
      showToast(t('agenda.speakerSaved'));
    },
  });
  const { allowLeaving } = useDiscardGuard(form.dirty);
  const { name, photoBase64 } = form.values;
  const photoUrl = photoBase64 === undefined ? (speaker?.photoUrl ?? null) : null;
  const hasPhoto = Boolean(photoBase64 ?? photoUrl);

  const pickPhoto = useAction(async () => {
    const file = await pickFile('image');
    if (file && (file.byteCount ?? 0) > MAX_PHOTO_BYTES) {
      form.setFieldError('photoBase64', t('errors.photo_too_large'));
    } else if (file) {
      await form.setFieldValue('photoBase64', await file.readBase64());
    }
  });

  return (
    <AgendaFormScreen title={t(speakerId ? 'agenda.editSpeaker' : 'agenda.newSpeaker')} form={form}>
      <FieldFrame
        label={t('agenda.photo')}
        hint={t('agenda.photoHint')}
        error={form.errors.photoBase64}
      >
        <View style={styles.photo}>
          <SpeakerAvatar
            speaker={{ name: name.trim() || '?', photoUrl }}
            photoBase64={photoBase64 ?? undefined}
            size={72}
          />
          <Button
            label={t(hasPhoto ? 'agenda.changePhoto' : 'agenda.choosePhoto')}
            variant="outlined"
            isLoading={pickPhoto.isRunning}
            onPress={pickPhoto.run}
            style={styles.photoButton}
          />
          {hasPhoto && (
            <IconButton
              icon="trash-2"
              label={t('agenda.removePhoto')}
              onPress={() => form.setFieldValue('photoBase64', null)}
            />
          )}
        </View>
      </FieldFrame>
      <FormTextField form={form} name="name" label={t('agenda.name')} kind="name" maxLength={120} />
      <FormTextField
        form={form}
        name="headline"
        label={t('agenda.headline')}
        placeholder={t('agenda.optional')}
        maxLength={120}
      />
      <FormTextField
        form={form}
        name="bio"
        label={t('agenda.bio')}
        placeholder={t('agenda.optional')}
        maxLength={1000}
        multiline
      />
    </AgendaFormScreen>
  );
}

const styles = StyleSheet.create({
  photo: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid },
  photoButton: { flexShrink: 1 },
});
