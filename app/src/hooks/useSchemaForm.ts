import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError, type ErrorCode } from '@lintel/core/contract/errors';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeError, describeIssue, reportUnexpectedError } from '../utils/errors';
import { useErrorText } from './useErrorText';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  /** The endpoint's input schema, or one derived from it. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  onSubmit(values: Output): Promise<unknown>;
  /** Server errors to show beside a field. `message` defaults to the code's translation. */
  fieldErrors?: Partial<Record<ErrorCode, { field: Path<NoInfer<Input>>; message?: string }>>;
  /** Replaces the general wording of `errorMessage`. */
  describeFailure?(error: unknown): string;
}

export interface SchemaForm<Input extends FieldValues, Output> extends Pick<
  UseFormReturn<Input, unknown, Output>,
  'control' | 'getValues' | 'setValue' | 'setFocus' | 'trigger' | 'reset'
> {
  submit(): void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** The failure of the last submission, if it belongs to no field. */
  errorMessage: string | undefined;
}

/** A form that validates with the server's schema and shows the server's errors beside its fields. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  fieldErrors,
  describeFailure,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues,
  });
  const { isSubmitting, isDirty } = useFormState({ control: form.control });
  const [formError, setFormError] = useState<unknown>();
  const errorMessage = useErrorText(formError, describeFailure);
  // A second press can arrive before `isSubmitting` has rendered.
  const isInFlight = useRef(false);

  function listFieldMessages(error: unknown): [Path<Input>, string][] {
    if (!(error instanceof ApiError)) return [];
    const mapping = fieldErrors?.[error.code];
    if (mapping) return [[mapping.field, mapping.message ?? describeError(error)]];
    return Object.entries(error.details.fields ?? {})
      .filter(([field]) => field in defaultValues)
      .map(([field, code]) => [field as Path<Input>, t(`fieldErrors.${code}`)]);
  }

  function showError(error: unknown): void {
    reportUnexpectedError(error);
    const fieldMessages = listFieldMessages(error);
    for (const [field, message] of fieldMessages) {
      form.setError(field, { message }, { shouldFocus: true });
    }
    if (fieldMessages.length === 0) setFormError(error);
  }

  async function submitForm(): Promise<void> {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setFormError(undefined);
    await form.handleSubmit((values) => onSubmit(values).catch(showError))();
    isInFlight.current = false;
  }

  return { ...form, submit: submitForm, isSubmitting, isDirty, errorMessage };
}
