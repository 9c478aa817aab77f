import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../constants/theme';

const TABS = ['sessions', 'speakers', 'announcements'] as const;

export type AgendaTab = (typeof TABS)[number];

interface AgendaTabsProps {
  value: AgendaTab;
  onChange(tab: AgendaTab): void;
}

export function AgendaTabs({ value, onChange }: AgendaTabsProps) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(tab => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          style={[styles.tab, tab === value && styles.selectedTab]}
        >
          <Text variant="labelStrong" color={tab === value ? colors.text : colors.textSecondary}>
            {t(`agenda.tabs.${tab}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: -1,
    paddingHorizontal: 4,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.accent },
});
