import { PlusOutlined } from '@ant-design/icons';
import { t, type User } from '@fleet-tyres/shared';
import { Button } from 'antd';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/session';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { RecordTable } from '../../components/RecordTable';
import { RowAction } from '../../components/RowAction';
import { useDepots, usePeople } from '../../hooks/useRecords';
import { PersonDialog } from './PersonDialog';

export function People(): ReactNode {
  const people = usePeople();
  const { data: depots = [] } = useDepots();
  const [editing, setEditing] = useState<{ person?: User } | null>(null);
  const [removing, setRemoving] = useState<User | null>(null);
  const depotsOf = ({ depotIds }: User): string =>
    depotIds.length === 0
      ? t('portal.allDepots')
      : depots.flatMap(({ id, name }) => (depotIds.includes(id) ? [name] : [])).join(', ');
  return (
    <>
      <div className="filters">
        <Button type="primary" icon={<PlusOutlined aria-hidden />} onClick={() => setEditing({})}>
          {t('portal.people.add')}
        </Button>
      </div>
      <RecordTable
        list={people}
        empty={t('portal.people.empty')}
        columns={[
          {
            title: t('portal.name'),
            narrow: 'line',
            cell: ({ name, email }) => (
              <>
                <strong>{name}</strong>
                <div className="quiet">{email}</div>
              </>
            ),
          },
          { title: t('portal.role'), width: 140, cell: ({ role }) => t(`role.${role}`) },
          { title: t('portal.depots.title'), cell: depotsOf },
          {
            title: t('portal.actions'),
            width: 190,
            narrow: 'line',
            cell: (person) => (
              <div className="row">
                <RowAction
                  label={t('portal.edit')}
                  name={person.name}
                  onClick={() => setEditing({ person })}
                />
                <RowAction
                  label={t('portal.people.remove')}
                  name={person.name}
                  onClick={() => setRemoving(person)}
                />
              </div>
            ),
          },
        ]}
      />
      {editing && <PersonDialog {...editing} onClose={() => setEditing(null)} />}
      {removing && (
        <ConfirmDialog
          title={t('portal.people.removeTitle', { name: removing.name })}
          detail={t('portal.people.removeDetail')}
          confirm={t('portal.people.remove')}
          act={() => api.removeUser({ params: { id: removing.id } })}
          onClose={() => setRemoving(null)}
        />
      )}
    </>
  );
}
