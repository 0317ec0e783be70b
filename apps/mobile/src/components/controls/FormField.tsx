import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Choices, type Option } from './Choices';
import { Field } from './Field';

interface Binding<Values extends FieldValues, Checked> {
  control: Control<Values, unknown, Checked>;
  name: FieldPath<Values>;
}

/** A `Field` that a form runs. */
export function FormField<Values extends FieldValues, Checked>({
  control,
  name,
  ...props
}: Binding<Values, Checked> & ComponentProps<typeof Field>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}

/** One choice of several, that a form runs. */
export function FormChoice<Values extends FieldValues, Checked>({
  control,
  name,
  ...props
}: Binding<Values, Checked> & { label: string; options: readonly Option<string>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Choices {...props} chosen={field.value} onPress={field.onChange} error={fieldState.error?.message} />
  );
}
