import React from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { controlStyles, FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface PickerFieldProps extends FieldFrameProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** A field that shows a value and opens a picker. */
export function PickerField(props: PickerFieldProps) {
  const { label, hint, error, valueText, placeholder = '', icon, onPress } = props;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText ?? placeholder}`}
        onPress={onPress}
        style={[controlStyles.box, Boolean(error) && controlStyles.invalid]}
      >
        {icon && <Icon name={icon} color={colors.textSecondary} />}
        <Text color={valueText ? colors.text : colors.textPlaceholder} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} color={colors.textSecondary} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: 8 },
});
