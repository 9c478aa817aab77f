import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportResult, ImportRow } from '../../api/imports';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { formatCount } from '../../i18n/formatNumber';

export type RowOutcome = ImportRow['outcome'];

const OUTCOMES: RowOutcome[] = ['valid', 'duplicate', 'invalid'];
export const OUTCOME_TONES = {
  valid: tones.success,
  duplicate: tones.warning,
  invalid: tones.danger,
};

interface OutcomeTabsProps {
  result: ImportResult;
  value: RowOutcome;
  onChange(outcome: RowOutcome): void;
}

export function OutcomeTabs({ result, value, onChange }: OutcomeTabsProps) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {OUTCOMES.map(outcome => {
        const { text, background } = OUTCOME_TONES[outcome];
        const count = formatCount(result[`${outcome}Count`]);
        const label = t(`attendeeImport.outcome.${outcome}`);
        const borderColor = outcome === value ? text : colors.transparent;
        return (
          <Touchable
            key={outcome}
            role="tab"
            aria-label={`${count} ${label}`}
            aria-selected={outcome === value}
            onPress={() => onChange(outcome)}
            style={[styles.tab, { backgroundColor: background, borderColor }]}
          >
            <Text variant="headline" color={text}>
              {count}
            </Text>
            <Text variant="labelStrong" color={text}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tab: {
    flexGrow: 1,
    minWidth: '29%',
    paddingHorizontal: 10,
    paddingVertical: spacing.grid - 2,
    borderWidth: 2,
    borderRadius: radii.tile,
  },
});
