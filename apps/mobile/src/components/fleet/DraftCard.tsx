import { TONE_OF, formatAge, isUnresolved, t } from '@fleet-tyres/shared';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { countUnreported } from '../../forms/inspection-draft';
import { checkReading } from '../../forms/reading-draft';
import { useLive, useMe, useRecord } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { routeOfDraft } from '../../navigation/routes';
import { useWorkspace } from '../../providers/workspace';
import type { DefectDraft, Draft, InspectionDraft } from '../../sync/drafts';
import { Card } from '../controls/Card';
import { Row } from '../controls/Layout';
import { Pill } from '../controls/Pill';
import { Text } from '../controls/Text';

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

function FaultEntered({ draft }: { draft: DefectDraft }): ReactElement {
  const { fault, category, severity, positionCode, description } = draft;
  const what = fault ? t(`fault.${fault}`) : description.trim() || (category && t(`category.${category}`));
  return (
    <Row wrap>
      {severity && <Pill label={t(`severity.${severity}`)} tone={TONE_OF[severity]} isFilled />}
      <Text variant="strong" numberOfLines={2}>
        {compact([what, positionCode]).join(' · ')}
      </Text>
    </Row>
  );
}

export function DraftCard({ draft, onOpen }: { draft: Draft; onOpen?: () => void }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { vehicles, defects } = useWorkspace();
  const vehicle = useRecord(vehicles, draft.kind === 'action' ? null : draft.vehicleId);
  const defect = useRecord(defects, draft.kind === 'action' ? draft.defectId : null);
  const registration = (draft.kind === 'action' ? defect : (vehicle ?? draft))?.registration;
  const what = draft.kind === 'action' ? t(`action.${draft.action}`) : t(`app.today.draftOf.${draft.kind}`);
  const open = (): void => {
    const { name, params } = routeOfDraft(draft);
    onOpen?.();
    navigation.dispatch(CommonActions.navigate(name, params));
  };
  return (
    <Card onPress={open}>
      <Row wrap>
        <Pill label={t('app.today.draft')} tone="caution" icon="create-outline" />
        <Text variant="heading">{compact([what, registration]).join(' · ')}</Text>
      </Row>
      {draft.kind === 'inspection' && <TyresDone draft={draft} />}
      {draft.kind === 'defect' && <FaultEntered draft={draft} />}
      {defect && !isUnresolved(defect) && (
        <Text variant="strong" tone="caution">
          {t(defect.status === 'rejected' ? 'app.today.draftOnRejected' : 'app.today.draftOnResolved')}
        </Text>
      )}
      <Text variant="small" tone="neutral">
        {draft.startedAt
          ? t('app.today.draftStarted', { age: formatAge(draft.startedAt, now) })
          : t('app.today.draftNotSent')}
      </Text>
    </Card>
  );
}
