import { allPages, successorsSchema, t, type User } from '@fleet-tyres/shared';
import { App, Checkbox, Form } from 'antd';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { api } from '../../api/session';
import { FormDialog } from '../../components/FormDialog';
import { PersonPicker, canInspect } from '../../components/PersonPicker';
import { useMe } from '../../hooks/useMe';
import { eraseQuestion } from './erase-question';

const removalSchema = successorsSchema.extend({ erases: z.boolean() });

async function isMember(id: string): Promise<boolean> {
  const members = await allPages((after) => api.listUsers({ query: { after } }));
  return members.some((member) => member.id === id);
}

export function RemovePerson({ person, onClose }: { person: User; onClose: () => void }): ReactNode {
  const { id, name } = person;
  const { modal } = App.useApp();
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
      save={async ({ erases, ...query }, _values, { isCorrection }) => {
        const wasRemoved = isCorrection && !(await isMember(id));
        await api.removeUser({ params: { id }, query });
        if (erases) await api.eraseUser({ params: { id } });
        // Their work went with the attempt that got no reply, and can no longer be told from its new holder's own.
        if (wasRemoved)
          modal.warning({
            title: t('portal.people.alreadyRemoved', { name }),
            content: t('portal.people.alreadyRemovedDetail'),
          });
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
