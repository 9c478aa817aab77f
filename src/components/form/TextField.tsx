import { getIn } from 'formik';
import React, {
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, sizes, typography } from '../../constants/theme';
import { Icon, type IconName } from '../Icon';
import { controlStyles, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { type Form, getFieldError } from './useForm';

/** Keyboard and autofill settings for each kind of text. */
export const INPUT_KINDS = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} as const satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  icon?: IconName;
  kind?: keyof typeof INPUT_KINDS;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, icon, kind, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const stateStyle = error ? controlStyles.invalid : isFocused && controlStyles.focused;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[controlStyles.box, stateStyle]}>
        {icon && <Icon name={icon} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textPlaceholder}
          {...(kind && INPUT_KINDS[kind])}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, inputProps.style]}
        />
      </View>
    </FieldFrame>
  );
}

interface FormTextFieldProps<Values> extends TextFieldProps {
  form: Form<Values>;
  /** The path of a string in the form's values, as in "ticketTypes.0.name". */
  name: string;
}

/** After a failed submit, the first invalid field takes the focus, which scrolls it into view. */
export function FormTextField<Values>({ form, name, ref, ...props }: FormTextFieldProps<Values>) {
  const input = useRef<TextInput>(null);
  const error = getFieldError(form, name);
  useImperativeHandle(ref, () => input.current!, []);

  const focusIfFirstInvalid = useEffectEvent(() => {
    if (error && Object.keys(form.errors)[0] === name) {
      input.current?.focus();
    }
  });
  useEffect(() => {
    if (!form.isSubmitting) {
      focusIfFirstInvalid();
    }
  }, [form.isSubmitting, form.submitCount]);

  return (
    <TextField
      ref={input}
      value={getIn(form.values, name)}
      error={error}
      onChangeText={text => form.setFieldValue(name, text)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 104, paddingVertical: 14, textAlignVertical: 'top' },
});
