import { stack } from 'd3-shape';
import React from 'react';
import { Rect } from 'react-native-svg';
import { ChartFrame, type ChartPoint, type ChartProps } from './ChartFrame';

const MAX_COLUMN_WIDTH = 28;
const COLUMN_WIDTH_RATIO = 0.72;
const UNSELECTED_OPACITY = 0.35;

interface Column extends ChartPoint {
  /** From the bottom up. Every column has the same number of segments. */
  segments: { value: number; color: string }[];
}

export function ColumnChart(props: ChartProps<Column>) {
  const layers = stack<Column, number>()
    .keys(props.points[0]?.segments.map((_, index) => index) ?? [])
    .value((column, index) => column.segments[index]?.value ?? 0)(props.points);
  const maxValue = Math.max(...layers.flat().map(point => point[1]));

  return (
    <ChartFrame {...props} maxValue={maxValue} isBanded>
      {({ getX, y, step, selectedIndex }) => {
        const width = Math.min(step * COLUMN_WIDTH_RATIO, MAX_COLUMN_WIDTH);
        return layers.map(layer =>
          layer.map((point, index) => (
            <Rect
              key={`${layer.key}-${index}`}
              x={getX(index) - width / 2}
              y={y(point[1])}
              width={width}
              height={y(point[0]) - y(point[1])}
              rx={2}
              fill={point.data.segments[layer.key]?.color}
              opacity={selectedIndex === null || selectedIndex === index ? 1 : UNSELECTED_OPACITY}
            />
          )),
        );
      }}
    </ChartFrame>
  );
}
