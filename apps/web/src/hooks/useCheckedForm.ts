import { ApiError, isRefusal, readNumber, t } from '@fleet-tyres/shared';
import { useMutation } from '@tanstack/react-query';
import { Form, type FormInstance, type FormProps } from 'antd';
import { pickBy } from 'es-toolkit';
import { useId, useRef } from 'react';
import { z } from 'zod';
import { differingKeys, useFormEdits } from './useFormEdits';
import { useQuestion, type Question } from './useQuestion';

export interface Attempt<Checked> {
  /** The entry's fields that the user changed, also those changed back after a save that got no reply. */
  changes: Partial<Checked>;
  /** An earlier, different entry got no reply, so the server may hold that one. */
  isCorrection: boolean;
}

type Save<Values, Checked> = (
  checked: Checked,
  values: Values,
  attempt: Attempt<Checked>,
) => Promise<unknown>;

export interface CheckedFormOptions<Values, Checked> {
  initialValues: Values;
  /** The server's own schema. Its issues are shown beside the fields that they name. */
  schema: z.ZodType<Checked>;
  /** Turns what was typed into the schema's input. */
  prepare?: (values: Values) => unknown;
  /** What to ask before saving an entry that is valid, but may be a slip. */
  question?: (checked: Checked, attempt: Attempt<Checked>) => Question | false;
  save: Save<Values, Checked>;
}

interface CheckedForm<Values> {
  props: FormProps<Values> & { form: FormInstance<Values> };
  isSaving: boolean;
  /** Whether leaving now would lose something that was typed. */
  hasUnsaved: () => boolean;
  /** A failure that belongs to no field. */
  failure: string | null;
  /** Said beside a failure after which the server may hold the entry. */
  doubt: string | null;
}

/** Blank is null, and anything but a number is NaN, which every schema refuses in its own words. */
export function typedNumber(text: string): number | null {
  const { value, error } = readNumber(text, z.number());
  return error ? NaN : value;
}

interface RecordCalls<Checked, Saved> {
  /** Must send the same id each time. */
  add: (entry: Checked) => Promise<Saved>;
  update: (id: string, changes: Partial<Checked>) => Promise<Saved>;
}

/** The `save` of a form that edits `record`, or adds one if there is none. */
export const addOrUpdate =
  <Checked, Saved extends { id: string }>(
    record: Saved | undefined,
    { add, update }: RecordCalls<Checked, Saved>,
  ) =>
  async (entry: Checked, _values: unknown, { changes, isCorrection }: Attempt<Checked>): Promise<Saved> => {
    if (record) return update(record.id, changes);
    // Adding an id again changes nothing, so a correction has to follow as an edit.
    const added = await add(entry);
    return isCorrection ? update(added.id, changes) : added;
  };

/** A bad entry in a list is named, since the field holds many. */
const messageOf = ({ path, input, message }: z.core.$ZodIssue): string =>
  path.length > 1 && typeof input === 'string' ? `${input}: ${message}` : message;

const isUnanswered = (error: unknown): boolean => error instanceof ApiError && !isRefusal(error);

export function useCheckedForm<Values extends object, Checked>(
  options: CheckedFormOptions<Values, Checked>,
): CheckedForm<Values> {
  const { initialValues, schema, prepare = (values: Values): unknown => values, question, save } = options;
  const [form] = Form.useForm<Record<string, unknown>>();
  const name = useId();
  const ask = useQuestion();
  const { editedFields, markSaved } = useFormEdits(form, initialValues);
  const unanswered = useRef<Values[]>([]);
  const isSubmitting = useRef(false);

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
    onSuccess(_saved, [, values]) {
      unanswered.current = [];
      markSaved(values);
    },
    onError(error, [, values]) {
      if (isUnanswered(error) || isRefusal(error, 'internal')) unanswered.current.push(values);
      showErrors(refusedFields(error));
    },
    onSettled() {
      isSubmitting.current = false;
    },
  });

  function attemptOf(checked: Checked, values: Values): Attempt<Checked> {
    const corrected = unanswered.current.flatMap((earlier) => differingKeys(earlier, values));
    const changed = new Set([...editedFields(), ...corrected]);
    return {
      changes: pickBy(checked as Record<string, unknown>, (_value, field) =>
        changed.has(field),
      ) as Partial<Checked>,
      isCorrection: corrected.length > 0,
    };
  }

  async function submit(shown: Values): Promise<void> {
    if (isSubmitting.current) return;
    form.setFields(Object.keys(initialValues).map((field) => ({ name: field, errors: [] })));
    const values = { ...initialValues, ...shown };
    const { success, data, error } = schema.safeParse(prepare(values), { reportInput: true });
    if (!success) return showErrors(error.issues.map((issue) => [String(issue.path[0]), messageOf(issue)]));
    isSubmitting.current = true;
    const attempt = attemptOf(data, values);
    const asked = question?.(data, attempt);
    if (!asked || (await ask(asked))) saving.mutate([data, values, attempt]);
    else isSubmitting.current = false;
  }

  return {
    props: {
      form: form as unknown as FormInstance<Values>,
      name,
      initialValues,
      onFinish: (shown) => void submit(shown),
      layout: 'vertical',
      noValidate: true,
      onValuesChange: (changed) =>
        form.setFields(Object.keys(changed).map((field) => ({ name: field, errors: [] }))),
    },
    isSaving: saving.isPending,
    hasUnsaved: () => !isSubmitting.current && editedFields().length > 0,
    failure: saving.error && refusedFields(saving.error).length === 0 ? saving.error.message : null,
    doubt: isUnanswered(saving.error) ? t('portal.maybeSaved') : null,
  };
}
