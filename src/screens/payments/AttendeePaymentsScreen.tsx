import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type PaymentStatement, usePaymentSettings, usePaymentStatement } from '../../api/payments';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { formatMoney } from '../../i18n/formatNumber';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../stores/network';
import { PaymentCard } from './PaymentCard';
import { RecordPaymentButton } from './RecordPaymentButton';

export function AttendeePaymentsScreen({
  route,
  navigation,
}: EventScreenProps<'AttendeePayments'>) {
  const { t } = useTranslation();
  const { attendeeId } = route.params;
  const isOnline = useIsOnline();
  const query = usePaymentStatement(useEvent().id, attendeeId);
  const isProviderConfigured = usePaymentSettings().data?.isProviderConfigured;

  const footer = query.data && query.data.amountOwedCents > 0 && (
    <ButtonRow>
      <RecordPaymentButton attendeeId={attendeeId} statement={query.data} />
      {isProviderConfigured && (
        <Button
          label={t('payments.showLink')}
          icon="qr-code"
          variant="outlined"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('PaymentLink', { attendeeId })}
        />
      )}
    </ButtonRow>
  );
  return (
    <Screen
      title={t('payments.title')}
      footer={footer}
      offlineMessage={t('payments.offline')}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonCards heights={[132, 112]} />}>
        {statement => (
          <>
            <BalanceCard statement={statement} />
            <PaymentHistory statement={statement} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function BalanceCard({ statement }: { statement: PaymentStatement }) {
  const { t } = useTranslation();
  const { attendeeName, amountOwedCents, currency } = statement;
  const price = formatMoney(statement.amountDueCents, currency);
  return (
    <Card isList>
      <ListRow
        title={attendeeName}
        subtitle={t('payments.ticketPrice', { ticket: statement.ticketTypeName, price })}
        leading={<Avatar name={attendeeName} />}
      />
      <View style={styles.balance}>
        {statement.isCancelled && (
          <Chip label={t('payments.passCancelled')} tone="danger" icon="ban" />
        )}
        {!statement.isCancelled && amountOwedCents === 0 && (
          <Chip label={t('payments.settled')} tone="success" icon="check" />
        )}
        {amountOwedCents > 0 && (
          <>
            <Text color={colors.textSecondary}>{t('payments.owed')}</Text>
            <Text variant="headline">{formatMoney(amountOwedCents, currency)}</Text>
          </>
        )}
      </View>
    </Card>
  );
}

function PaymentHistory({ statement }: { statement: PaymentStatement }) {
  const { t } = useTranslation();
  if (statement.payments.length === 0) {
    const message = t(
      statement.amountOwedCents > 0 ? 'payments.noPaymentsOwed' : 'payments.noPaymentsFree',
    );
    return (
      <EmptyState icon="receipt-text" title={t('payments.noPaymentsTitle')} message={message} />
    );
  }
  return (
    <Section title={t('payments.history')}>
      {statement.payments.map(payment => (
        <PaymentCard key={payment.id} payment={payment} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.grid,
  },
});
