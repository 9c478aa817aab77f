import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { requestSignInCode } from '../../api/auth';
import { Button } from '../../components/Button';
import { buildEmailRule } from '../../components/form/rules';
import { FormTextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import { useSessionStore } from '../../stores/session';
import { AuthCard } from './AuthCard';
import { CodeStep } from './CodeStep';

export function SessionRenewalScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const isExpired = useSessionStore(state => state.isExpired);

  useEffect(() => {
    if (!isExpired) {
      navigation.goBack();
    }
  }, [isExpired, navigation]);

  return <SignInScreen onClose={navigation.goBack} />;
}

/** `onClose` is given when an expired session is renewed on top of the app's other screens. */
export function SignInScreen({ onClose }: { onClose?(): void }) {
  const { t } = useTranslation();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const form = useForm({
    initialValues: { email: useSessionStore.getState().user?.email ?? '' },
    schema: object({ email: buildEmailRule().required(t('auth.emailRequired')) }),
    onSubmit: async values => {
      const email = values.email.trim();
      await requestSignInCode(email);
      setCodeRecipient(email);
    },
  });

  if (codeRecipient) {
    return <CodeStep email={codeRecipient} onChangeEmail={() => setCodeRecipient(null)} />;
  }
  return (
    <AuthCard
      title={t(onClose ? 'auth.expiredTitle' : 'auth.welcomeTitle')}
      message={t(onClose ? 'auth.expiredMessage' : 'auth.welcomeMessage')}
    >
      <FormTextField
        form={form}
        name="email"
        kind="email"
        icon="mail"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('auth.sendCode')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      {onClose ? (
        <Button label={t('auth.notNow')} variant="text" onPress={onClose} />
      ) : (
        <Text variant="caption" color={colors.textSecondary} align="center">
          {t('auth.noPassword')}
        </Text>
      )}
    </AuthCard>
  );
}
