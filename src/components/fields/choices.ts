export interface Choice<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of several values. */
export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}
