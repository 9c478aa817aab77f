import React, { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { useAdapters } from '../../adapters/AdaptersContext';
import { isTransientError } from '../../api/ApiError';
import { requestSignInCode, verifySignInCode } from '../../api/auth';
import { Button } from '../../components/Button';
import { controlStyles, FieldError } from '../../components/form/FieldFrame';
import { showToast } from '../../components/toast';
import { colors, radii, typography } from '../../constants/theme';
import { CODE_RESEND_DELAY_SECONDS } from '../../constants/timing';
import { useAction } from '../../hooks/useAction';
import { describeError } from '../../i18n/describeError';
import { startSession, useSessionStore } from '../../stores/session';
import { AuthCard } from './AuthCard';

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation();
  const { keychain } = useAdapters();
  const input = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [secondsLeft, restartCountdown] = useCountdown(CODE_RESEND_DELAY_SECONDS);

  const verification = useAction(async (enteredCode: string) => {
    setError(null);
    try {
      const { deviceId } = useSessionStore.getState();
      await startSession(keychain, await verifySignInCode({ email, code: enteredCode, deviceId }));
    } catch (failure) {
      setError(describeError(failure));
      if (!isTransientError(failure)) {
        input.current?.clear();
        setCode('');
      }
    }
  });

  const resend = useAction(async () => {
    await requestSignInCode(email);
    setError(null);
    restartCountdown();
    showToast(t('auth.resent'));
  });

  return (
    <AuthCard title={t('auth.codeTitle')} message={t('auth.codeMessage', { email })}>
      <OtpInput
        ref={input}
        numberOfDigits={CODE_LENGTH}
        type="numeric"
        focusColor={colors.accent}
        onTextChange={setCode}
        onFilled={verification.run}
        textInputProps={{ 'aria-label': t('auth.code') }}
        textProps={{ maxFontSizeMultiplier: 1.3 }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: styles.box,
          focusedPinCodeContainerStyle: controlStyles.focused,
          pinCodeTextStyle: styles.digit,
        }}
      />
      {error && <FieldError message={error} />}
      <Button
        label={t('auth.signIn')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isRunning}
        onPress={() => verification.run(code)}
      />
      <View>
        <Button
          variant="text"
          label={secondsLeft > 0 ? t('auth.resendIn', { seconds: secondsLeft }) : t('auth.resend')}
          isDisabled={secondsLeft > 0}
          isLoading={resend.isRunning}
          onPress={resend.run}
        />
        <Button variant="text" label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </View>
    </AuthCard>
  );
}

function useCountdown(durationSeconds: number): [secondsLeft: number, restart: () => void] {
  const [secondsLeft, setSecondsLeft] = useState(durationSeconds);

  useEffect(() => {
    if (secondsLeft > 0) {
      const timer = setTimeout(() => setSecondsLeft(secondsLeft - 1), 1000);
      return () => clearTimeout(timer);
    }
  }, [secondsLeft]);

  return [secondsLeft, () => setSecondsLeft(durationSeconds)];
}

const styles = StyleSheet.create({
  boxes: { gap: 6 },
  box: { flex: 1, height: 54, borderColor: colors.inputBorder, borderRadius: radii.input },
  digit: { ...typography.headline, color: colors.text },
});
