import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { fetchRegistrationQrFile, updateEvent } from '../../api/events';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SwitchRow } from '../../components/form/SwitchRow';
import { QrCode } from '../../components/QrCode';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { colors } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';

export function RegistrationScreen() {
  const { t } = useTranslation();
  const { copyText, shareFile, shareText } = useAdapters();
  const { id, name, status, registrationEnabled, publicUrl } = useEvent();
  const isOnline = useIsOnline();
  const toggle = useAction((isEnabled: boolean) =>
    updateEvent(id, { registrationEnabled: isEnabled }),
  );
  const shareLink = useAction(() =>
    shareText(t('eventHub.registration.shareText', { name, url: publicUrl })),
  );
  const shareQrCode = useAction(async () => shareFile(await fetchRegistrationQrFile(id)));

  function copyLink(): void {
    copyText(publicUrl);
    showToast(t('eventHub.registration.copied'));
  }

  return (
    <Screen
      title={t('eventHub.menu.Registration')}
      offlineMessage={t('eventHub.registration.offline')}
      footer={
        registrationEnabled && (
          <ButtonRow>
            <Button
              label={t('eventHub.registration.shareLink')}
              icon="share-2"
              onPress={shareLink.run}
            />
            <Button
              label={t('eventHub.registration.copy')}
              icon="copy"
              variant="outlined"
              onPress={copyLink}
            />
          </ButtonRow>
        )
      }
    >
      <Card isList>
        <SwitchRow
          icon="globe"
          label={t('eventSetup.fields.registrationEnabled')}
          description={t('eventHub.registration.description')}
          value={registrationEnabled}
          isDisabled={!isOnline || toggle.isRunning}
          isLast
          onChange={toggle.run}
        />
      </Card>
      {registrationEnabled && status === 'draft' && (
        <Banner icon="eye-off" message={t('eventHub.registration.draft')} />
      )}
      {registrationEnabled ? (
        <Card style={styles.card}>
          <Text variant="header" align="center" numberOfLines={2}>
            {name}
          </Text>
          <QrCode value={publicUrl} label={t('eventHub.registration.qrLabel')} size={184} />
          <Text selectable variant="detail" color={colors.textSecondary} align="center">
            {publicUrl}
          </Text>
          <Button
            label={t('eventHub.registration.shareQrCode')}
            icon="image-down"
            variant="text"
            isLoading={shareQrCode.isRunning}
            isDisabled={!isOnline}
            onPress={shareQrCode.run}
          />
        </Card>
      ) : (
        <EmptyState
          icon="qr-code"
          title={t('eventHub.registration.offTitle')}
          message={t('eventHub.registration.offMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 24, paddingBottom: 8 },
});
