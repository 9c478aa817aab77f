import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useAdapters } from '../../adapters/AdaptersContext';
import { type Certificate, useCertificateSample } from '../../api/content';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { useEvent } from '../../navigation/EventContext';

const A4_LANDSCAPE_RATIO = 297 / 210;

export function CertificateSample({ settings }: { settings: Certificate }) {
  const { t } = useTranslation();
  const { PdfView } = useAdapters();
  const query = useCertificateSample(useEvent().id, settings);
  const [result, setResult] = useState<{ url: string; isLoaded: boolean } | null>(null);
  const url = query.data?.url;
  const currentResult = result?.url === url ? result : null;
  const hasFailed = query.isError || currentResult?.isLoaded === false;

  function renderStatus() {
    if (query.isPaused) {
      return <Text color={colors.textSecondary}>{t('followUp.certificate.sampleOffline')}</Text>;
    }
    if (hasFailed) {
      return (
        <>
          <Text color={colors.textSecondary}>{t('followUp.certificate.sampleFailed')}</Text>
          <Button label={t('common.retry')} variant="text" onPress={query.refetch} />
        </>
      );
    }
    return <ActivityIndicator aria-label={t('common.loading')} />;
  }

  return (
    <View style={styles.container}>
      <View style={styles.page}>
        {url && (
          <PdfView
            key={url}
            url={url}
            onLoad={() => setResult({ url, isLoaded: true })}
            onError={() => setResult({ url, isLoaded: false })}
          />
        )}
        {!currentResult?.isLoaded && (
          <View style={[StyleSheet.absoluteFill, styles.status]}>{renderStatus()}</View>
        )}
      </View>
      <Text variant="caption" color={colors.textSecondary} align="center">
        {t('followUp.certificate.sampleHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  page: {
    overflow: 'hidden',
    aspectRatio: A4_LANDSCAPE_RATIO,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  status: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.card,
    backgroundColor: colors.panel,
  },
});
