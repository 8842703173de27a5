import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues, Output> {
  form: { control: Control<Values, unknown, Output>; submit(): void };
  name: Path<Values>;
}

/** A text field bound to a form. Enter submits the form, except in a multiline field. */
export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: FormFieldProps<Values, Output> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={props.multiline ? undefined : form.submit}
      error={error?.message}
      {...props}
    />
  );
}
