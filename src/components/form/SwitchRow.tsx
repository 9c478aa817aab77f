import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { type IconName, IconWell } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
  isLast?: boolean;
}

/** The whole row is the control, so that the touch target is large. */
export function SwitchRow(props: SwitchRowProps) {
  const { label, description, icon, value, onChange, isDisabled, isLast } = props;
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={label}
        subtitle={description}
        leading={icon && !isLargeText && <IconWell name={icon} />}
        isLast={isLast}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch value={value} color={colors.accent} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
