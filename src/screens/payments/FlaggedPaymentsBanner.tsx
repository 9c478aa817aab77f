import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useFlaggedPayments } from '../../api/payments';
import { Banner } from '../../components/Banner';
import { useEvent } from '../../navigation/EventContext';

/** Tells the owner of a paid event about payments that need a decision. */
export function FlaggedPaymentsBanner() {
  const event = useEvent();
  const isRelevant = event.role === 'owner' && event.ticketTypes.some(type => type.isPriced);
  return isRelevant ? <FlaggedCountBanner eventId={event.id} /> : null;
}

function FlaggedCountBanner({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useFlaggedPayments(eventId).data?.length;
  if (!count) {
    return null;
  }
  const action = {
    label: t('payments.review'),
    onPress: () => navigation.navigate('FlaggedPayments'),
  };
  return (
    <Banner icon="receipt-text" message={t('payments.flaggedCount', { count })} action={action} />
  );
}
