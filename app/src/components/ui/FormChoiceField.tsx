import type { ReactNode } from 'react';
import { useController, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import type { ChoiceProps } from './choice';
import { FieldMessage } from './FieldMessage';
import type { FormFieldProps } from './FormTextField';
import { Text } from './Text';

interface FormChoiceFieldProps<
  Values extends FieldValues,
  Output,
  Name extends Path<Values>,
> extends FormFieldProps<Values, Output> {
  name: Name;
  label: string;
  /** For a control that shows the label itself. */
  hidesLabel?: boolean;
  requiredMessage: string;
  children(control: Omit<ChoiceProps<PathValue<Values, Name>>, 'options'>): ReactNode;
}

/** Binds a choice control to a form, with a label above it and the error below. */
export function FormChoiceField<Values extends FieldValues, Output, Name extends Path<Values>>({
  form,
  name,
  label,
  hidesLabel,
  requiredMessage,
  children,
}: FormChoiceFieldProps<Values, Output, Name>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { invalid },
  } = useController({ control: form.control, name });
  return (
    // The form focuses its first invalid field, which also scrolls it into view.
    <View ref={ref} tabIndex={-1} style={styles.field}>
      {!hidesLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children({ label, value, onChange })}
      <FieldMessage error={invalid ? requiredMessage : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, borderRadius: radii.inner, outlineOffset: spacing.xs },
});
