import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, fontScales, sizes, spacing } from '../constants/theme';
import type { Option } from './ChoiceChips';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** An underlined tab bar with its own side gutters, for the top of a screen with a list. */
export function Tabs<Value extends string>({ options, value, onChange }: TabsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="labelStrong"
              color={isSelected ? colors.text : colors.textSecondary}
              maxFontSizeMultiplier={fontScales.maxPinned}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  tabs: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: -1,
    paddingHorizontal: 6,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.accent },
});
