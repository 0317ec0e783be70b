import { t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Labelled } from '../../components/controls/Labelled';
import { Row } from '../../components/controls/Layout';
import { DoNotDrive } from '../../components/fleet/DoNotDrive';
import { Text } from '../../components/controls/Text';
import { VehiclePicker } from '../../components/fleet/VehiclePicker';
import { useUnresolvedOn } from '../../hooks/useDefects';
import { useLive, useRecord } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import type { DefectDraft } from '../../sync/drafts';

const MOST_SHOWN = 3;

/** What the workshop already knows of this vehicle, the chosen tyre first. It never stops a report. */
function AlreadyOpen({
  vehicleId,
  positionCode,
}: Pick<DefectDraft, 'vehicleId' | 'positionCode'>): ReactElement | null {
  const open = [...useUnresolvedOn(vehicleId)].sort(
    (a, b) => Number(b.positionCode === positionCode) - Number(a.positionCode === positionCode),
  );
  if (open.length === 0) return null;
  return (
    <Callout tone="caution" message={t('app.defectForm.alreadyOpen')}>
      {open.slice(0, MOST_SHOWN).map((defect) => (
        <Text key={defect.id} variant="small" numberOfLines={1}>
          {[
            defect.positionCode,
            t(`severity.${defect.severity}`),
            defect.description || t(`category.${defect.category}`),
          ]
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
  error?: string;
  onChange: (vehicleId: string | null) => void;
}

export function VehicleChoice({ draft, error, onChange }: Props): ReactElement {
  const { vehicles, recentVehicles } = useWorkspace();
  const { vehicleId, positionCode, inspectionId } = draft;
  const recent = useLive(recentVehicles).find(({ id }) => id === vehicleId);
  const vehicle = useRecord(vehicles, vehicleId) ?? recent;
  return (
    <Labelled label={t('app.defectForm.vehicle')} error={error}>
      {vehicleId === null ? (
        <VehiclePicker onPick={onChange} />
      ) : (
        <>
          <Row>
            <Row wrap grow>
              <Text variant="title">{vehicle?.registration ?? '…'}</Text>
              <DoNotDrive vehicleId={vehicleId} />
            </Row>
            {inspectionId === null && (
              <Button
                kind="outline"
                label={t('app.defectForm.changeVehicle')}
                onPress={() => onChange(null)}
              />
            )}
          </Row>
          <AlreadyOpen vehicleId={vehicleId} positionCode={positionCode} />
        </>
      )}
    </Labelled>
  );
}
