import {
  describeBuild,
  formatCount,
  fromKpa,
  t,
  targetsByAxle,
  type VehicleImport,
} from '@fleet-tyres/shared';
import { Alert } from 'antd';
import { useState, type ReactNode } from 'react';
import { Pager } from '../../components/Pager';
import { Rows } from '../../components/RecordTable';
import { useMe } from '../../hooks/useMe';
import { useDepots } from '../../hooks/useRecords';
import { TitledPart } from '../../layouts/Titled';

const PAGE_SIZE = 10;

function Problems({ problems }: Pick<VehicleImport, 'problems'>): ReactNode {
  const [chosenPage, setPage] = useState(1);
  const page = Math.min(chosenPage, Math.ceil(problems.length / PAGE_SIZE));
  return (
    <TitledPart title={t('portal.vehicles.import.problems')}>
      <Rows
        items={problems
          .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
          .map(({ row, message }) => ({ id: String(row), message }))}
        columns={[
          { title: t('portal.vehicles.import.row'), width: 70, cell: ({ id }) => id },
          { title: t('portal.vehicles.import.cause'), narrow: 'line', cell: ({ message }) => message },
        ]}
      />
      <Pager total={problems.length} pageSize={PAGE_SIZE} current={page} onChange={setPage} />
    </TitledPart>
  );
}

function FirstVehicles({ preview, added }: VehicleImport): ReactNode {
  const unit = useMe().organisation.pressureUnit;
  const { data: depots } = useDepots();
  return (
    <TitledPart
      title={t(added > preview.length ? 'portal.vehicles.import.firstToAdd' : 'portal.vehicles.import.toAdd')}
    >
      <Rows
        items={preview}
        columns={[
          { title: t('portal.vehicles.import.row'), width: 70, cell: ({ row }) => row },
          {
            title: t('vehicleImport.column.registration'),
            cell: ({ registration }) => <strong>{registration}</strong>,
          },
          { title: t('vehicleImport.column.fleetNumber'), cell: ({ fleetNumber }) => fleetNumber ?? '—' },
          { title: t('vehicleImport.column.type'), width: '22%', cell: describeBuild },
          {
            title: `${t('vehicleImport.column.pressure')} (${unit})`,
            width: '22%',
            cell: (vehicle) =>
              targetsByAxle(vehicle)
                .map((kpa) => fromKpa(kpa, unit))
                .join(' / '),
          },
          {
            title: t('vehicleImport.column.depotId'),
            cell: ({ depotId }) => depots?.find(({ id }) => id === depotId)?.name,
          },
        ]}
      />
    </TitledPart>
  );
}

export function ImportResult({ result, isDone }: { result: VehicleImport; isDone: boolean }): ReactNode {
  const { added, unchanged, problems, archived, otherSheets } = result;
  const counted = (count: number) => ({ count, number: formatCount(count) });
  const remarks = [
    unchanged > 0 && t('portal.vehicles.import.unchanged', counted(unchanged)),
    archived[0] &&
      t('portal.vehicles.import.archived', { ...counted(archived.length), registration: archived[0] }),
    problems.length > 0 && t('portal.vehicles.import.leftOut', counted(problems.length)),
    otherSheets.length > 0 && t('portal.vehicles.import.otherSheets', { names: otherSheets.join(', ') }),
  ];
  return (
    <>
      <Alert
        showIcon
        type={problems.length + otherSheets.length > 0 ? 'warning' : isDone ? 'success' : 'info'}
        title={t(isDone ? 'portal.vehicles.import.added' : 'portal.vehicles.import.willAdd', counted(added))}
        description={remarks.filter(Boolean).join(' ')}
      />
      {problems.length > 0 && <Problems problems={problems} />}
      {added > 0 && !isDone && <FirstVehicles {...result} />}
    </>
  );
}
