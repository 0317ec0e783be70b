import { PlusOutlined } from '@ant-design/icons';
import { t, type User } from '@fleet-tyres/shared';
import { App, Button } from 'antd';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/session';
import { RecordTable } from '../../components/RecordTable';
import { RowAction } from '../../components/RowAction';
import { useDepots, usePeople } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import { AppCode } from './AppCode';
import { Leavers } from './Leavers';
import { PERSON_COLUMN } from './PersonColumn';
import { PersonDialog } from './PersonDialog';
import { RemovePerson } from './RemovePerson';

function InviteAgain({ person: { id, name, email } }: { person: User }): ReactNode {
  const { message } = App.useApp();
  const task = useTask(async () => {
    await api.sendInvitation({ params: { id } });
    void message.success(t('portal.people.invited', { name, email: email ?? '' }));
  });
  return <RowAction label={t('portal.people.inviteAgain')} name={name} {...task} />;
}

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
        <AppCode />
      </div>
      <RecordTable
        list={people}
        empty={t('portal.people.empty')}
        columns={[
          PERSON_COLUMN,
          { title: t('portal.role'), width: 140, cell: ({ role }) => t(`role.${role}`) },
          { title: t('portal.depots.title'), cell: depotsOf },
          {
            title: t('portal.actions'),
            width: 300,
            narrow: 'line',
            cell: (person) => (
              <div className="row">
                <RowAction
                  label={t('portal.edit')}
                  name={person.name}
                  onClick={() => setEditing({ person })}
                />
                <InviteAgain person={person} />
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
      <Leavers />
      {editing && <PersonDialog {...editing} onClose={() => setEditing(null)} />}
      {removing && <RemovePerson person={removing} onClose={() => setRemoving(null)} />}
    </>
  );
}
