import { t, type User } from '@fleet-tyres/shared';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/session';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { RecordTable } from '../../components/RecordTable';
import { RowAction } from '../../components/RowAction';
import { useWholeList } from '../../hooks/useRecords';
import { TitledPart } from '../../layouts/Titled';
import { eraseQuestion } from './erase-question';
import { PERSON_COLUMN } from './PersonColumn';
import { PersonDialog } from './PersonDialog';

/** Those who were removed and are not yet erased. With none, nothing is shown. */
export function Leavers(): ReactNode {
  const leavers = useWholeList('leavers', ({ query }) =>
    api.listUsers({ query: { ...query, view: 'removed' } }),
  );
  const [returning, setReturning] = useState<User | null>(null);
  const [erasing, setErasing] = useState<User | null>(null);
  const actionsOf = (person: User): ReactNode => (
    <div className="row">
      {person.email && (
        <RowAction
          label={t('portal.people.addAgain')}
          name={person.name}
          onClick={() => setReturning(person)}
        />
      )}
      <RowAction label={t('portal.people.erase')} name={person.name} onClick={() => setErasing(person)} />
    </div>
  );
  return (
    <>
      {Boolean(leavers.data?.length ?? leavers.error) && (
        <div style={{ marginTop: 24 }}>
          <TitledPart title={t('portal.people.removed')}>
            <RecordTable
              list={leavers}
              empty={null}
              columns={[
                PERSON_COLUMN,
                { title: t('portal.actions'), width: 300, narrow: 'line', cell: actionsOf },
              ]}
            />
          </TitledPart>
        </div>
      )}
      {returning && <PersonDialog returning={returning} onClose={() => setReturning(null)} />}
      {erasing && (
        <ConfirmDialog
          {...eraseQuestion(erasing.name)}
          act={() => api.eraseUser({ params: { id: erasing.id } })}
          onClose={() => setErasing(null)}
        />
      )}
    </>
  );
}
