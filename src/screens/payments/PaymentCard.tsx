import { t } from 'i18next';
import React from 'react';
import { StyleSheet } from 'react-native';
import { dismissPaymentReview, type Payment, refundPayment } from '../../api/payments';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, type ChipProps } from '../../components/Chip';
import { confirmAction } from '../../components/confirmation';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { colors, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { formatMoney } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import { formatDayAndTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';
import { METHOD_ICONS } from './methodIcons';

const STATUS_TONES = {
  pending: 'warning',
  succeeded: 'success',
  failed: 'danger',
  refunded: 'info',
} as const;

export function PaymentCard({ payment }: { payment: Payment }) {
  const event = useEvent();
  const isOnline = useIsOnline();
  const refund = useAction(() => sendRefund(event.id, payment));
  const dismiss = useAction(() => dismissPaymentReview(event.id, payment));
  const { method, reviewReason, recordedByName, refundedAt } = payment;
  const isComplimentary = method === 'complimentary';
  const methodName = t(`payments.method.${method}`);

  return (
    <Card isList>
      <ListRow
        title={isComplimentary ? methodName : formatMoney(payment.amountCents, payment.currency)}
        subtitle={joinDetails(
          !isComplimentary && methodName,
          formatDayAndTime(payment.createdAt, event.timeZone),
          recordedByName && t('payments.recordedBy', { name: recordedByName }),
        )}
        leading={<IconWell name={METHOD_ICONS[method]} />}
        trailing={<Chip {...getStatusChip(payment)} />}
        isLast={Boolean(reviewReason) || !(payment.isRefundable || refundedAt)}
      />
      {reviewReason && (
        <Banner
          icon="triangle-alert"
          title={t(`payments.reviewTitle.${reviewReason}`)}
          message={t(`payments.reviewMessage.${reviewReason}`)}
          action={isOnline ? { label: t('payments.dismiss'), onPress: dismiss.run } : undefined}
        />
      )}
      {refundedAt && (
        <Text variant="detail" color={colors.textSecondary} style={styles.note}>
          {t('payments.refundedAt', { time: formatDayAndTime(refundedAt, event.timeZone) })}
        </Text>
      )}
      {payment.isRefundable && (
        <Button
          label={t(isComplimentary ? 'payments.revoke' : 'payments.refund')}
          icon="undo-2"
          variant="dangerText"
          isDisabled={!isOnline}
          isLoading={refund.isRunning}
          onPress={async () => (await confirmRefund(payment)) && refund.run()}
        />
      )}
    </Card>
  );
}

function getStatusChip(payment: Payment): ChipProps {
  if (payment.refundStatus === 'pending') {
    return { label: t('payments.status.refunding'), tone: 'info' };
  }
  if (payment.status === 'failed' && payment.isExpired) {
    return { label: t('payments.status.expired'), tone: 'neutral' };
  }
  if (payment.status === 'pending' && payment.isRefundable) {
    return { label: t('payments.status.charged'), tone: 'warning' };
  }
  return { label: t(`payments.status.${payment.status}`), tone: STATUS_TONES[payment.status] };
}

function confirmRefund(payment: Payment): Promise<boolean> {
  const isComplimentary = payment.method === 'complimentary';
  const amount = formatMoney(payment.amountCents, payment.currency);
  const moneyEffect = t(
    payment.method === 'online' ? 'payments.refundOnline' : 'payments.refundByHand',
  );
  const passEffect = t(
    payment.refundCancelsPass ? 'payments.refundCancelsPass' : 'payments.refundKeepsPass',
    { name: payment.attendeeName },
  );
  return confirmAction({
    title: isComplimentary ? t('payments.revokeTitle') : t('payments.refundTitle', { amount }),
    message: isComplimentary ? passEffect : `${moneyEffect} ${passEffect}`,
    confirmLabel: t(isComplimentary ? 'payments.revoke' : 'payments.refund'),
    isDestructive: true,
  });
}

async function sendRefund(eventId: string, payment: Payment): Promise<void> {
  const result = await refundPayment(eventId, payment);
  if (result?.refundStatus === 'failed') {
    showErrorToast(t('errors.payment_provider_refused'));
  } else {
    showToast(t(result?.status === 'refunded' ? 'payments.refunded' : 'payments.refundPending'));
  }
}

const styles = StyleSheet.create({ note: { paddingVertical: spacing.grid } });
