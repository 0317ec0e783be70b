import { t } from '@fleet-tyres/shared';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { NoMailServer } from '../../components/NoMailServer';
import { TabbedPanel } from '../../components/TabbedPanel';
import { TitledPage } from '../../layouts/Titled';
import { DeletionRequests } from './DeletionRequests';
import { Depots } from './Depots';
import { OrganisationSettings } from './OrganisationSettings';
import { People } from './People';

const CONTENTS = {
  people: People,
  depots: Depots,
  settings: OrganisationSettings,
  deletions: DeletionRequests,
};
const TABS = Object.keys(CONTENTS) as (keyof typeof CONTENTS)[];

export default function OrganisationTabs(): ReactNode {
  const navigate = useNavigate();
  const params = useParams();
  const chosen = TABS.find((tab) => tab === params.tab) ?? 'people';
  const Content = CONTENTS[chosen];
  return (
    <TitledPage title={t('portal.organisation.title')}>
      {chosen === 'people' && <NoMailServer />}
      <TabbedPanel
        tabs={TABS}
        nameOf={(tab) => t(`portal.${tab}.title`)}
        chosen={chosen}
        onChoose={(tab) => void navigate(`/organisation/${tab}`)}
      >
        <Content />
      </TabbedPanel>
    </TitledPage>
  );
}
