import { t } from 'i18next';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { array, object, type Schema } from 'yup';
import {
  createQuestion,
  type QuestionKind,
  type SurveyQuestion,
  updateQuestion,
} from '../../api/survey';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FieldError, FieldFrame } from '../../components/form/FieldFrame';
import { FormSheet } from '../../components/form/FormSheet';
import { buildRequiredRule } from '../../components/form/rules';
import { FormTextField } from '../../components/form/TextField';
import { type Form, getFieldError, useForm } from '../../components/form/useForm';
import { IconButton } from '../../components/IconButton';
import { useEvent } from '../../navigation/EventContext';

const KINDS: QuestionKind[] = ['rating', 'choice', 'text'];
const MIN_OPTION_COUNT = 2;
const MAX_OPTION_COUNT = 8;

type QuestionValues = Pick<SurveyQuestion, 'kind' | 'text' | 'options'>;

function buildSchema(): Schema {
  return object({
    text: buildRequiredRule(t('followUp.survey.questionRequired')),
    options: array().when('kind', {
      is: 'choice',
      then: schema =>
        schema
          .of(buildRequiredRule(t('followUp.survey.optionRequired')))
          .test('distinct', t('errors.invalid_options'), (options = []) => {
            const filledOptions = options.filter(Boolean);
            return new Set(filledOptions).size === filledOptions.length;
          }),
    }),
  });
}

interface QuestionSheetProps {
  /** Absent for a new question. */
  question?: SurveyQuestion;
  onClose(): void;
}

export function QuestionSheet({ question, onClose }: QuestionSheetProps) {
  const event = useEvent();
  const form = useForm<QuestionValues>({
    initialValues: {
      kind: question?.kind ?? 'rating',
      text: question?.text ?? '',
      options: question?.kind === 'choice' ? question.options : ['', ''],
    },
    schema: buildSchema(),
    onSubmit: async ({ kind, text, options }) => {
      const body = { kind, text, options: kind === 'choice' ? options : [] };
      await (question
        ? updateQuestion(event.id, question.id, body)
        : createQuestion(event.id, body));
      onClose();
    },
  });
  const { kind } = form.values;

  return (
    <FormSheet
      form={form}
      title={t(`followUp.survey.${question ? 'editQuestion' : 'newQuestion'}`)}
      onClose={onClose}
    >
      {question?.answerCount ? (
        <Banner icon="info" tone="info" message={t('followUp.survey.answeredNotice')} />
      ) : (
        <FieldFrame
          label={t('followUp.survey.kindLabel')}
          hint={t(`followUp.survey.kindHint.${kind}`)}
        >
          <ChoiceChips
            label={t('followUp.survey.kindLabel')}
            options={KINDS.map(value => ({ value, label: t(`followUp.survey.kind.${value}`) }))}
            value={kind}
            onChange={value => form.setFieldValue('kind', value)}
          />
        </FieldFrame>
      )}
      <FormTextField
        form={form}
        name="text"
        label={t('followUp.survey.questionLabel')}
        maxLength={200}
      />
      {kind === 'choice' && (
        <OptionFields form={form} chosenOptions={question?.chosenOptions ?? []} />
      )}
    </FormSheet>
  );
}

interface OptionFieldsProps {
  form: Form<QuestionValues>;
  chosenOptions: string[];
}

function OptionFields({ form, chosenOptions }: OptionFieldsProps) {
  const { options } = form.values;
  const listError = getFieldError(form, 'options');

  function removeOption(removedIndex: number): void {
    const remainingOptions = options.filter((_, index) => index !== removedIndex);
    void form.setFieldValue('options', remainingOptions);
  }

  return (
    <>
      {options.map((option, index) => {
        // A second field with the same text stays editable, so that it can be corrected.
        const isLocked =
          chosenOptions.includes(option) && options.filter(item => item === option).length === 1;
        return (
          <View key={index} style={styles.option}>
            <View style={styles.field}>
              <FormTextField
                form={form}
                name={`options.${index}`}
                label={t('followUp.survey.optionLabel', { number: index + 1 })}
                icon={isLocked ? 'lock' : undefined}
                readOnly={isLocked}
                maxLength={80}
              />
            </View>
            {!isLocked && options.length > MIN_OPTION_COUNT && (
              <View style={styles.removeButton}>
                <IconButton
                  icon="x"
                  variant="plain"
                  label={t('followUp.survey.removeOption', { number: index + 1 })}
                  onPress={() => removeOption(index)}
                />
              </View>
            )}
          </View>
        );
      })}
      {listError && <FieldError message={listError} />}
      {options.length < MAX_OPTION_COUNT && (
        <Button
          label={t('followUp.survey.addOption')}
          icon="plus"
          variant="text"
          onPress={() => form.setFieldValue('options', [...options, ''])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', gap: 4 },
  field: { flex: 1 },
  // Clears the field's label.
  removeButton: { paddingTop: 29 },
});
