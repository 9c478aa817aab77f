import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type PaymentStatement, type RecordableMethod, recordPayment } from '../../api/payments';
import { ActionSheet } from '../../components/ActionSheet';
import { Button, type ButtonProps } from '../../components/Button';
import { confirmAction } from '../../components/confirmation';
import { showToast } from '../../components/toast';
import { useAction } from '../../hooks/useAction';
import { formatMoney } from '../../i18n/formatNumber';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';
import { METHOD_ICONS } from './methodIcons';

const RECORDABLE_METHODS: readonly RecordableMethod[] = ['cash', 'transfer', 'complimentary'];

interface RecordPaymentButtonProps {
  attendeeId: string;
  statement: PaymentStatement;
  variant?: ButtonProps['variant'];
}

export function RecordPaymentButton({ attendeeId, statement, variant }: RecordPaymentButtonProps) {
  const { t } = useTranslation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const [isChoosing, setIsChoosing] = useState(false);
  const amount = formatMoney(statement.amountOwedCents, statement.currency);

  const record = useAction(async (method: RecordableMethod) => {
    const isConfirmed = await confirmAction({
      title: t(
        method === 'complimentary' ? 'payments.waiveConfirmTitle' : 'payments.recordConfirmTitle',
        { amount },
      ),
      message: t('payments.recordConfirmMessage', { name: statement.attendeeName }),
      confirmLabel: t('payments.recordConfirm'),
    });
    if (isConfirmed) {
      await recordPayment(event.id, attendeeId, method);
      showToast(t('payments.recorded'));
    }
  });

  return (
    <>
      <Button
        label={t('payments.record')}
        icon="hand-coins"
        variant={variant}
        isDisabled={!isOnline}
        isLoading={record.isRunning}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet
          title={t('payments.recordTitle', { amount })}
          actions={RECORDABLE_METHODS.map(method => ({
            icon: METHOD_ICONS[method],
            label: t(`payments.method.${method}`),
            description: t(`payments.recordDetail.${method}`),
            onPress: () => record.run(method),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
