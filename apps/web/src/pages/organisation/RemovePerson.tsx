import { successorsSchema, t, type User } from '@fleet-tyres/shared';
import { Checkbox, Form } from 'antd';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { api } from '../../api/session';
import { FormDialog } from '../../components/FormDialog';
import { PersonPicker, canInspect } from '../../components/PersonPicker';
import { useMe } from '../../hooks/useMe';
import { eraseQuestion } from './erase-question';

const removalSchema = successorsSchema.extend({ erases: z.boolean() });

export function RemovePerson({ person, onClose }: { person: User; onClose: () => void }): ReactNode {
  const { id, name } = person;
  const myId = useMe().user.id;
  const isMe = myId === id;
  const blank = { schedulesTo: isMe ? undefined : myId, jobsTo: undefined, erases: false };
  return (
    <FormDialog
      isDangerous
      title={t('portal.people.removeTitle', { name })}
      confirm={t('portal.people.remove')}
      initialValues={blank}
      schema={removalSchema}
      question={({ erases }) => erases && eraseQuestion(name)}
      save={async ({ erases, ...query }) => {
        await api.removeUser({ params: { id }, query });
        if (erases) await api.eraseUser({ params: { id } });
      }}
      onClose={onClose}
    >
      <p>{t('portal.people.removeDetail')}</p>
      {canInspect(person) ? (
        <Form.Item name="schedulesTo" label={t('portal.people.schedulesTo')}>
          <PersonPicker
            among={(other) => other.id !== id && canInspect(other)}
            placeholder={t('portal.people.anotherManager')}
          />
        </Form.Item>
      ) : (
        <Form.Item name="jobsTo" label={t('portal.people.jobsTo')}>
          <PersonPicker
            allowClear
            among={(other) => other.id !== id && other.role === 'maintenance'}
            placeholder={t('portal.people.backToQueue')}
          />
        </Form.Item>
      )}
      {!isMe && (
        <Form.Item name="erases" valuePropName="checked">
          <Checkbox>{t('portal.people.eraseToo')}</Checkbox>
        </Form.Item>
      )}
    </FormDialog>
  );
}
