import { type ScaleLinear, scaleLinear } from 'd3-scale';
import React, { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, radii } from '../../constants/theme';
import { formatCount } from '../../i18n/formatNumber';
import { Text } from '../Text';

const TOP_PADDING = 8;
const X_LABEL_WIDTH = 96;
const Y_LABEL_HEIGHT = 16;
const DIGIT_WIDTH = 8;
/** Leaves room for a marker on the last point. */
const RIGHT_PADDING = 6;
const Y_TICK_COUNT = 3;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ChartPoint {
  /** The point's position on the x axis, in words. */
  label: string;
  /** Shown when the point is touched. */
  description: string;
}

export interface ChartProps<Point extends ChartPoint> {
  points: Point[];
  /** Names the chart for screen readers. */
  label: string;
  /** Says what the axes measure. The touched value replaces it. */
  caption: string;
  height?: number;
  /** Labels every point on the x axis, and not only the first, middle and last. */
  isEveryPointLabelled?: boolean;
}

export interface Plot {
  getX(index: number): number;
  y: ScaleLinear<number, number>;
  /** The distance between two neighbouring points. */
  step: number;
  selectedIndex: number | null;
}

interface ChartFrameProps extends ChartProps<ChartPoint> {
  maxValue: number;
  /** Centres each point in a band, for columns. Otherwise the points reach both edges. */
  isBanded?: boolean;
  children(plot: Plot): ReactNode;
}

/** The axes, grid and touch handling of a chart of counts with evenly spaced points. */
export function ChartFrame(props: ChartFrameProps) {
  const { points, maxValue, isBanded, height = 124 } = props;
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const lastIndex = points.length - 1;
  const selectedIndex = touchedIndex === null ? null : Math.min(touchedIndex, lastIndex);
  const description = selectedIndex === null ? null : points[selectedIndex]?.description;

  const y = scaleLinear([0, Math.max(maxValue, 1)], [height - 1, TOP_PADDING]).nice();
  const yTicks = y.ticks(Y_TICK_COUNT).filter(Number.isInteger);
  const left = (formatCount(yTicks.at(-1) ?? 0).length + 1) * DIGIT_WIDTH;
  const domain = isBanded ? [-0.5, lastIndex + 0.5] : [0, Math.max(lastIndex, 1)];
  const x = scaleLinear(domain, [left, width - RIGHT_PADDING]);
  const tickIndexes = props.isEveryPointLabelled
    ? points.map((_, index) => index)
    : [...new Set([0, lastIndex < 4 ? 0 : Math.round(lastIndex / 2), lastIndex])];

  function selectIndex(index: number): void {
    setTouchedIndex(Math.min(Math.max(Math.round(index), 0), lastIndex));
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(x.invert(nativeEvent.locationX));
  }

  return (
    <View>
      <View style={styles.readout}>
        {selectedIndex === null ? (
          <Text variant="caption" color={colors.textSecondary}>
            {props.caption}
          </Text>
        ) : (
          <>
            <View style={{ flexGrow: x(selectedIndex) }} />
            <Text variant="captionStrong" color={colors.textInverse} style={styles.tooltip}>
              {description}
            </Text>
            <View style={{ flexGrow: width - x(selectedIndex) }} />
          </>
        )}
      </View>
      <View
        accessible
        role="slider"
        aria-label={props.label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex ?? 0}
        aria-valuetext={description ?? props.caption}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex((selectedIndex ?? -1) + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        // The touch became a scroll.
        onResponderTerminate={() => setTouchedIndex(null)}
        style={{ height: height + Y_LABEL_HEIGHT + 8 }}
      >
        {width > 0 && (
          <View style={[StyleSheet.absoluteFill, styles.drawing]}>
            <Svg width={width} height={height + RIGHT_PADDING}>
              {yTicks.map(tick => (
                <Line
                  key={tick}
                  x1={left}
                  x2={width}
                  y1={y(tick)}
                  y2={y(tick)}
                  stroke={colors.border}
                />
              ))}
              {props.children({ getX: x, y, step: x(1) - x(0), selectedIndex })}
            </Svg>
            {yTicks.map(tick => (
              <AxisLabel key={tick} left={0} top={y(tick) - Y_LABEL_HEIGHT / 2} align="left">
                {formatCount(tick)}
              </AxisLabel>
            ))}
            {tickIndexes.map(index => (
              <AxisLabel
                key={index}
                top={height + 8}
                {...positionXLabel(x(index), props.isEveryPointLabelled ? null : [left, width])}
              >
                {points[index]?.label}
              </AxisLabel>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

interface LabelPosition {
  left: number;
  align: 'left' | 'center' | 'right';
}

/** Centres a label on `center`, or aligns it with the end of `bounds` that it would cross. */
function positionXLabel(center: number, bounds: [number, number] | null): LabelPosition {
  const margin = X_LABEL_WIDTH / 4;
  if (bounds && center < bounds[0] + margin) {
    return { left: bounds[0], align: 'left' };
  }
  if (bounds && center > bounds[1] - margin) {
    return { left: bounds[1] - X_LABEL_WIDTH, align: 'right' };
  }
  return { left: center - X_LABEL_WIDTH / 2, align: 'center' };
}

function AxisLabel({
  left,
  top,
  align,
  children,
}: LabelPosition & { top: number; children: ReactNode }) {
  return (
    <Text
      variant="caption"
      color={colors.textSecondary}
      align={align}
      numberOfLines={1}
      // The plot has a fixed size. The tooltip, which does scale, gives the same values.
      allowFontScaling={false}
      style={[styles.axisLabel, { left, top }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', minHeight: 26, marginBottom: 4 },
  tooltip: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.input,
    backgroundColor: colors.text,
  },
  // Touches go to the parent, so that `locationX` is relative to the whole chart.
  drawing: { overflow: 'hidden', pointerEvents: 'none' },
  axisLabel: { position: 'absolute', width: X_LABEL_WIDTH },
});
