import React, { PureComponent } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import Svg, { LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, radii, spacing } from '../constants/theme';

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

/** The loading state of a list of ListRows. */
export function SkeletonRows({ count = 6 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={14} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

/** The loading state of a column of cards with the given heights. */
export function SkeletonCards({
  heights,
  radius = radii.panel,
}: {
  heights: number[];
  radius?: number;
}) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radius} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid, paddingVertical: 12 },
  lines: { flex: 1, gap: 8 },
  cards: { gap: spacing.grid },
});
