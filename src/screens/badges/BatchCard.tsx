import React from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { BadgeBatch } from '../../api/badges';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { joinDetails } from '../../i18n/formatText';
import { formatRecentTime } from '../../i18n/formatTime';

export function BatchCard({ batch }: { batch: BadgeBatch }) {
  const { t } = useTranslation();
  const { shareText } = useAdapters();
  const open = useAction((url: string) => Linking.openURL(url));
  const share = useAction(shareText);
  const { pdfUrl, renderedCount, totalCount } = batch;

  if (batch.status === 'failed') {
    return (
      <Banner
        icon="circle-alert"
        tone="danger"
        title={t('badges.failedTitle')}
        message={t('badges.failedMessage')}
      />
    );
  }
  if (pdfUrl === null) {
    return (
      <Card style={styles.card}>
        <ListRow
          title={t('badges.rendering')}
          subtitle={t('badges.progress', { done: renderedCount, total: totalCount })}
          leading={<IconWell name="hourglass" />}
          isLast
        />
        <ProgressBar value={renderedCount} total={totalCount} />
        <Text variant="detail" color={colors.textSecondary}>
          {t('badges.renderingHint')}
        </Text>
      </Card>
    );
  }
  return (
    <Card aria-live="polite" style={styles.card}>
      <ListRow
        title={t('badges.ready')}
        subtitle={joinDetails(
          t('badges.count', { count: totalCount }),
          t(`badges.size.${batch.size}`),
          formatRecentTime(batch.createdAt),
        )}
        leading={<IconWell name="file-check" tone="success" />}
        isLast
      />
      <Text variant="detail" color={colors.textSecondary}>
        {t('badges.readyHint')}
      </Text>
      <Button label={t('badges.open')} icon="printer" onPress={() => open.run(pdfUrl)} />
      <Button
        label={t('badges.shareFile')}
        icon="share"
        variant="text"
        onPress={() => share.run(pdfUrl)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.grid, paddingTop: 4 } });
