import { type FormikHelpers, type FormikProps, type FormikValues, getIn, useFormik } from 'formik';
import { useRef } from 'react';
import type { Schema } from 'yup';
import { ApiError } from '../../api/ApiError';
import { describeFieldError } from '../../i18n/describeError';
import { showErrorToast } from '../toast';

export type Form<Values> = FormikProps<Values>;

interface FormOptions<Values> {
  initialValues: Values;
  schema: Schema;
  /** A rejection shows beside the fields that the server names, or else as a toast. */
  onSubmit(values: Values, helpers: FormikHelpers<Values>): Promise<unknown>;
}

/** Formik with the app's rules: one request per double tap, and input kept after a failure. */
export function useForm<Values extends FormikValues>(options: FormOptions<Values>): Form<Values> {
  const isSubmitting = useRef(false);

  const form = useFormik<Values>({
    initialValues: options.initialValues,
    validationSchema: options.schema,
    onSubmit: (values, helpers) =>
      options.onSubmit(values, helpers).catch(error => showSubmitError(error, values, helpers)),
  });

  async function submitForm(): Promise<void> {
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    try {
      await form.submitForm();
    } finally {
      isSubmitting.current = false;
    }
  }

  return { ...form, submitForm };
}

/** Returns a field's error once the user has tried to submit. */
export function getFieldError<Values>(form: Form<Values>, name: string): string | undefined {
  const error: unknown = getIn(form.errors, name);
  return form.submitCount > 0 && typeof error === 'string' ? error : undefined;
}

function showSubmitError<Values>(
  error: unknown,
  values: Values,
  helpers: FormikHelpers<Values>,
): void {
  const fieldErrors = (error instanceof ApiError ? (error.details.fields ?? []) : []).filter(
    ({ field }) => typeof getIn(values, field) === 'string',
  );
  fieldErrors.forEach(({ field, code }) => helpers.setFieldError(field, describeFieldError(code)));
  if (fieldErrors.length === 0) {
    showErrorToast(error);
  }
}
