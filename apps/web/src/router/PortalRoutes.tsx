import { showTimesIn, t, type CallName } from '@fleet-tyres/shared';
import { Result, Skeleton } from 'antd';
import { Suspense, lazy, type ComponentType, type ReactNode } from 'react';
import { Link, Route, Routes, useLocation } from 'react-router';
import { CrashGuard } from '../components/CrashGuard';
import { useMe } from '../hooks/useMe';
import { TopBar } from '../layouts/TopBar';

interface Destination {
  to: string;
  /** What may follow `to`: a record's id, or a tab. */
  tail?: string;
  title: string;
  /** The page is open to the roles that may make this call. */
  needs: CallName;
  Page: ComponentType;
}

// prettier-ignore
const DESTINATIONS: Destination[] = [
  { to: '/', title: t('portal.overview.title'), needs: 'overview', Page: lazy(() => import('../pages/FleetOverview')) },
  { to: '/defects', tail: '/:id?', title: t('portal.defects.title'), needs: 'searchDefects', Page: lazy(() => import('../pages/defects/DefectQueue')) },
  { to: '/vehicles', tail: '/:id?', title: t('portal.vehicles.title'), needs: 'vehicleFeed', Page: lazy(() => import('../pages/vehicles/VehicleList')) },
  { to: '/schedules', title: t('portal.schedules.title'), needs: 'searchSchedules', Page: lazy(() => import('../pages/schedules/ScheduleList')) },
  { to: '/reports', title: t('portal.reports.title'), needs: 'monthReport', Page: lazy(() => import('../pages/reports/MonthEnd')) },
  { to: '/email-schedules', title: t('portal.mail.title'), needs: 'listEmailSchedules', Page: lazy(() => import('../pages/mail/EmailScheduleList')) },
  { to: '/organisation', tail: '/:tab?', title: t('portal.organisation.title'), needs: 'updateOrganisation', Page: lazy(() => import('../pages/organisation/OrganisationTabs')) },
];

const deadEnd = (title: string): ReactNode => (
  <Result title={<h1>{title}</h1>} extra={<Link to="/">{t('portal.missing.home')}</Link>} />
);

export function PortalRoutes(): ReactNode {
  const { may, organisation } = useMe();
  // Set before the pages are drawn, so that their times agree with the days that reports count by.
  showTimesIn(organisation.timeZone);
  const [, section] = useLocation().pathname.split('/');
  return (
    <>
      <TopBar links={DESTINATIONS.filter(({ needs }) => may(needs))} />
      <main className="page">
        <CrashGuard key={section}>
          <Suspense fallback={<Skeleton active title={false} />}>
            <Routes>
              {DESTINATIONS.map(({ to, tail = '', needs, Page }) => (
                <Route
                  key={to}
                  path={to + tail}
                  element={may(needs) ? <Page /> : deadEnd(t('portal.missing.forbidden'))}
                />
              ))}
              <Route path="*" element={deadEnd(t('portal.missing.title'))} />
            </Routes>
          </Suspense>
        </CrashGuard>
      </main>
    </>
  );
}
