import React, { type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import covers from '../../server/turnout/core/covers.json';
import { colors, radii } from '../constants/theme';

interface EventCoverProps {
  eventId: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Artwork chosen from the event id. The attendee pages draw the same one. */
export function EventCover({ eventId, style, children }: EventCoverProps) {
  const id = useId();
  const cover = covers[parseInt(eventId.slice(0, 8), 16) % covers.length];
  return (
    <View style={[styles.cover, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="xMaxYMin slice">
          <LinearGradient id={`${id}fill`} x1={0} y1={1} x2={1} y2={0}>
            <Stop offset={0} stopColor={cover?.from} />
            <Stop offset={1} stopColor={cover?.to} />
          </LinearGradient>
          <Rect width={360} height={200} fill={`url(#${id}fill)`} />
          {cover?.shapes.map(({ d, opacity }) => (
            <Path key={d} d={d} fill={cover.ink} opacity={opacity} />
          ))}
        </Svg>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <LinearGradient id={`${id}shade`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.black} stopOpacity={0} />
            <Stop offset={0.3} stopColor={colors.black} stopOpacity={0.22} />
            <Stop offset={1} stopColor={colors.black} stopOpacity={0.5} />
          </LinearGradient>
          <Rect width="100%" height="100%" fill={`url(#${id}shade)`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    justifyContent: 'space-between',
    gap: 16,
    overflow: 'hidden',
    padding: 18,
    borderRadius: radii.cover,
  },
});
