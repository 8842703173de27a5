export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown after the label in a list of options, but not for the selected value. */
  detail?: string;
}

/** The props of a control that selects one of several values. */
export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export interface SelectFieldProps<Value> extends ChoiceProps<Value> {
  /** Shown while `value` matches no option. */
  placeholder?: string;
  /** For a wide field, which would otherwise look like a text field. */
  showsChevron?: boolean;
}

export interface TimeFieldProps extends ChoiceProps<Date> {
  timeZone: string;
}
