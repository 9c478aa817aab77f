import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { type Certificate, updateCertificateSettings, useContent } from '../../api/content';
import { Button } from '../../components/Button';
import { buildRequiredRule } from '../../components/form/rules';
import { FormTextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useForm } from '../../components/form/useForm';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonBlocks } from '../../components/Skeleton';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';
import { CertificateSample } from './CertificateSample';

export function CertificateScreen() {
  const { t } = useTranslation();
  const query = useContent(useEvent().id);
  return query.data ? (
    <CertificateForm settings={query.data.certificate} />
  ) : (
    <Screen title={t('followUp.certificate.title')}>
      <QueryView query={query} skeleton={<SkeletonBlocks heights={[248, 76, 76, 76]} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function CertificateForm({ settings }: { settings: Certificate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const { title, signerName, signerRole } = settings;
  const form = useForm({
    initialValues: { title, signerName, signerRole },
    schema: object({ title: buildRequiredRule(t('followUp.certificate.titleRequired')) }),
    onSubmit: async (values, { resetForm }) => {
      await updateCertificateSettings(event.id, values);
      resetForm({ values });
    },
  });
  useDiscardGuard(form.dirty);

  return (
    <Screen
      title={t('followUp.certificate.title')}
      offlineMessage={t('followUp.certificate.offline')}
      isForm
      footer={
        form.dirty ? (
          <Button
            label={t('followUp.certificate.saveAndPreview')}
            isLoading={form.isSubmitting}
            isDisabled={!isOnline}
            onPress={form.submitForm}
          />
        ) : (
          <Button
            label={t('followUp.certificate.send')}
            icon="send"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('MessageComposer', { template: 'certificate' })}
          />
        )
      }
    >
      <CertificateSample settings={settings} />
      <FormTextField
        form={form}
        name="title"
        label={t('followUp.certificate.titleLabel')}
        maxLength={60}
      />
      <FormTextField
        form={form}
        name="signerName"
        kind="name"
        label={t('followUp.certificate.signerName')}
        hint={t('followUp.certificate.signerNameHint')}
        maxLength={80}
      />
      <FormTextField
        form={form}
        name="signerRole"
        label={t('followUp.certificate.signerRole')}
        placeholder={t('followUp.certificate.signerRolePlaceholder')}
        maxLength={80}
      />
    </Screen>
  );
}
