import { t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Notices } from '../../components/fleet/Notices';
import { ReportButton } from '../../components/fleet/ReportButton';
import { Screen } from '../../components/controls/Screen';
import { StrandedWork } from '../../components/fleet/StrandedWork';
import { useMe } from '../../hooks/useLive';
import { DraftCards } from './DraftCards';
import { InspectorDay } from './InspectorDay';
import { ManagerDay } from './ManagerDay';
import { Masthead } from './Masthead';
import { WorkshopQueue } from './WorkshopQueue';

const DAY_OF = { inspector: InspectorDay, maintenance: WorkshopQueue, manager: ManagerDay };

export function Today(): ReactElement {
  const Day = DAY_OF[useMe().user.role];
  return (
    <Screen isTab title={t('app.tab.Today')} masthead={<Masthead />}>
      <Day>
        <Notices />
        <StrandedWork />
        <DraftCards />
      </Day>
      <ReportButton />
    </Screen>
  );
}
