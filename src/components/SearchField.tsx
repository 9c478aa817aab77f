import React, { type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, radii, shadows, sizes, typography } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  value: string;
  placeholder: string;
  ref?: Ref<TextInput>;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="search" color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.textPlaceholder}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="x"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 16,
    paddingRight: 4,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
});
