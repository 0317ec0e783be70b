import { t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { DraftCard } from '../../components/fleet/DraftCard';
import { Notices } from '../../components/fleet/Notices';
import { ReportButton } from '../../components/fleet/ReportButton';
import { Screen } from '../../components/controls/Screen';
import { Pinned } from '../../components/controls/Text';
import { StrandedWork } from '../../components/fleet/StrandedWork';
import { useDraftList } from '../../hooks/useDraftList';
import { useMe } from '../../hooks/useLive';
import { InspectorDay } from './InspectorDay';
import { ManagerDay } from './ManagerDay';
import { Masthead } from './Masthead';
import { WorkshopQueue } from './WorkshopQueue';

const DAY_OF = { inspector: InspectorDay, maintenance: WorkshopQueue, manager: ManagerDay };

function DraftCards(): ReactElement[] {
  return useDraftList().map((draft) => <DraftCard key={draft.id} draft={draft} />);
}

export function Today(): ReactElement {
  const Day = DAY_OF[useMe().user.role];
  return (
    <Screen
      isTab
      title={t('app.tab.Today')}
      masthead={
        <Pinned>
          <Masthead />
        </Pinned>
      }
    >
      <Day>
        <Notices />
        <StrandedWork />
        <DraftCards />
      </Day>
      <ReportButton />
    </Screen>
  );
}
