import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { usePaymentLink } from '../../api/payments';
import type { Attendee } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { QrCode } from '../../components/QrCode';
import { QueryView } from '../../components/QueryView';
import { SkeletonBlocks } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';

const MAX_QR_CODE_SIZE = 280;
const QR_CODE_WIDTH_RATIO = 0.6;

export function PaymentLinkCard({ attendee }: { attendee: Attendee }) {
  const { t } = useTranslation();
  const share = useAction(useAdapters().shareText);
  const size = Math.min(useWindowDimensions().width * QR_CODE_WIDTH_RATIO, MAX_QR_CODE_SIZE);
  return (
    <QueryView query={usePaymentLink(attendee)} skeleton={<SkeletonBlocks heights={[420]} />}>
      {({ url }) => (
        <Card style={styles.card}>
          <View>
            <Chip label={t('payments.waiting')} tone="warning" icon="hourglass" />
          </View>
          <QrCode value={url} label={t('payments.linkLabel')} size={size} />
          <Text align="center" color={colors.textSecondary}>
            {t('payments.linkInstruction')}
          </Text>
          <Button
            label={t('payments.shareLink')}
            icon="share"
            variant="text"
            onPress={() => share.run(url)}
          />
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingBottom: spacing.grid / 2 },
});
