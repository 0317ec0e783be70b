/** What this phone holds for a defect that the server does not have. */
import { groundsVehicle, t } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Row } from '../../components/controls/Layout';
import { needsTelling } from '../../components/fleet/Delivery';
import { CallWorkshop } from '../../components/fleet/TellWorkshop';
import { draftsOn } from '../../hooks/useActionDrafts';
import { useAttempt } from '../../hooks/useAttempt';
import { useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import type { LocalDefect } from '../../sync/contract';
import type { ActionDraft } from '../../sync/drafts';

function Refused({ outboxId, action, reason }: LocalDefect['refusedActions'][number]): ReactElement {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { run, isBusy, error } = useAttempt();
  return (
    <Callout message={error ?? t('app.defects.detail.refused', { action: t(`action.${action}`), reason })}>
      <Row wrap>
        <Button
          grow
          kind="outline"
          tone="danger"
          label={t('app.retry')}
          isBusy={isBusy}
          onPress={() => run(() => workspace.retry(outboxId))}
        />
        <Button
          grow
          kind="plain"
          label={t('app.outbox.title')}
          onPress={() => navigation.navigate('Outbox')}
        />
      </Row>
    </Callout>
  );
}

export function UnsentWork({ defect }: { defect: LocalDefect }): ReactElement {
  const awaitsLift = defect.confirmed && groundsVehicle(defect.confirmed) && !groundsVehicle(defect);
  return (
    <>
      {defect.refusedActions.map((refused) => (
        <Refused key={refused.outboxId} {...refused} />
      ))}
      <Callout message={needsTelling(defect) ? t('app.delivery.tellWorkshop') : null}>
        <CallWorkshop vehicleId={defect.vehicleId} />
      </Callout>
      <Callout tone="caution" message={awaitsLift ? t('app.defects.detail.awaitsLift') : null} />
    </>
  );
}

interface DraftsProps {
  defectId: string;
  onResume: (draft: ActionDraft) => void;
}

export function KeptDrafts({ defectId, onResume }: DraftsProps): ReactElement[] {
  return draftsOn(defectId, useLive(useWorkspace().drafts)).map((draft) => (
    <Callout
      key={draft.id}
      tone="caution"
      message={t('app.defects.detail.draft', { action: t(`action.${draft.action}`) })}
    >
      <Button
        kind="outline"
        tone="caution"
        label={t('app.defects.detail.openDraft')}
        onPress={() => onResume(draft)}
      />
    </Callout>
  ));
}
