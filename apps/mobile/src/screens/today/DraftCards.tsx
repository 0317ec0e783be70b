import { t } from '@fleet-tyres/shared';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../components/controls/Card';
import { Row } from '../../components/controls/Layout';
import { Pill } from '../../components/controls/Pill';
import { Text } from '../../components/controls/Text';
import { countUnreported } from '../../forms/inspection-draft';
import { checkReading } from '../../forms/reading-draft';
import { useLive, useMe, useRecord } from '../../hooks/useLive';
import { routeOfDraft } from '../../navigation/routes';
import { useWorkspace } from '../../providers/workspace';
import type { Draft, InspectionDraft } from '../../sync/drafts';

function TyresDone({ draft }: { draft: InspectionDraft }): ReactElement {
  const { organisation } = useMe();
  const unreported = countUnreported(draft, organisation, useLive(useWorkspace().defects));
  const done = draft.readings.filter((reading) => !checkReading(reading, organisation).problem).length;
  return (
    <>
      <Text tone="neutral">{t('app.today.inspectionProgress', { done, total: draft.readings.length })}</Text>
      {unreported > 0 && (
        <Text variant="strong" tone="danger">
          {t('app.today.unreported', { count: unreported })}
        </Text>
      )}
    </>
  );
}

function DraftCard({ draft }: { draft: Draft }): ReactElement {
  const navigation = useNavigation();
  const { vehicles, defects } = useWorkspace();
  const vehicle = useRecord(vehicles, draft.kind === 'action' ? null : draft.vehicleId);
  const defect = useRecord(defects, draft.kind === 'action' ? draft.defectId : null);
  const registration = draft.kind === 'inspection' ? draft.registration : (vehicle ?? defect)?.registration;
  const what = draft.kind === 'action' ? t(`action.${draft.action}`) : t(`app.today.draftOf.${draft.kind}`);
  const { name, params } = routeOfDraft(draft);
  return (
    <Card onPress={() => navigation.dispatch(CommonActions.navigate(name, params))}>
      <Row wrap>
        <Pill label={t('app.today.draft')} tone="caution" icon="create-outline" />
        <Text variant="heading">{[what, registration].filter(Boolean).join(' · ')}</Text>
      </Row>
      {draft.kind === 'inspection' ? (
        <TyresDone draft={draft} />
      ) : (
        <Text tone="neutral">{t('app.today.draftNotSent')}</Text>
      )}
    </Card>
  );
}

export function DraftCards(): ReactElement[] {
  return useLive(useWorkspace().drafts).map((draft) => <DraftCard key={draft.id} draft={draft} />);
}
