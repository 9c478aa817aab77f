import React, { PureComponent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import Svg, { LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, radii, spacing } from '../constants/theme';
import { Card } from './Card';

/** A class, because the library's types accept no function component as its gradient. */
class ShimmerGradient extends PureComponent {
  render() {
    return (
      <Svg width="100%" height="100%">
        <LinearGradient id="shimmer">
          <Stop offset={0} stopColor={colors.track} />
          <Stop offset={0.5} stopColor={colors.panel} />
          <Stop offset={1} stopColor={colors.track} />
        </LinearGradient>
        <Rect width="100%" height="100%" fill="url(#shimmer)" />
      </Svg>
    );
  }
}

const SHIMMER_COLORS = [colors.track, colors.panel, colors.track];
/** A card's heading row, padding and border. */
const CARD_FRAME_HEIGHT = 84;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = '100%', radius = radii.input }: SkeletonProps) {
  return (
    <ShimmerPlaceholder
      LinearGradient={ShimmerGradient}
      stopAutoRun={useReducedMotion()}
      width={400}
      shimmerColors={SHIMMER_COLORS}
      style={{ width, height, borderRadius: radius }}
    />
  );
}

function RowSkeleton({ wellRadius }: { wellRadius: number }) {
  return (
    <View style={styles.row}>
      <Skeleton width={40} height={40} radius={wellRadius} />
      <View style={styles.lines}>
        <Skeleton width="55%" height={14} />
        <Skeleton width="35%" height={12} />
      </View>
    </View>
  );
}

function SkeletonGroup({ gap, children }: { gap: number; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={{ gap }}>
      {children}
    </View>
  );
}

/** The loading state of a list of ListRows. */
export function SkeletonRows({ count = 6 }: { count?: number }) {
  return (
    <SkeletonGroup gap={0}>
      {Array.from({ length: count }, (_, index) => (
        <RowSkeleton key={index} wellRadius={radii.pill} />
      ))}
    </SkeletonGroup>
  );
}

/** The loading state of a column of cards, each with about the given height. */
export function SkeletonCards({ heights }: { heights: number[] }) {
  return (
    <SkeletonGroup gap={spacing.grid}>
      {heights.map((height, index) => (
        <Card key={index} isList>
          <RowSkeleton wellRadius={radii.tile} />
          {height > CARD_FRAME_HEIGHT && (
            <View style={styles.cardBody}>
              <Skeleton height={height - CARD_FRAME_HEIGHT} />
            </View>
          )}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** The loading state of a column of pictures or fields with the given heights. */
export function SkeletonBlocks({
  heights,
  radius = radii.panel,
}: {
  heights: number[];
  radius?: number;
}) {
  return (
    <SkeletonGroup gap={spacing.grid}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radius} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid, paddingVertical: 12 },
  lines: { flex: 1, gap: 8 },
  cardBody: { paddingBottom: spacing.card - 2 },
});
