import React, { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../constants/theme';

const MIN_TWO_COLUMN_WIDTH = 260;

interface GridProps {
  /** The number of columns on a wide window. */
  maxColumnCount?: number;
  children: ReactNode;
}

/** Two columns on a phone, three on a tablet, and one when large text leaves no room. */
export function Grid({ maxColumnCount = 3, children }: GridProps) {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const phoneColumnCount = scaledWidth < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
  const columnCount = scaledWidth >= sizes.wideBreakpoint ? maxColumnCount : phoneColumnCount;
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.grid / 2 },
  cell: { padding: spacing.grid / 2 },
});
