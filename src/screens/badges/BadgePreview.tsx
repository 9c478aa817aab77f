import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { BadgeSize } from '../../api/badges';
import { Banner } from '../../components/Banner';
import { Skeleton } from '../../components/Skeleton';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';

const ASPECT_RATIOS: Record<BadgeSize, number> = { '4x3': 4 / 3, a6: 105 / 148, label: 100 / 62 };
const STAGE_HEIGHT_RATIO = 0.38;

interface BadgePreviewProps {
  /** Undefined while the link is loading. */
  url: string | undefined;
  size: BadgeSize;
  attendeeName: string;
}

export function BadgePreview({ url, size, attendeeName }: BadgePreviewProps) {
  const { t } = useTranslation();
  const { PdfView } = useAdapters();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const windowSize = useWindowDimensions();
  const stageHeight = windowSize.height * STAGE_HEIGHT_RATIO;
  const maxWidth = Math.min(windowSize.width, sizes.maxContentWidth) - 4 * spacing.gutter;
  const width = Math.min(maxWidth, (stageHeight - 2 * spacing.gutter) * ASPECT_RATIOS[size]);
  const height = width / ASPECT_RATIOS[size];

  if (status === 'failed') {
    const retry = { label: t('common.retry'), onPress: () => setStatus('loading') };
    return <Banner icon="cloud-alert" message={t('badges.previewFailed')} action={retry} />;
  }
  return (
    <View style={[styles.stage, { height: stageHeight }]}>
      <View
        accessible
        role="img"
        aria-label={t('badges.preview', { name: attendeeName })}
        aria-busy={status === 'loading'}
        style={[styles.badge, { width, height }]}
      >
        {url && (
          <PdfView
            url={url}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
        )}
        {status === 'loading' && (
          <View style={StyleSheet.absoluteFill}>
            <Skeleton height={height} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cover,
    backgroundColor: colors.accentWell,
  },
  badge: {
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
