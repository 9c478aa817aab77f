import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { updateEvent } from '../../api/events';
import { revokeSignageLink, useSignage } from '../../api/signage';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { confirmAction } from '../../components/confirmation';
import { EmptyState } from '../../components/EmptyState';
import { SwitchRow } from '../../components/form/SwitchRow';
import { QrCode } from '../../components/QrCode';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonBlocks } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { colors, radii, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';

const SKELETON_HEIGHTS = [380];

export function SignageScreen() {
  const { t } = useTranslation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const signageQuery = useSignage(event);
  const setEnabled = useAction((signageEnabled: boolean) =>
    updateEvent(event.id, { signageEnabled }),
  );

  return (
    <Screen
      title={t('agenda.signage.title')}
      offlineMessage={t('agenda.signage.offline')}
      onRefresh={signageQuery.refetch}
    >
      <Card isList>
        <SwitchRow
          icon="tv-minimal"
          label={t('agenda.signage.switchLabel')}
          description={t('agenda.signage.switchDescription')}
          value={event.signageEnabled}
          onChange={setEnabled.run}
          isDisabled={!isOnline || setEnabled.isRunning}
          isLast
        />
      </Card>
      {event.signageEnabled ? (
        <QueryView query={signageQuery} skeleton={<SkeletonBlocks heights={SKELETON_HEIGHTS} />}>
          {({ displayUrl, isFeedConfigured }) => (
            <>
              {displayUrl && <DisplayLink url={displayUrl} />}
              {isFeedConfigured && (
                <Banner icon="plug" tone="info" message={t('agenda.signage.feedConfigured')} />
              )}
            </>
          )}
        </QueryView>
      ) : (
        <EmptyState
          icon="tv-minimal"
          title={t('agenda.signage.offTitle')}
          message={t('agenda.signage.offMessage')}
        />
      )}
    </Screen>
  );
}

function DisplayLink({ url }: { url: string }) {
  const { t } = useTranslation();
  const { copyText, shareText } = useAdapters();
  const event = useEvent();
  const isOnline = useIsOnline();
  const shareLink = useAction(() => shareText(url));
  const revokeLink = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('agenda.signage.revokeTitle'),
      message: t('agenda.signage.revokeMessage'),
      confirmLabel: t('agenda.signage.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeSignageLink(event);
      showToast(t('agenda.signage.revoked'));
    }
  });

  function copyLink(): void {
    copyText(url);
    showToast(t('agenda.signage.copied'));
  }

  return (
    <Card>
      <Text variant="header" role="heading" align="center">
        {t('agenda.signage.linkTitle')}
      </Text>
      <QrCode value={url} label={t('agenda.signage.qrLabel')} size={160} />
      <Text variant="labelStrong" align="center" selectable style={styles.url}>
        {url}
      </Text>
      <Text variant="detail" color={colors.textSecondary} align="center">
        {t('agenda.signage.linkMessage')}
      </Text>
      <ButtonRow>
        <Button label={t('common.share')} icon="share" onPress={shareLink.run} />
        <Button
          label={t('agenda.signage.copy')}
          icon="copy"
          variant="outlined"
          onPress={copyLink}
        />
      </ButtonRow>
      <Button
        label={t('agenda.signage.revoke')}
        variant="dangerText"
        isLoading={revokeLink.isRunning}
        isDisabled={!isOnline}
        onPress={revokeLink.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  url: { padding: spacing.grid, borderRadius: radii.tile, backgroundColor: colors.accentWell },
});
