import { PlusOutlined } from '@ant-design/icons';
import { depotInputSchema, t, type Depot } from '@fleet-tyres/shared';
import { Button, Checkbox, Form, Input } from 'antd';
import { useState, type ReactNode } from 'react';
import { v4 } from 'uuid';
import type { z } from 'zod';
import { api } from '../../api/session';
import { FormDialog } from '../../components/FormDialog';
import { Pill } from '../../components/Pill';
import { RecordTable } from '../../components/RecordTable';
import { RowAction } from '../../components/RowAction';
import { addOrUpdate } from '../../hooks/useCheckedForm';
import { useDepots } from '../../hooks/useRecords';

function DepotDialog({ depot, onClose }: { depot?: Depot; onClose: () => void }): ReactNode {
  const [newId] = useState(() => v4());
  return (
    <FormDialog
      title={t(depot ? 'portal.depots.editTitle' : 'portal.depots.add')}
      initialValues={{ name: depot?.name ?? '', active: depot?.active ?? true }}
      schema={depotInputSchema}
      save={addOrUpdate<z.infer<typeof depotInputSchema>, Depot>(depot, {
        add: (entry) => api.addDepot({ body: { ...entry, id: newId } }),
        update: (id, body) => api.updateDepot({ params: { id }, body }),
      })}
      onClose={onClose}
    >
      <Form.Item name="name" label={t('portal.name')}>
        <Input autoFocus />
      </Form.Item>
      {depot && (
        <Form.Item name="active" valuePropName="checked">
          <Checkbox>{t('portal.depots.active')}</Checkbox>
        </Form.Item>
      )}
    </FormDialog>
  );
}

export function Depots(): ReactNode {
  const depots = useDepots();
  const [editing, setEditing] = useState<{ depot?: Depot } | null>(null);
  return (
    <>
      <div className="filters">
        <Button type="primary" icon={<PlusOutlined aria-hidden />} onClick={() => setEditing({})}>
          {t('portal.depots.add')}
        </Button>
      </div>
      <RecordTable
        list={depots}
        empty={t('portal.depots.empty')}
        columns={[
          { title: t('portal.name'), narrow: 'line', cell: ({ name }) => <strong>{name}</strong> },
          {
            title: t('portal.status'),
            width: 140,
            narrow: 'bare',
            cell: ({ active }) => (
              <Pill tone={active ? 'good' : 'neutral'}>
                {t(active ? 'portal.depots.active' : 'portal.depots.inactive')}
              </Pill>
            ),
          },
          {
            title: t('portal.actions'),
            width: 190,
            narrow: 'line',
            cell: (depot) => (
              <RowAction label={t('portal.edit')} name={depot.name} onClick={() => setEditing({ depot })} />
            ),
          },
        ]}
      />
      {editing && <DepotDialog {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}
