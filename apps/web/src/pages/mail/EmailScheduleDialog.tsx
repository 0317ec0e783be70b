import {
  FREQUENCIES,
  emailScheduleInputSchema,
  splitAddresses,
  t,
  type EmailSchedule,
} from '@fleet-tyres/shared';
import { Form, Input, Radio } from 'antd';
import { useState, type ReactNode } from 'react';
import { v4 } from 'uuid';
import type { z } from 'zod';
import { api } from '../../api/session';
import { FormDialog } from '../../components/FormDialog';
import { addOrUpdate } from '../../hooks/useCheckedForm';

interface Props {
  /** Absent for a new one. */
  schedule?: EmailSchedule;
  onClose: () => void;
}

export function EmailScheduleDialog({ schedule, onClose }: Props): ReactNode {
  const [newId] = useState(() => v4());
  return (
    <FormDialog
      title={t(schedule ? 'portal.mail.editTitle' : 'portal.mail.add')}
      initialValues={{
        name: schedule?.name ?? '',
        frequency: schedule?.frequency ?? 'monthly',
        recipients: schedule?.recipients.join('\n') ?? '',
      }}
      schema={emailScheduleInputSchema}
      prepare={(values) => ({ ...values, id: newId, recipients: splitAddresses(values.recipients) })}
      save={addOrUpdate<z.infer<typeof emailScheduleInputSchema>, EmailSchedule>(schedule, {
        add: (body) => api.addEmailSchedule({ body }),
        update: (id, body) => api.updateEmailSchedule({ params: { id }, body }),
      })}
      onClose={onClose}
    >
      <Form.Item name="name" label={t('portal.name')}>
        <Input autoFocus />
      </Form.Item>
      <Form.Item name="frequency" label={t('portal.mail.frequency')} extra={t('portal.mail.frequencyHint')}>
        <Radio.Group
          aria-label={t('portal.mail.frequency')}
          options={FREQUENCIES.map((value) => ({ value, label: t(`frequency.${value}`) }))}
        />
      </Form.Item>
      <Form.Item
        name="recipients"
        label={t('portal.mail.recipients')}
        extra={t('portal.mail.recipientsHint')}
      >
        <Input.TextArea rows={4} inputMode="email" autoCapitalize="none" spellCheck={false} />
      </Form.Item>
    </FormDialog>
  );
}
