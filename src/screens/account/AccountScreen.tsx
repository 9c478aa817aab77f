import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { deleteAccount } from '../../api/auth';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirmAction } from '../../components/confirmation';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../navigation/UserContext';
import { useIsOnline } from '../../stores/network';
import { endSession } from '../../stores/session';
import { useQueuedOperations } from '../../sync/hooks';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { DisplayNameField, useDisplayNameForm } from '../auth/DisplayNameField';

export function AccountScreen() {
  const { t } = useTranslation();
  const { keychain } = useAdapters();
  const user = useUser();
  const isOnline = useIsOnline();
  const engine = useSyncEngine();
  const operations = useQueuedOperations();
  const pendingCount = operations.length;
  const [isEditingName, setIsEditingName] = useState(false);

  const signOut = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('account.signOutTitle'),
      message:
        pendingCount > 0
          ? t('account.signOutPending', { count: pendingCount })
          : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: pendingCount > 0,
    });
    if (isConfirmed) {
      await endSession(keychain);
    }
  });

  const deletion = useAction(async () => {
    const pendingWarning =
      pendingCount > 0 ? t('account.deletePending', { count: pendingCount }) : '';
    const isConfirmed = await confirmAction({
      title: t('account.deleteTitle'),
      message: `${t('account.deleteMessage')} ${pendingWarning}`.trim(),
      confirmLabel: t('account.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount();
      // Signing out keeps the queue, but nobody can send it once the account is gone.
      await engine.state.completeOperations(operations);
      await endSession(keychain);
    }
  });

  return (
    <Screen title={t('account.title')}>
      <View style={styles.profile}>
        <Avatar name={user.displayName} size={80} />
        <Text variant="title" align="center">
          {user.displayName}
        </Text>
        <Text color={colors.textSecondary} align="center">
          {user.email}
        </Text>
      </View>
      <Card isList>
        <ListRow
          title={t('account.editName')}
          subtitle={isOnline ? null : t('common.needsConnection')}
          leading={<IconWell name="user-pen" />}
          isDisabled={!isOnline}
          onPress={() => setIsEditingName(true)}
        />
        <ListRow
          title={t('account.signOut')}
          leading={<IconWell name="log-out" />}
          isLast
          onPress={signOut.run}
        />
      </Card>
      <Card isList>
        <ListRow
          title={t('account.delete')}
          titleColor={colors.danger}
          subtitle={isOnline ? null : t('common.needsConnection')}
          leading={<IconWell name="user-x" tone="danger" />}
          isDisabled={!isOnline || deletion.isRunning}
          isLast
          onPress={deletion.run}
        />
      </Card>
      {isEditingName && <NameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}

function NameSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const form = useDisplayNameForm(useUser().displayName, onClose);
  return (
    <Sheet title={t('account.editName')} onClose={onClose}>
      <DisplayNameField form={form} />
      <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: 4, paddingVertical: spacing.card },
});
