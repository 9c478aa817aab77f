import React from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { colors } from '../constants/theme';

export function Logo({ size = 56 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={12} fill={colors.accent} />
      <G
        fill="none"
        stroke={colors.text}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M13 15h22a3 3 0 0 1 3 3v2.5a3.5 3.5 0 0 0 0 7V30a3 3 0 0 1-3 3H13a3 3 0 0 1-3-3v-2.5a3.5 3.5 0 0 0 0-7V18a3 3 0 0 1 3-3z" />
        <Path d="m19.5 24 3.2 3.2 6-6.2" />
      </G>
    </Svg>
  );
}
