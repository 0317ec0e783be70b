import {
  actionEntrySchema,
  actionName,
  changesToRead,
  checkAction,
  checkAsNote,
  offeredActions,
  overtakenWords,
  questionBefore,
  seenOf,
  t,
  type ActionContext,
  type CheckedAction,
  type Defect,
  type DefectAction,
} from '@fleet-tyres/shared';
import { Alert } from 'antd';
import { useState, type ReactNode } from 'react';
import { v4 } from 'uuid';
import { z } from 'zod';
import { api } from '../../api/session';
import { FormDialog } from '../../components/FormDialog';
import { useActionContext } from '../../hooks/useActionContext';
import { useDefectStep } from '../../hooks/useDefectStep';
import { StepFields, type StepValues } from './StepFields';
import { UnreadChanges } from './UnreadChanges';

const withPhoto = (values: StepValues): StepValues => ({
  ...values,
  photoIds: values.photo ? [values.photo.id] : [],
});

interface Props {
  action: DefectAction;
  defect: Defect;
  onClose: () => void;
}

export function StepDialog({ action, defect, onClose }: Props): ReactNode {
  const send = useDefectStep();
  const live = useActionContext(defect, action);
  const { user, settings, findVehicle } = live;
  const [{ id, name, blank }] = useState(() => ({
    id: v4(),
    name: actionName(action, user, defect),
    blank: {
      ...actionEntrySchema.parse({ action, pressureUnit: settings.pressureUnit }),
      seen: seenOf(defect),
      photo: null,
    },
  }));
  // After a lost reply the step can show up in the defect. The form then stays as it was when it was sent.
  const [sentWith, setSentWith] = useState<ActionContext | null>(null);
  const context = sentWith && defect.events.some((event) => event.id === id) ? sentWith : live;
  const isOvertaken = !offeredActions(user, context.defect).includes(action);

  function check(values: StepValues): CheckedAction & { errors: { seen?: string } } {
    if (isOvertaken) return checkAsNote(values, findVehicle);
    const unread = changesToRead(context.defect.events, { ...values.seen, action }, user.id);
    return unread.length > 0
      ? { errors: { seen: t('portal.defects.readFirst') } }
      : checkAction(values, context);
  }
  const schema = z.custom<StepValues>().transform((values, { issues }) => {
    const { fields, errors } = check(withPhoto(values));
    for (const [field, message] of Object.entries<string>(errors))
      issues.push({ code: 'custom', input: values, path: [field], message });
    // There are no fields only when there are issues, and the result is then not used.
    return fields as NonNullable<typeof fields>;
  });

  return (
    <FormDialog<StepValues, z.output<typeof schema>>
      title={name}
      confirm={isOvertaken ? t('workshop.closed.send') : name}
      width={600}
      initialValues={blank}
      schema={schema}
      question={(fields) => questionBefore(fields, context) ?? false}
      save={async (fields, values) => {
        const { photo, seen } = values;
        setSentWith(context);
        // The photo goes first: nothing here would send it later.
        if (photo) await api.uploadPhoto({ id: photo.id, file: await photo.file });
        const inWords = checkAsNote(withPhoto(values), findVehicle).fields?.note;
        await send({ id, defect, seen, fields, inWords });
      }}
      onClose={onClose}
    >
      <p className="quiet">{`${defect.registration} · ${defect.reference}`}</p>
      {isOvertaken ? (
        <Alert className="above-fields" type="warning" showIcon title={overtakenWords(action, defect)} />
      ) : (
        <UnreadChanges action={action} begunAt={blank.seen} context={context} />
      )}
      <StepFields blank={blank} context={context} />
    </FormDialog>
  );
}
