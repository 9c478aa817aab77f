import React, { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInputSelectionChangeEvent, View } from 'react-native';
import type { MessagePreview, MessagingSettings } from '../../../api/messages';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { FormTextField } from '../../../components/form/TextField';
import type { Form } from '../../../components/form/useForm';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import { describeSegments } from '../describeMessage';
import {
  type ComposerValues,
  getBodyField,
  MAX_EMAIL_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
} from './composerValues';

type TextFieldName = 'subject' | 'emailBody' | 'smsBody';

interface Cursor {
  field: TextFieldName;
  start: number;
  end: number;
}

interface TextFieldsProps {
  form: Form<ComposerValues>;
  mergeFields: MessagingSettings['mergeFields'];
  preview?: MessagePreview;
}

/** The subject and the body, and buttons that insert a merge field at the cursor. */
export function TextFields({ form, mergeFields, preview }: TextFieldsProps) {
  const { t } = useTranslation();
  const isSms = form.values.channel === 'sms';
  const bodyField = getBodyField(form.values);
  const cursor = useRef<Cursor>(null);

  const trackCursor = (field: TextFieldName) => (event: TextInputSelectionChangeEvent) => {
    cursor.current = { field, ...event.nativeEvent.selection };
  };

  function insertMergeField(name: string): void {
    const bodyLength = form.values[bodyField].length;
    const visibleFields = isSms ? [bodyField] : ['subject', bodyField];
    const { field, start, end } =
      cursor.current && visibleFields.includes(cursor.current.field)
        ? cursor.current
        : ({ field: bodyField, start: bodyLength, end: bodyLength } as const);
    const text = form.values[field];
    const prefix = `${text.slice(0, start)}{${name}}`;
    cursor.current = { field, start: prefix.length, end: prefix.length };
    void form.setFieldValue(field, prefix + text.slice(end));
  }

  return (
    <>
      {!isSms && (
        <FormTextField
          form={form}
          name="subject"
          label={t('messages.composer.subject')}
          maxLength={MAX_SUBJECT_LENGTH}
          onSelectionChange={trackCursor('subject')}
        />
      )}
      <View>
        <FormTextField
          key={bodyField}
          form={form}
          name={bodyField}
          label={t('messages.composer.body')}
          hint={isSms && preview ? describeSegments(preview) : undefined}
          multiline
          maxLength={MAX_EMAIL_BODY_LENGTH}
          onSelectionChange={trackCursor(bodyField)}
          style={isSms ? styles.smsBody : styles.emailBody}
        />
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.mergeFieldScroller}
          contentContainerStyle={styles.mergeFields}
        >
          {mergeFields.map(name => (
            <Touchable
              key={name}
              aria-label={t('messages.composer.insertField', {
                name: t(`messages.mergeField.${name}`),
              })}
              onPress={() => insertMergeField(name)}
              style={styles.mergeField}
            >
              <Chip icon="plus" tone="accent" label={t(`messages.mergeField.${name}`)} />
            </Touchable>
          ))}
        </ScrollView>
        {preview && preview.unknownFields.length > 0 && (
          <Banner
            icon="triangle-alert"
            message={t('messages.composer.unknownFields', {
              fields: preview.unknownFields.map(name => `{${name}}`).join(', '),
            })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  emailBody: { minHeight: 200 },
  smsBody: { minHeight: 132 },
  mergeFieldScroller: { marginHorizontal: -spacing.gutter },
  mergeFields: { gap: 8, paddingHorizontal: spacing.gutter },
  mergeField: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
