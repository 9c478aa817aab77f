import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventFormat } from '../../api/types';
import { FORMAT_ICONS } from '../../components/EventChips';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const FORMATS: EventFormat[] = ['in_person', 'virtual', 'hybrid'];

interface FormatFieldProps {
  value: EventFormat;
  onChange(format: EventFormat): void;
}

export function FormatField({ value, onChange }: FormatFieldProps) {
  const { t } = useTranslation();
  const label = t('eventSetup.fields.format');
  const isLargeText = useIsLargeText();
  return (
    <FieldFrame label={label} hint={t(`eventSetup.formatHint.${value}`)}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.options, !isLargeText && styles.columns]}
      >
        {FORMATS.map(format => {
          const isSelected = format === value;
          const color = isSelected ? colors.accentText : colors.text;
          return (
            <Touchable
              key={format}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(format)}
              style={[
                styles.option,
                isLargeText ? styles.line : styles.column,
                isSelected && styles.selectedOption,
              ]}
            >
              <Icon name={FORMAT_ICONS[format]} size={24} color={color} />
              <Text variant="labelStrong" color={color} align="center">
                {t(`common.format.${format}`)}
              </Text>
              {isSelected && (
                <View style={styles.mark}>
                  <Icon name="circle-check" size={16} color={color} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
  columns: { flexDirection: 'row' },
  option: {
    alignItems: 'center',
    paddingVertical: 14,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.tile,
  },
  column: { flex: 1, gap: 6, paddingHorizontal: 4 },
  line: { flexDirection: 'row', gap: spacing.grid, paddingHorizontal: spacing.card },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentWell },
  mark: { position: 'absolute', top: 5, right: 5 },
});
