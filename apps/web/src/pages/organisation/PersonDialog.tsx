import { ROLES, t, userInputSchema, type User } from '@fleet-tyres/shared';
import { App, Form, Input, Radio } from 'antd';
import { useState, type ReactNode } from 'react';
import { v4 } from 'uuid';
import type { z } from 'zod';
import { api } from '../../api/session';
import { FormDialog } from '../../components/FormDialog';
import { DepotPicker } from '../../components/pickers';

interface Props {
  /** Absent for a new one. */
  person?: User;
  onClose: () => void;
}

export function PersonDialog({ person, onClose }: Props): ReactNode {
  const [id] = useState(() => person?.id ?? v4());
  const { message } = App.useApp();

  async function save({ email, ...fields }: z.infer<typeof userInputSchema>): Promise<unknown> {
    if (person) return api.updateUser({ params: { id }, body: fields });
    await api.addUser({ body: { ...fields, email, id } });
    void message.success(t('portal.people.added', { name: fields.name, email }));
  }

  return (
    <FormDialog
      title={person ? t('portal.people.editTitle', { name: person.name }) : t('portal.people.add')}
      initialValues={{
        name: person?.name ?? '',
        email: person?.email ?? '',
        role: person?.role ?? 'inspector',
        depotIds: person?.depotIds ?? [],
      }}
      schema={userInputSchema}
      save={save}
      onClose={onClose}
    >
      <Form.Item name="name" label={t('portal.name')}>
        <Input autoFocus autoComplete="off" />
      </Form.Item>
      <Form.Item name="email" label={t('portal.email')}>
        <Input type="email" autoComplete="off" disabled={Boolean(person)} />
      </Form.Item>
      <Form.Item name="role" label={t('portal.role')} extra={t('portal.people.roleHint')}>
        <Radio.Group
          aria-label={t('portal.role')}
          options={ROLES.map((value) => ({ value, label: t(`role.${value}`) }))}
        />
      </Form.Item>
      <Form.Item name="depotIds" label={t('portal.depots.title')} extra={t('portal.people.depotsHint')}>
        <DepotPicker mode="multiple" placeholder={t('portal.allDepots')} />
      </Form.Item>
    </FormDialog>
  );
}
