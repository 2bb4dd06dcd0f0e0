import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import type { Choice } from './choices';
import { DateField, type DateFieldProps } from './DateField';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { SegmentedControl } from './SegmentedControl';
import { TextField, type TextFieldProps } from './TextField';

/** Binds a field to the value `name` of a `useSchemaForm` form. */
interface Binding<Values extends FieldValues, Name = FieldPath<Values>> {
  control: Control<Values, unknown, unknown>;
  name: Name;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & TextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & Omit<DateFieldProps, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  choices,
  ...frame
}: Binding<Values, Name> &
  FieldFrameProps & { choices: readonly Choice<FieldPathValue<Values, Name>>[] }): ReactNode {
  const { field } = useController({ control, name });
  return (
    <FieldFrame {...frame}>
      <SegmentedControl
        label={frame.label}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
