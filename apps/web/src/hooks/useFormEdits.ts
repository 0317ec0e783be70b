import type { FormInstance } from 'antd';
import { isEqual, pick } from 'es-toolkit';
import { useEffect, useRef } from 'react';

type Fields = Record<string, unknown>;

export const differingKeys = (a: object, b: object): string[] =>
  Object.keys({ ...a, ...b }).filter((key) => !isEqual((a as Fields)[key], (b as Fields)[key]));

interface FormEdits {
  editedFields: () => string[];
  /** Later edits are measured from these values. */
  markSaved: (values: object) => void;
}

/** Tells what the user changed from what they left alone, which follows the record when a colleague edits it. */
export function useFormEdits(form: FormInstance<Fields>, record: object): FormEdits {
  const unedited = useRef(record);
  const lastSeen = useRef(record);
  const editedFields = (): string[] =>
    differingKeys(unedited.current, { ...unedited.current, ...(form.getFieldsValue(true) as Fields) });

  useEffect(() => {
    const updated = differingKeys(lastSeen.current, record);
    if (updated.length === 0) return;
    const edited = editedFields();
    const followed = pick(
      record as Record<string, object>,
      updated.filter((field) => !edited.includes(field)),
    );
    form.setFieldsValue(followed);
    unedited.current = { ...unedited.current, ...followed };
    lastSeen.current = record;
  });

  return {
    editedFields,
    markSaved(values) {
      unedited.current = values;
    },
  };
}
