import { ROLES, t, userInputSchema, type User } from '@fleet-tyres/shared';
import { App, Form, Input, Radio } from 'antd';
import { useState, type ReactNode } from 'react';
import { v4 } from 'uuid';
import type { z } from 'zod';
import { api } from '../../api/session';
import { FormDialog } from '../../components/FormDialog';
import { DepotPicker } from '../../components/pickers';
import { addOrUpdate } from '../../hooks/useCheckedForm';
import { useMe } from '../../hooks/useMe';

interface Props {
  /** Absent for a new one. */
  person?: User;
  /** Someone who was removed, whose details start the form. */
  returning?: User;
  onClose: () => void;
}

const STEP_DOWN = {
  title: t('portal.people.stepDown.title'),
  detail: t('portal.people.stepDown.detail'),
  confirm: t('portal.people.stepDown.confirm'),
};

export function PersonDialog({ person, returning, onClose }: Props): ReactNode {
  const [newId] = useState(() => v4());
  const { message } = App.useApp();
  const isMe = useMe().user.id === person?.id;
  const known = person ?? returning;
  const store = addOrUpdate<z.infer<typeof userInputSchema>, User>(person, {
    add: (entry) => api.addUser({ body: { ...entry, id: newId } }),
    update: (id, body) => api.updateUser({ params: { id }, body }),
  });

  return (
    <FormDialog
      title={person ? t('portal.people.editTitle', { name: person.name }) : t('portal.people.add')}
      initialValues={{
        name: known?.name ?? '',
        email: known?.email ?? '',
        phone: known?.phone ?? '',
        role: known?.role ?? 'inspector',
        depotIds: known?.depotIds ?? [],
      }}
      schema={userInputSchema}
      question={({ role }) => isMe && role !== 'manager' && STEP_DOWN}
      save={async (...entry) => {
        await store(...entry);
        const [{ name, email }] = entry;
        if (!isMe && email !== person?.email)
          void message.success(t('portal.people.invited', { name, email }));
      }}
      onClose={onClose}
    >
      <Form.Item name="name" label={t('portal.name')}>
        <Input autoFocus autoComplete="off" />
      </Form.Item>
      <Form.Item
        name="email"
        label={t('portal.email')}
        extra={person && !isMe && t('portal.people.emailHint')}
      >
        <Input inputMode="email" autoComplete="off" autoCapitalize="none" spellCheck={false} />
      </Form.Item>
      <Form.Item name="phone" label={t('portal.people.phone')} extra={t('portal.people.phoneHint')}>
        <Input type="tel" autoComplete="off" />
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
