import { SEVERITIES, TONE_OF, UNRESOLVED, t } from '@fleet-tyres/shared';
import { Alert } from 'antd';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../api/session';
import { Fetched } from '../components/Fetched';
import { Figure } from '../components/Figure';
import { useMe } from '../hooks/useMe';
import { useDeletionRequests, useOverview, usePages } from '../hooks/useRecords';
import { useUrgentCount } from '../hooks/useWorkshop';
import { TitledPage, TitledPart } from '../layouts/Titled';
import { DefectRows } from './defects/DefectRows';

const QUEUE_ROWS = 8;

function WaitingDeletions(): ReactNode {
  const count = useDeletionRequests().data?.filter(({ status }) => status === 'pending').length;
  if (!count) return null;
  const link = <Link to="/organisation/deletions">{t('portal.overview.deletions', { count })}</Link>;
  return <Alert type="info" showIcon title={link} />;
}

export default function FleetOverview(): ReactNode {
  const { may, reportedBy } = useMe();
  const overview = useOverview();
  const count = useUrgentCount();
  const queue = usePages(
    ['topOfQueue', reportedBy],
    (page) => api.searchDefects({ query: { ...page, status: UNRESOLVED.join(), reportedBy } }),
    QUEUE_ROWS,
  );
  return (
    <TitledPage title={t('portal.overview.title')}>
      {count > 0 && (
        <Alert
          type="error"
          showIcon
          title={
            <Link to="/defects?status=open&severity=critical,high">{t('portal.bar.urgent', { count })}</Link>
          }
        />
      )}
      {may('listDeletionRequests') && <WaitingDeletions />}
      <Fetched from={overview}>
        {({ overdue, dueThisWeek, unresolvedBySeverity }) => (
          <div className="counts">
            <TitledPart title={t('portal.overview.inspections')}>
              <div className="figures">
                <Figure
                  label={t('portal.schedules.view.overdue')}
                  value={overdue}
                  tone={overdue > 0 ? TONE_OF.overdue : undefined}
                  to="/schedules?view=overdue"
                />
                <Figure
                  label={t('portal.schedules.view.this_week')}
                  value={dueThisWeek}
                  to="/schedules?view=this_week"
                />
              </div>
            </TitledPart>
            <TitledPart title={t('portal.overview.defects')}>
              <div className="figures">
                {[...SEVERITIES].reverse().map((severity) => (
                  <Figure
                    key={severity}
                    label={t(`severity.${severity}`)}
                    value={unresolvedBySeverity[severity]}
                    tone={unresolvedBySeverity[severity] > 0 ? TONE_OF[severity] : undefined}
                    // The counts are the fleet's, so an inspector's own list would not add up to them.
                    to={reportedBy ? undefined : `/defects?severity=${severity}`}
                  />
                ))}
              </div>
            </TitledPart>
          </div>
        )}
      </Fetched>
      <TitledPart
        isPanel
        title={t(reportedBy ? 'portal.overview.own' : 'portal.overview.queue')}
        actions={<Link to="/defects">{t('portal.overview.wholeQueue')}</Link>}
      >
        <DefectRows list={{ ...queue, more: undefined }} empty={t('portal.defects.empty')} />
      </TitledPart>
    </TitledPage>
  );
}
