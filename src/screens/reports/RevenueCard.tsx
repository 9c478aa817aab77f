import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Report } from '../../api/reports';
import { BarRow } from '../../components/charts/BarRow';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { formatCount, formatMoney } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import { CardGroup, NoData, ReportCard } from './ReportCard';

export function RevenueCard({ revenue }: Pick<Report, 'revenue'>) {
  const { t } = useTranslation();
  const title = t('reports.revenue.title');
  const formatAmount = (amountCents: number) => formatMoney(amountCents, revenue.currency);

  if (revenue.grossCents === 0 && revenue.unpaidCount === 0) {
    const isFree = revenue.byTicketType.length === 0;
    return (
      <ReportCard title={title}>
        <NoData icon="wallet" message={t(`reports.revenue.${isFree ? 'free' : 'noPayments'}`)} />
      </ReportCard>
    );
  }
  return (
    <ReportCard
      title={title}
      subtitle={t('reports.revenue.subtitle')}
      value={formatAmount(revenue.netCents)}
    >
      {revenue.byTicketType.map(({ ticketTypeId, name, payerCount, netCents, refundedCents }) => (
        <BarRow
          key={ticketTypeId}
          label={joinDetails(name ?? t('reports.revenue.deletedTypes'), formatCount(payerCount))}
          valueLabel={formatAmount(netCents)}
          value={netCents}
          total={revenue.netCents}
          detail={
            refundedCents > 0
              ? t('reports.revenue.refunded', { amount: formatAmount(refundedCents) })
              : undefined
          }
        />
      ))}
      <CardGroup>
        <AmountRow label={t('reports.revenue.gross')} amount={formatAmount(revenue.grossCents)} />
        <AmountRow
          label={t('reports.revenue.refunds')}
          amount={formatAmount(revenue.refundedCents)}
        />
        {revenue.unpaidCount > 0 && (
          <AmountRow
            label={t('reports.revenue.outstanding', { count: revenue.unpaidCount })}
            amount={formatAmount(revenue.outstandingCents)}
          />
        )}
      </CardGroup>
    </ReportCard>
  );
}

function AmountRow({ label, amount }: { label: string; amount: string }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="detail" color={colors.textSecondary} style={styles.label}>
        {label}
      </Text>
      <Text variant="label">{amount}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.grid },
  label: { flex: 1 },
});
