import { area, curveMonotoneX } from 'd3-shape';
import React, { useId } from 'react';
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { ChartFrame, type ChartPoint, type ChartProps } from './ChartFrame';

export function AreaChart(props: ChartProps<ChartPoint & { value: number }>) {
  const gradientId = useId();
  const values = props.points.map(point => point.value);
  return (
    <ChartFrame {...props} maxValue={Math.max(...values)}>
      {({ getX, y, selectedIndex }) => {
        const shape = area<number>((_, index) => getX(index), y(0), y).curve(curveMonotoneX);
        const markedIndex = selectedIndex ?? values.length - 1;
        const marker = { x: getX(markedIndex), y: y(values[markedIndex] ?? 0) };
        return (
          <>
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={colors.accent} stopOpacity={0.38} />
                <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
              </LinearGradient>
            </Defs>
            <Path d={shape(values) ?? ''} fill={`url(#${gradientId})`} />
            <Path
              d={shape.lineY1()(values) ?? ''}
              fill="none"
              stroke={colors.accent}
              strokeWidth={3}
              strokeLinecap="round"
            />
            {selectedIndex !== null && (
              <Line
                x1={marker.x}
                x2={marker.x}
                y1={0}
                y2={y(0)}
                stroke={colors.text}
                strokeDasharray="3 3"
              />
            )}
            <Circle
              cx={marker.x}
              cy={marker.y}
              r={4.5}
              fill={colors.surface}
              stroke={colors.accentText}
              strokeWidth={2.5}
            />
          </>
        );
      }}
    </ChartFrame>
  );
}
