import { isRefusal, readNumber } from '@fleet-tyres/shared';
import { useMutation } from '@tanstack/react-query';
import { Form, type FormInstance, type FormProps } from 'antd';
import { useId } from 'react';
import { z } from 'zod';

export interface CheckedFormOptions<Values, Checked> {
  initialValues: Values;
  /** The server's own schema. Its issues are shown beside the fields that they name. */
  schema: z.ZodType<Checked>;
  /** Turns what was typed into the schema's input. */
  prepare?: (values: Values) => unknown;
  save: (checked: Checked, values: Values) => Promise<unknown>;
}

interface CheckedForm<Values> {
  props: FormProps<Values> & { form: FormInstance<Values> };
  isSaving: boolean;
  /** A failure that belongs to no field. */
  failure: string | null;
}

/** Blank is null, and anything but a number is NaN, which every schema refuses in its own words. */
export function typedNumber(text: string): number | null {
  const { value, error } = readNumber(text, z.number());
  return error ? NaN : value;
}

/** A bad entry in a list is named, since the field holds many. */
const messageOf = ({ path, input, message }: z.core.$ZodIssue): string =>
  path.length > 1 && typeof input === 'string' ? `${input}: ${message}` : message;

export function useCheckedForm<Values extends object, Checked>(
  options: CheckedFormOptions<Values, Checked>,
): CheckedForm<Values> {
  const { initialValues, schema, prepare = (values: Values): unknown => values, save } = options;
  const [form] = Form.useForm<Record<string, unknown>>();
  const name = useId();

  const refusedFields = (error: unknown): [string, string][] =>
    Object.entries((isRefusal(error) && error.problem.fields) || {}).filter(
      ([field]) => field in initialValues,
    );

  function showErrors(errors: [string, string][]): void {
    // Reversed, so that each field keeps its first error.
    form.setFields([...errors].reverse().map(([field, message]) => ({ name: field, errors: [message] })));
    if (errors[0]) form.focusField(errors[0][0]);
  }

  const saving = useMutation({
    mutationFn: (entry: Parameters<typeof save>) => save(...entry),
    onError: (error) => showErrors(refusedFields(error)),
  });

  function onFinish(shown: Values): void {
    if (saving.isPending) return;
    form.setFields(Object.keys(initialValues).map((field) => ({ name: field, errors: [] })));
    const values = { ...initialValues, ...shown };
    const checked = schema.safeParse(prepare(values), { reportInput: true });
    if (checked.success) saving.mutate([checked.data, values]);
    else showErrors(checked.error.issues.map((issue) => [String(issue.path[0]), messageOf(issue)]));
  }

  return {
    props: {
      form: form as unknown as FormInstance<Values>,
      name,
      initialValues,
      onFinish,
      layout: 'vertical',
      noValidate: true,
      onValuesChange: (changed) =>
        form.setFields(Object.keys(changed).map((field) => ({ name: field, errors: [] }))),
    },
    isSaving: saving.isPending,
    failure: saving.error && refusedFields(saving.error).length === 0 ? saving.error.message : null,
  };
}
