import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../stores/network';
import { useSessionStore } from '../stores/session';
import { Banner } from './Banner';

/** Shows while the phone is offline or the session has expired, and otherwise renders nothing. */
export function ConnectionBanner({ offlineMessage }: { offlineMessage?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isExpired = useSessionStore(state => state.isExpired);

  if (!isOnline) {
    return (
      <Banner icon="wifi-off" message={offlineMessage ?? t('common.offlineBanner')} isPinned />
    );
  }
  if (isExpired) {
    const action = { label: t('auth.signInAgain'), onPress: () => navigation.navigate('SignIn') };
    return (
      <Banner icon="lock-keyhole" message={t('auth.expiredBanner')} action={action} isPinned />
    );
  }
  return null;
}
