import { arc, pie, type PieArcDatum } from 'd3-shape';
import React, { type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors, radii, sizes } from '../../constants/theme';
import { formatCount } from '../../i18n/formatNumber';
import { Text } from '../Text';

const RING_RADIUS = 58;
const RING_THICKNESS = 15;
const MIN_RING_LEGEND_WIDTH = 150;

/** One part of a whole. */
export interface Share {
  label: string;
  value: number;
  color: string;
}

const layOutRing = pie<Share>()
  .value(share => share.value)
  .sortValues(null)
  .padAngle(0.03);

const drawArc = arc<PieArcDatum<Share>>()
  .innerRadius(RING_RADIUS - RING_THICKNESS)
  .outerRadius(RING_RADIUS)
  .cornerRadius(4);

/** A ring with `children` at its centre, beside a legend that gives each value. */
export function RingChart({ shares, children }: { shares: Share[]; children: ReactNode }) {
  const legendWidth = MIN_RING_LEGEND_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.ringRow}>
      <View accessible style={styles.ring}>
        <Svg width={2 * RING_RADIUS} height={2 * RING_RADIUS} style={StyleSheet.absoluteFill}>
          <G transform={`translate(${RING_RADIUS} ${RING_RADIUS})`}>
            {layOutRing(shares.filter(share => share.value > 0)).map(slice => (
              <Path key={slice.data.label} d={drawArc(slice) ?? ''} fill={slice.data.color} />
            ))}
          </G>
        </Svg>
        {children}
      </View>
      <View style={[styles.ringLegend, { flexBasis: legendWidth }]}>
        {shares.map(({ label, value, color }) => (
          <View key={label} accessible style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="detail" style={styles.fill}>
              {label}
            </Text>
            <Text variant="labelStrong">{formatCount(value)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** One bar, divided in proportion to the shares, above their labels or, without room, a legend. */
export function SegmentBar({ shares }: { shares: Share[] }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < sizes.narrowBreakpoint;
  return (
    <View style={styles.segmentBar}>
      <View style={styles.segments}>
        {shares
          .filter(share => share.value > 0)
          .map(({ label, value, color }) => (
            <View key={label} style={[styles.segment, { flex: value, backgroundColor: color }]} />
          ))}
      </View>
      {isNarrow ? (
        <Legend items={shares} />
      ) : (
        <View style={styles.segmentLabels}>
          {shares.map(({ label }) => (
            <Text key={label} variant="caption" color={colors.textSecondary}>
              {label}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

export function Legend({ items }: { items: Omit<Share, 'value'>[] }) {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color }) => (
        <View key={label} style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption" color={colors.textSecondary}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ringRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 24,
    rowGap: 12,
  },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
  },
  ringLegend: { flexGrow: 1, flexShrink: 1, gap: 10 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  segmentBar: { gap: 10 },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 6, height: 12, borderRadius: radii.pill },
  segmentLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
