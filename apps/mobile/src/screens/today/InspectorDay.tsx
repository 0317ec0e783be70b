import { compareText, isReportedBy, t } from '@fleet-tyres/shared';
import type { ReactElement, ReactNode } from 'react';
import { Heading } from '../../components/controls/Card';
import { DefectTile } from '../../components/fleet/DefectTile';
import { useLive, useMe } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import { AssignedList } from './AssignedList';

const LATEST_COUNT = 3;

function LatestReports(): ReactElement | null {
  const userId = useMe().user.id;
  const latest = useLive(useWorkspace().defects)
    .filter((defect) => isReportedBy(defect, userId))
    .sort((a, b) => compareText(b.raisedAt, a.raisedAt))
    .slice(0, LATEST_COUNT);
  if (latest.length === 0) return null;
  return (
    <>
      <Heading>{t('app.today.latestReports')}</Heading>
      {latest.map((defect) => (
        <DefectTile key={defect.id} defect={defect} />
      ))}
    </>
  );
}

export function InspectorDay({ children }: { children: ReactNode }): ReactElement {
  return <AssignedList above={children} below={<LatestReports />} />;
}
