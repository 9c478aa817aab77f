import React from 'react';
import { useTranslation } from 'react-i18next';
import { useFlaggedPayments } from '../../api/payments';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { formatMoney } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';

export function FlaggedPaymentsScreen({ navigation }: EventScreenProps<'FlaggedPayments'>) {
  const { t } = useTranslation();
  const flaggedPayments = useFlaggedPayments(useEvent().id);
  return (
    <Screen title={t('payments.flaggedTitle')} onRefresh={flaggedPayments.refetch}>
      <QueryView query={flaggedPayments}>
        {payments =>
          payments.length === 0 ? (
            <EmptyState
              icon="circle-check"
              title={t('payments.noFlaggedTitle')}
              message={t('payments.noFlaggedMessage')}
            />
          ) : (
            <Card isList>
              {payments.map(({ attendeeId, reviewReason, ...payment }, index) => (
                <ListRow
                  key={payment.id}
                  title={payment.attendeeName}
                  subtitle={joinDetails(
                    reviewReason && t(`payments.reviewTitle.${reviewReason}`),
                    formatMoney(payment.amountCents, payment.currency),
                  )}
                  leading={<Avatar name={payment.attendeeName} />}
                  isLast={index === payments.length - 1}
                  onPress={() => navigation.navigate('AttendeePayments', { attendeeId })}
                />
              ))}
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}
