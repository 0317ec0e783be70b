import {
  LIMITS,
  countCharacters,
  eventFieldsSchema,
  t,
  type Defect,
  type DefectAction,
} from '@fleet-tyres/shared';
import { Form, Input } from 'antd';
import { useState, type ReactNode } from 'react';
import { v4 } from 'uuid';
import { api } from '../../api/session';
import { FormDialog } from '../../components/FormDialog';
import { PhotoField, type ChosenPhoto } from './PhotoField';
import { useDefectStep } from './useDefectStep';

export type WrittenAction = Exclude<DefectAction, 'acknowledge'>;

export const stepName = (action: WrittenAction, { status }: Defect): string =>
  action === 'resolve' && status === 'open'
    ? t('portal.defects.acknowledgeAndResolve')
    : t(`action.${action}`);

const BLANK: { note: string; photo: ChosenPhoto | null } = { note: '', photo: null };

interface Props {
  action: WrittenAction;
  defect: Defect;
  onClose: () => void;
}

export function StepDialog({ action, defect, onClose }: Props): ReactNode {
  const [id] = useState(() => v4());
  const send = useDefectStep();
  return (
    <FormDialog
      title={stepName(action, defect)}
      confirm={stepName(action, defect)}
      initialValues={BLANK}
      schema={eventFieldsSchema}
      prepare={({ note, photo }) => ({ action, note, photoIds: photo ? [photo.id] : [] })}
      save={async (fields, { photo }) => {
        // The photo goes first: nothing here would send it later.
        if (photo) await api.uploadPhoto({ id: photo.id, file: await photo.file });
        await send({ ...fields, id, defect });
      }}
      onClose={onClose}
    >
      <p className="quiet">{`${defect.registration} · ${defect.reference}`}</p>
      <Form.Item name="note" label={t(`portal.defects.noteLabel.${action}`)}>
        <Input.TextArea
          rows={4}
          autoFocus
          count={{ show: true, max: LIMITS.noteLength, strategy: countCharacters }}
        />
      </Form.Item>
      {action === 'reject' && <p>{t('rejectIsFinal')}</p>}
      {(action === 'resolve' || action === 'note') && (
        <Form.Item name="photo" label={t('portal.defects.photoLabel')}>
          <PhotoField />
        </Form.Item>
      )}
    </FormDialog>
  );
}
