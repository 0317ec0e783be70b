import { defectSummary, t, type Vehicle } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Labelled } from '../../components/controls/Labelled';
import { Row } from '../../components/controls/Layout';
import { Pill } from '../../components/controls/Pill';
import { DoNotDrive } from '../../components/fleet/DoNotDrive';
import { Text } from '../../components/controls/Text';
import { VehiclePicker } from '../../components/fleet/VehiclePicker';
import { missingTyre } from '../../forms/defect-draft';
import { useUnresolvedOn } from '../../hooks/useDefects';
import { useIsLoading } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import type { DefectDraft } from '../../sync/drafts';

const MOST_SHOWN = 3;

/** What the workshop already knows of this vehicle, the chosen tyre first. It never stops a report. */
function AlreadyOpen({
  id,
  vehicleId,
  positionCode,
}: Pick<DefectDraft, 'id' | 'vehicleId' | 'positionCode'>): ReactElement | null {
  const open = useUnresolvedOn(vehicleId)
    .filter((defect) => defect.id !== id)
    .sort((a, b) => Number(b.positionCode === positionCode) - Number(a.positionCode === positionCode));
  if (open.length === 0) return null;
  return (
    <Callout tone="caution" message={t('app.defectForm.alreadyOpen')}>
      {open.slice(0, MOST_SHOWN).map((defect) => (
        <Text key={defect.id} variant="small" numberOfLines={1}>
          {[defect.positionCode, t(`severity.${defect.severity}`), defectSummary(defect)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      ))}
      {open.length > MOST_SHOWN && (
        <Text variant="small">{t('app.defectForm.more', { count: open.length - MOST_SHOWN })}</Text>
      )}
    </Callout>
  );
}

interface Props {
  draft: DefectDraft;
  vehicle: Vehicle | undefined;
  error?: string;
  onChange: (chosen: Pick<DefectDraft, 'vehicleId' | 'registration'>) => void;
}

function Chosen({ draft, vehicle, onChange }: Props): ReactElement {
  const isLoading = useIsLoading(useWorkspace().vehicles);
  const { vehicleId, positionCode, inspectionId } = draft;
  const isGone = vehicleId !== null && !isLoading && (vehicle?.archived ?? true);
  const code = missingTyre(draft, vehicle);
  return (
    <>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Row wrap style={{ flexShrink: 1 }}>
          <Text variant="title">
            {(vehicle ?? draft).registration ?? t(isGone ? 'app.defectForm.vehicleRemoved' : 'app.loading')}
          </Text>
          {(vehicleId === null || vehicle?.unlisted) && <Pill label={t('notListed')} tone="neutral" />}
          {vehicleId && <DoNotDrive vehicleId={vehicleId} />}
        </Row>
        {inspectionId === null && (
          <Button
            kind="outline"
            label={t('app.defectForm.changeVehicle')}
            onPress={() => onChange({ vehicleId: null, registration: null })}
          />
        )}
      </Row>
      <Callout tone="caution" message={isGone ? t('app.defectForm.vehicleGone') : null} />
      <Callout tone="caution" message={code && t('app.defectForm.tyreGone', { code })} />
      <AlreadyOpen id={draft.id} vehicleId={vehicleId} positionCode={positionCode} />
    </>
  );
}

export function VehicleChoice(props: Props): ReactElement {
  const { draft, error, onChange } = props;
  return (
    <Labelled label={t('app.defectForm.vehicle')} error={error}>
      {(draft.vehicleId ?? draft.registration) ? (
        <Chosen {...props} />
      ) : (
        <VehiclePicker
          onPick={(vehicleId, registration) => onChange({ vehicleId, registration })}
          onUnlisted={(registration) => onChange({ vehicleId: null, registration })}
        />
      )}
    </Labelled>
  );
}
