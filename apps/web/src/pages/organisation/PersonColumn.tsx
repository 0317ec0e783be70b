import { t, type User } from '@fleet-tyres/shared';
import type { Column } from '../../components/RecordTable';

export const PERSON_COLUMN: Column<User> = {
  title: t('portal.name'),
  narrow: 'line',
  cell: ({ name, email, phone }) => (
    <>
      <strong>{name}</strong>
      <div className="quiet">{email}</div>
      <div className="quiet">{phone}</div>
    </>
  ),
};
